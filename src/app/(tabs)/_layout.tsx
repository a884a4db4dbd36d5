import { Tabs } from 'expo-router/js-tabs';
import { BottomTabs } from '@/components/shell/BottomTabs';

export default function TabsLayout() {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <BottomTabs {...props} />} />;
}
