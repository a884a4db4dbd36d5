import { Linking, StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useImportPictures } from '@/hooks/useImportPictures';
import { useT } from '@/hooks/useT';
import { AppError } from '@/utils/errors';

interface CameraTroubleProps {
  state: 'denied' | 'unavailable';
  jobId: string;
  section: string;
  onRetry(): void;
}

async function openSystemSettings() {
  try {
    await Linking.openSettings();
  } catch (cause) {
    throw new AppError('camera.errors.noSettings', {}, { cause });
  }
}

export function CameraTrouble({ state, jobId, section, onRetry }: CameraTroubleProps) {
  const t = useT();
  const settings = useAction(openSystemSettings);
  const importing = useImportPictures(jobId);
  return (
    <Screen title={t('camera.title')}>
      <EmptyState
        icon="camera-outline"
        tone="amber"
        title={t(`camera.${state}.title`)}
        hint={t(`camera.${state}.hint`)}
      >
        <View style={styles.ways}>
          {state === 'denied' ? (
            <Button label={t('camera.denied.openSettings')} icon="settings-outline" onPress={settings.run} />
          ) : (
            <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
          )}
          <Button
            label={t('camera.importInstead')}
            icon="images-outline"
            variant="tinted"
            onPress={() => importing.run(section)}
          />
        </View>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  ways: { width: '100%', maxWidth: 320, gap: space.sm },
});
