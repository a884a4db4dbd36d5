import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { thump } from '@/components/common/haptics';
import { layout } from '@/components/common/layout';
import { LowSpaceNotice } from '@/components/storage/LowSpaceNotice';
import { palette, space } from '@/constants/theme';
import { useViews } from '@/contexts/ServicesContext';
import { useGoBack } from '@/hooks/useGoBack';
import type { JobPhotos } from '@/hooks/useJobPhotos';
import { useShotPlan } from '@/hooks/useShotPlan';
import { useShutter } from '@/hooks/useShutter';
import { useSignatureGuard } from '@/hooks/useSignatureGuard';
import type { ViewfinderHandle, ViewfinderState } from '@/services/ports/views';
import type { Size } from '@/types/document';
import { CameraStage } from './CameraStage';
import { CameraTopBar } from './CameraTopBar';
import { CameraTroubleScreen } from './CameraTroubleScreen';
import { Ghost } from './Ghost';
import { MatchBar } from './MatchBar';
import { SectionSelector } from './SectionSelector';
import { ShutterBlink } from './ShutterBlink';
import { ShutterRow } from './ShutterRow';
import { ZoomControl } from './ZoomControl';

export function Camera({ job, firstSection }: { job: JobPhotos; firstSection?: string }) {
  const { Viewfinder } = useViews();
  const viewfinder = useRef<ViewfinderHandle>(null);
  const focused = useIsFocused();
  const plan = useShotPlan(job, firstSection);
  const shutter = useShutter(viewfinder);
  const [state, setState] = useState<ViewfinderState | 'starting'>('starting');
  const [lights, setLights] = useState({ flash: false, torch: false });
  const [zoom, setZoom] = useState(0);
  const [presses, setPresses] = useState(0);
  useSignatureWarning(job.jobId);
  // The camera is let go while another screen covers it, and has to start again.
  const live = focused || shutter.exposing;
  if (!live && state !== 'starting') setState('starting');

  function shoot() {
    thump();
    setPresses(presses + 1);
    void plan.take(shutter.shoot);
  }

  const inTrouble = state === 'denied' || state === 'unavailable';
  const overlays = (stage: Size) => (
    <>
      <Ghost photo={plan.target} stage={stage}>
        <ShutterBlink presses={presses} />
        <ZoomControl zoom={zoom} onChange={setZoom} />
      </Ghost>
      <View style={styles.notice}>
        <LowSpaceNotice />
      </View>
    </>
  );
  return (
    <>
      {focused && !inTrouble && <StatusBar style="light" />}
      <SafeAreaView style={styles.darkroom}>
        {!inTrouble && <CameraTopBar plan={plan} lights={lights} onLights={setLights} />}
        <CameraStage>
          {(stage) => (
            <>
              {live && state !== 'unavailable' && (
                <Viewfinder ref={viewfinder} {...lights} zoom={zoom} onState={setState} />
              )}
              {!inTrouble && overlays(stage)}
            </>
          )}
        </CameraStage>
        {!inTrouble && (
          <View style={[layout.readable, styles.controls]}>
            {plan.matching && <MatchBar job={job} plan={plan} />}
            <SectionSelector job={job} value={plan.section} onChange={plan.setSection} />
            <ShutterRow job={job} ready={state === 'ready'} saving={shutter.saving} onShoot={shoot} />
          </View>
        )}
      </SafeAreaView>
      {/* The viewfinder stays laid out underneath, since it is what notices that permission has been given. */}
      {inTrouble && (
        <View style={StyleSheet.absoluteFill}>
          <CameraTroubleScreen
            state={state}
            jobId={job.jobId}
            section={plan.section}
            onRetry={() => setState('starting')}
          />
        </View>
      )}
    </>
  );
}

/** Asked on the way in, so that no question ever stands between the shutter and the shot. */
function useSignatureWarning(jobId: string) {
  const goBack = useGoBack();
  const mayChange = useSignatureGuard(jobId);
  const warn = useEffectEvent(async () => {
    if (!(await mayChange())) goBack();
  });
  useEffect(() => void warn(), []);
}

const styles = StyleSheet.create({
  darkroom: { flex: 1, backgroundColor: palette.darkroom },
  notice: { position: 'absolute', top: space.sm, left: space.sm, right: space.sm },
  controls: { gap: space.sm, paddingTop: space.sm, paddingBottom: 12 },
});
