import Constants from 'expo-constants';
import { StyleSheet, View } from 'react-native';
import { Txt } from '@/components/common/Txt';
import { AppMark } from '@/components/shell/AppMark';
import { palette, space } from '@/constants/theme';
import { useT } from '@/hooks/useT';

export function AppIdentity() {
  const t = useT();
  return (
    <View style={styles.identity}>
      <AppMark size={80} />
      <Txt variant="display" centered>
        {t('common.appName')}
      </Txt>
      <Txt variant="detail" color={palette.muted}>
        {t('about.version', { version: Constants.expoConfig?.version ?? '' })}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: space.xs, paddingVertical: space.sm },
});
