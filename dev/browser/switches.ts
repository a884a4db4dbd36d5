import type { PurchaseOutcome } from '@/services/ports/paid';
import type { ShareOutcome } from '@/services/ports/system';
import { useSyncExternalStore } from 'react';

/** What the pretend phone does. The dev panel and the browser tests set these. */
export interface Switches {
  airplaneMode: boolean;
  /** `ask` shows a share sheet. */
  shareAnswer: ShareOutcome | 'ask';
  purchaseAnswer: PurchaseOutcome;
  camera: 'pictures' | 'webcam' | 'denied' | 'unavailable';
  location: 'browser' | 'tokyo' | 'denied';
  failing: 'nothing' | 'server' | 'uploads' | 'polish' | 'printer' | 'disk' | 'reads' | 'opening';
  serverDelayMs: number;
  readDelayMs: number;
  freeBytes: number;
  /** Those below are read once, when the app starts. */
  backend: 'server' | 'memory';
  /** The benchmarks take `canvas`. */
  resizer: 'expo' | 'canvas';
  serverUrl?: string;
  printerUrl?: string;
  skipFirstRun: boolean;
  showPanel: boolean;
}

export const SWITCHES_KEY = 'switches';

const DEFAULTS: Switches = {
  airplaneMode: false,
  shareAnswer: 'ask',
  purchaseAnswer: 'purchased',
  camera: 'pictures',
  location: 'browser',
  failing: 'nothing',
  serverDelayMs: 0,
  readDelayMs: 0,
  freeBytes: 32e9,
  backend: 'server',
  resizer: 'expo',
  skipFirstRun: false,
  showPanel: true,
};

const listeners = new Set<() => void>();
let current: Switches | undefined;

export const switches = (): Switches =>
  (current ??= {
    ...DEFAULTS,
    ...(JSON.parse(localStorage.getItem(SWITCHES_KEY) ?? '{}') as Partial<Switches>),
  });

export function setSwitches(changes: Partial<Switches>) {
  current = { ...switches(), ...changes };
  localStorage.setItem(SWITCHES_KEY, JSON.stringify(current));
  listeners.forEach((listener) => listener());
}

export function onSwitch(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export const useSwitches = () => useSyncExternalStore(onSwitch, switches);
