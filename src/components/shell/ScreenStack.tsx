import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { palette } from '@/constants/theme';
import { useBackgroundWork } from '@/hooks/useBackgroundWork';

export function ScreenStack() {
  useBackgroundWork();
  return (
    <>
      <StatusBar style="dark" />
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.page } }} />
    </>
  );
}
