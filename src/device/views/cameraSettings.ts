import { Platform } from 'react-native';

/**
 * The library's `zoom` for ours, so that ours runs from none to about 8 times on both platforms.
 * iOS raises the camera's greatest zoom, over 100 times, to this power.
 * Android multiplies its greatest, about 8 times, by it, so that nothing happens below an eighth.
 */
export function libraryZoom(zoom: number): number {
  if (Platform.OS === 'ios') return zoom * 0.42;
  return zoom === 0 ? 0 : (1 + 7 * zoom) / 8;
}

/** At most 16 megapixels. Android would take the sensor's largest, which can need 400 MB to decode. */
export const PICTURE_SIZE = Platform.OS === 'android' ? '4656x3496' : undefined;
