import { expect, onTestFinished, test, vi } from 'vitest';
import { testServices } from '../../../test/support/services';
import { findAddress } from './findAddress';

const position = { lat: 35.68, lng: 139.76 };

function onSite() {
  const address = vi.fn(async () => '東京都千代田区丸の内一丁目');
  const services = testServices({ geocoder: { address } });
  services.phone.position = position;
  return { services, address };
}

test('finds the address where the phone is', async () => {
  expect(await findAddress(onSite().services)).toEqual({
    outcome: 'found',
    position,
    address: '東京都千代田区丸の内一丁目',
  });
});

test('sends nothing when offline or denied', async () => {
  const { services, address } = onSite();
  services.phone.setOnline(false);
  expect(await findAddress(services)).toEqual({ outcome: 'offline' });
  services.phone.position = null;
  expect(await findAddress(services)).toEqual({ outcome: 'denied' });
  expect(address).not.toHaveBeenCalled();
});

test('keeps the position when the look-up fails', async () => {
  const { services, address } = onSite();
  address.mockRejectedValue(new Error('No address nearby'));
  expect(await findAddress(services)).toEqual({ outcome: 'failed', position });
});

test('gives up on a phone that never finds itself', async () => {
  const { services } = onSite();
  services.locator.position = () => new Promise(() => {});
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const search = findAddress(services);
  await vi.advanceTimersByTimeAsync(15_000);
  expect(await search).toEqual({ outcome: 'failed' });
});
