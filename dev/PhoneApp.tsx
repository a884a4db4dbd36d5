import { DrawingStage } from '@/device/DrawingStage';
import { createDeviceServices } from '@/device/services';
import { deviceViews } from '@/device/views';
import { Root } from '@/Root';
import Constants from 'expo-constants';
import Storage from 'expo-sqlite/kv-store';
import { devAddresses } from './addresses';
import type { StateStorage } from './paid/savedState';
import { createStandInBilling } from './paid/standInBilling';

const storage: StateStorage = {
  get: (key) => Storage.getItem(key),
  set: (key, value) => Storage.setItem(key, value),
};

const services = createDeviceServices({
  serverUrl: devAddresses(Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost').serverUrl,
  createBilling: (credits) => createStandInBilling(credits, { storage }),
});

/** The real camera, files and printer, with only the store stood in. */
export default function PhoneApp() {
  return (
    <DrawingStage>
      <Root services={services} views={deviceViews} />
    </DrawingStage>
  );
}
