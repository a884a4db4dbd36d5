import { locator } from '@/device/locator';
import { createNetwork } from '@/device/network';
import type { Locator, Network, Secrets } from '@/services/ports/system';
import { onSwitch, switches } from './switches';

/** The browser's own connection, behind the airplane switch. */
export function createSwitchedNetwork(): Network {
  const real = createNetwork();
  const isOnline = async () => !switches().airplaneMode && real.isOnline();
  return {
    isOnline,
    onChange(listener) {
      let last: boolean | undefined;
      async function check() {
        const online = await isOnline();
        if (online !== last) listener((last = online));
      }
      const stops = [real.onChange(check), onSwitch(check)];
      return () => stops.forEach((stop) => stop());
    },
  };
}

const fixedLocator = (allowed: boolean): Locator => ({
  isAllowed: async () => allowed,
  isDenied: async () => !allowed,
  position: async () => ({ lat: 35.69, lng: 139.692 }),
});
const LOCATORS = { browser: locator, tokyo: fixedLocator(true), denied: fixedLocator(false) };

export const switchedLocator: Locator = {
  isAllowed: (options) => LOCATORS[switches().location].isAllowed(options),
  isDenied: () => LOCATORS[switches().location].isDenied(),
  position: () => LOCATORS[switches().location].position(),
};

/** Strings kept together under one name in localStorage. */
export function localValues(name: string): Secrets & { clear(): void } {
  const all = (): Record<string, string> => JSON.parse(localStorage.getItem(name) ?? '{}');
  return {
    get: async (key) => all()[key] ?? null,
    set: async (key, value) => localStorage.setItem(name, JSON.stringify({ ...all(), [key]: value })),
    clear: () => localStorage.removeItem(name),
  };
}

export const keychain = localValues('keychain');
