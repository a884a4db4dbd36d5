import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createStoreBilling } from '@/device/billing';
import { DrawingStage } from '@/device/DrawingStage';
import { createDeviceServices } from '@/device/services';
import { deviceViews } from '@/device/views';
import { Root } from '@/Root';

const services = createDeviceServices({
  serverUrl: Constants.expoConfig?.extra?.serverUrl,
  createBilling: createStoreBilling,
});

registerRootComponent(function App() {
  return (
    <DrawingStage>
      <Root services={services} views={deviceViews} />
    </DrawingStage>
  );
});
