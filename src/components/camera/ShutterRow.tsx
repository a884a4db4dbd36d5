import { useRouter } from 'expo-router';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { layout } from '@/components/common/layout';
import { Tappable } from '@/components/common/Tappable';
import { PhotoThumb } from '@/components/photos/PhotoThumb';
import { palette, radius, space, TOUCH_SIZE } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useGoBack } from '@/hooks/useGoBack';
import type { JobPhotos } from '@/hooks/useJobPhotos';
import { useT } from '@/hooks/useT';
import { latestShot, rotateLatestShot } from '@/services/photos/latestShot';

interface ShutterRowProps {
  job: JobPhotos;
  ready: boolean;
  saving: boolean;
  onShoot(): void;
}

export function ShutterRow({ job: { jobId, photos }, ready, saving, onShoot }: ShutterRowProps) {
  const t = useT();
  const router = useRouter();
  const goBack = useGoBack();
  const rotate = useAction(rotateLatestShot);
  const latest = latestShot(photos);
  return (
    <View style={[layout.row, styles.row]}>
      <View style={styles.lastShot}>
        {latest && (
          <>
            <Tappable
              aria-label={t('camera.lastShot')}
              onPress={() => router.navigate(`/job/${jobId}/photo/${latest.id}`)}
            >
              <PhotoThumb photo={latest} size={TOUCH_SIZE} />
            </Tappable>
            <IconButton
              icon="refresh"
              variant="dark"
              label={t('camera.rotateLast')}
              onPress={() => rotate.run(jobId)}
            />
          </>
        )}
        {saving && (
          <ActivityIndicator aria-label={t('camera.saving')} color={palette.onSolid} style={styles.saving} />
        )}
      </View>
      <Tappable aria-label={t('camera.shutter')} disabled={!ready} style={styles.shutter} onPress={onShoot}>
        <View style={styles.shutterFace} />
      </Tappable>
      <View style={styles.exit}>
        <Button label={t('common.done')} style={styles.done} onPress={goBack} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.md, paddingTop: space.xs },
  lastShot: { flex: 1, height: TOUCH_SIZE, flexDirection: 'row', gap: space.xs },
  saving: {
    position: 'absolute',
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: radius.md,
    backgroundColor: palette.scrim,
  },
  shutter: {
    width: 76,
    height: 76,
    padding: space.xs,
    borderRadius: radius.round,
    borderWidth: 4,
    borderColor: palette.onSolid,
  },
  shutterFace: { flex: 1, borderRadius: radius.round, backgroundColor: palette.onSolid },
  exit: { flex: 1, alignItems: 'flex-end' },
  done: { minWidth: 88, maxWidth: '100%', paddingHorizontal: space.sm },
});
