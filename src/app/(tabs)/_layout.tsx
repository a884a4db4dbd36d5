import { Tabs } from 'expo-router/js-tabs';
import { FirstRun } from '@/components/firstRun/FirstRun';
import { BottomTabs } from '@/components/shell/BottomTabs';
import { usePreferences } from '@/hooks/usePreferences';

export default function TabsLayout() {
  if (!usePreferences().data?.firstRunDone) return <FirstRun />;
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <BottomTabs {...props} />} />;
}
