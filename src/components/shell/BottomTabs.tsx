import { useRouter } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/common/Icon';
import { layout } from '@/components/common/layout';
import { Tappable } from '@/components/common/Tappable';
import { Txt } from '@/components/common/Txt';
import { palette, radius, shadows, space } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import type { MessageKey } from '@/locales';

export function BottomTabs({ state, navigation, insets }: BottomTabBarProps) {
  const t = useT();
  const router = useRouter();

  const caption = (label: MessageKey, color: string) => (
    <Txt variant="tag" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
      {t(label)}
    </Txt>
  );
  const tab = (route: string, label: MessageKey, icon: IconName, activeIcon: IconName) => {
    const active = state.routes[state.index]?.name === route;
    const color = active ? palette.steelInk : palette.muted;
    return (
      <Tappable
        role="tab"
        aria-selected={active}
        style={styles.slot}
        onPress={() => navigation.navigate(route)}
      >
        <View style={[styles.pill, active && styles.activePill]}>
          <Icon name={active ? activeIcon : icon} color={color} />
        </View>
        {caption(label, color)}
      </Tappable>
    );
  };

  return (
    <View style={styles.backdrop}>
      <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <View style={[layout.readable, styles.slots]}>
          <View role="tablist" style={styles.pair}>
            {tab('index', 'common.tabs.jobs', 'briefcase-outline', 'briefcase')}
            {tab('issues', 'common.tabs.issues', 'flag-outline', 'flag')}
          </View>
          <Tappable style={styles.slot} onPress={() => router.push('/job/new')}>
            <View style={styles.raised}>
              <Icon name="add" size={30} color={palette.onSolid} />
            </View>
            {caption('common.tabs.newJob', palette.steelInk)}
          </Tappable>
          <View role="tablist" style={styles.pair}>
            {tab('clients', 'common.tabs.clients', 'people-outline', 'people')}
            {tab('settings', 'common.tabs.settings', 'settings-outline', 'settings')}
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: palette.page },
  bar: {
    backgroundColor: palette.card,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    ...shadows.high,
  },
  slots: { flexDirection: 'row' },
  pair: { flex: 2, flexDirection: 'row' },
  slot: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 2, paddingVertical: space.sm },
  pill: { width: 56, height: 32, alignItems: 'center', justifyContent: 'center' },
  activePill: { borderRadius: radius.lg, backgroundColor: palette.steelTint },
  raised: {
    width: 58,
    height: 58,
    marginTop: -26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 4,
    borderColor: palette.card,
    backgroundColor: palette.steel,
    ...shadows.medium,
  },
});
