import type { ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useT } from '@/hooks/useT';
import { AppError } from '@/utils/errors';

export interface CameraTroubleProps {
  state: 'denied' | 'unavailable';
  onRetry(): void;
  /** Another way on. */
  children?: ReactNode;
}

async function openSystemSettings() {
  try {
    await Linking.openSettings();
  } catch (cause) {
    throw new AppError('camera.errors.noSettings', {}, { cause });
  }
}

export function CameraTrouble({ state, onRetry, children }: CameraTroubleProps) {
  const t = useT();
  const settings = useAction(openSystemSettings);
  return (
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
        {children}
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  ways: { width: '100%', maxWidth: 320, gap: space.sm },
});
