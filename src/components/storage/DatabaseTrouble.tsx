import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { layout } from '@/components/common/layout';
import { Notice } from '@/components/common/Notice';
import { Overlays } from '@/components/common/Overlays';
import { palette, space } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { isAppError, isDiskFull } from '@/utils/errors';
import { RescueFiles } from './RescueFiles';

function explain(error: unknown) {
  if (isAppError(error, 'common.errors.newerDatabase')) {
    return {
      icon: 'arrow-up-circle',
      title: 'storage.trouble.newerTitle',
      hint: 'common.errors.newerDatabase',
    } as const;
  }
  const hint = isDiskFull(error) ? 'storage.trouble.diskFull' : 'storage.trouble.damaged';
  return { icon: 'warning', title: 'storage.trouble.title', hint } as const;
}

/** Takes the whole app's place while the database won't open. It offers no reset. */
export function DatabaseTrouble({ error, onRetry }: { error: unknown; onRetry(): unknown }) {
  const t = useT();
  const { icon, title, hint } = explain(error);
  return (
    <Overlays>
      <SafeAreaView style={styles.page}>
        <ScrollView contentContainerStyle={[layout.readable, styles.body]}>
          <EmptyState icon={icon} tone="amber" title={t(title)} hint={t(hint)} />
          <Notice icon="shield-checkmark" message={t('storage.trouble.kept')} />
          <RescueFiles />
          <Button variant="tinted" icon="refresh" label={t('common.retry')} onPress={() => onRetry()} />
        </ScrollView>
      </SafeAreaView>
    </Overlays>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  body: { flexGrow: 1, justifyContent: 'center', gap: space.md, padding: space.md },
});
