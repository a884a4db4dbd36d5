import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { layout } from '@/components/common/layout';
import { space } from '@/constants/theme';
import { useT } from '@/hooks/useT';

const ACTIONS = [
  { screen: 'camera', icon: 'camera', variant: 'solid' },
  { screen: 'preview', icon: 'document-text-outline', variant: 'tinted' },
  { screen: 'link', icon: 'link-outline', variant: 'tinted' },
] as const;

export function JobActionBar({ jobId }: { jobId: string }) {
  const t = useT();
  const router = useRouter();
  return (
    <View style={styles.bar}>
      {ACTIONS.map(({ screen, ...look }) => (
        <Button
          key={screen}
          stacked
          label={t(`jobs.detail.${screen}`)}
          style={layout.fill}
          onPress={() => router.navigate(`/job/${jobId}/${screen}`)}
          {...look}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.sm },
});
