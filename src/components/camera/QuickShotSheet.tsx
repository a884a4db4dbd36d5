import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { thump } from '@/components/common/haptics';
import { IconButton } from '@/components/common/IconButton';
import { layout } from '@/components/common/layout';
import { Sheet } from '@/components/common/Sheet';
import { palette } from '@/constants/theme';
import { useServices, useViews } from '@/contexts/ServicesContext';
import { useLocale } from '@/hooks/useLocale';
import { useShutter } from '@/hooks/useShutter';
import { useT } from '@/hooks/useT';
import { sectionLabel } from '@/report/jobLabels';
import type { ViewfinderHandle, ViewfinderState } from '@/services/ports/views';
import type { Section } from '@/types/job';
import { CameraStage } from './CameraStage';
import { CameraTrouble } from './CameraTrouble';
import { ZoomControl } from './ZoomControl';

interface QuickShotSheetProps {
  jobId: string;
  section: Section;
  area?: string;
  onShot(photoId: string): unknown;
  onClose(): void;
}

/** Takes one photo without leaving the form that asked for it. */
export function QuickShotSheet({ jobId, section, area, onShot, onClose }: QuickShotSheetProps) {
  const t = useT();
  const { language } = useLocale();
  const { newId } = useServices();
  const { Viewfinder } = useViews();
  const viewfinder = useRef<ViewfinderHandle>(null);
  const shutter = useShutter(viewfinder);
  const [state, setState] = useState<ViewfinderState | 'starting'>('starting');
  const [torch, setTorch] = useState(false);
  const [zoom, setZoom] = useState(0);
  const inTrouble = state === 'denied' || state === 'unavailable';

  async function shoot() {
    thump();
    const id = newId();
    if (!(await shutter.shoot({ id, jobId, section: section.key, area }))) return;
    onShot(id);
    onClose();
  }

  const controls = (
    <View style={layout.row}>
      <IconButton
        role="switch"
        aria-checked={torch}
        icon={torch ? 'flashlight' : 'flashlight-outline'}
        variant={torch ? 'solid' : 'neutral'}
        label={t('camera.torch')}
        onPress={() => setTorch(!torch)}
      />
      <Button
        label={t('camera.shutter')}
        icon="camera"
        busy={shutter.saving}
        disabled={state !== 'ready'}
        style={layout.fill}
        onPress={shoot}
      />
    </View>
  );
  return (
    <Sheet
      scroll={false}
      title={t('camera.oneShotFor', { section: sectionLabel(section, language) })}
      onClose={() => shutter.exposing || onClose()}
      footer={!inTrouble && controls}
    >
      <CameraStage>
        {() => (
          <>
            {state !== 'unavailable' && (
              <Viewfinder ref={viewfinder} flash={false} torch={torch} zoom={zoom} onState={setState} />
            )}
            {!inTrouble && <ZoomControl zoom={zoom} onChange={setZoom} />}
          </>
        )}
      </CameraStage>
      {inTrouble && (
        <ScrollView style={styles.cover}>
          <CameraTrouble state={state} onRetry={() => setState('starting')} />
        </ScrollView>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, backgroundColor: palette.card },
});
