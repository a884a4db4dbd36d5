import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { Locator } from '@/services/ports/system';

export const locator: Locator = {
  async isAllowed({ ask }) {
    const { granted, canAskAgain } = await getForegroundPermissionsAsync();
    return granted || (ask && canAskAgain && (await requestForegroundPermissionsAsync()).granted);
  },
  isDenied: async () => (await getForegroundPermissionsAsync()).status === PermissionStatus.DENIED,
  async position() {
    // Android would otherwise put its "improve location accuracy" dialog over the camera.
    const { coords } = await getCurrentPositionAsync({
      accuracy: Accuracy.High,
      mayShowUserSettingsDialog: false,
    });
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
