import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { Platform } from 'react-native';
import { hasRoomForWorkbench, Workbench } from './panel/Workbench';

// Each loads modules that would crash on the other's platform.
const BrowserApp = lazy(() => import('./browser/BrowserApp'));
const PhoneApp = lazy(() => import('./PhoneApp'));

registerRootComponent(function DevApp() {
  if (Platform.OS !== 'web') return <PhoneApp />;
  return hasRoomForWorkbench() ? <Workbench /> : <BrowserApp />;
});
