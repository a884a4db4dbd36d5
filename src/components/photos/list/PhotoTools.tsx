import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { layout } from '@/components/common/layout';
import { useT } from '@/hooks/useT';

/** The ways into work on many photos at once. */
export function PhotoTools({ jobId }: { jobId: string }) {
  const t = useT();
  const router = useRouter();
  return (
    <View style={layout.wrap}>
      <Button
        label={t('photos.list.captions')}
        icon="create-outline"
        variant="tinted"
        style={styles.tool}
        onPress={() => router.navigate(`/job/${jobId}/captions`)}
      />
      <Button
        label={t('photos.list.select')}
        icon="checkmark-circle-outline"
        variant="tinted"
        style={styles.tool}
        onPress={() => router.navigate(`/job/${jobId}/photos`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tool: { flexGrow: 1, minWidth: '40%' },
});
