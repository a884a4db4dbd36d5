import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { palette, space } from '@/constants/theme';
import { useViews } from '@/contexts/ServicesContext';
import { useGoBack } from '@/hooks/useGoBack';
import type { JobPhotos } from '@/hooks/useJobPhotos';
import { useShotPlan } from '@/hooks/useShotPlan';
import { useShutter } from '@/hooks/useShutter';
import { useSignatureGuard } from '@/hooks/useSignatureGuard';
import type { ViewfinderHandle, ViewfinderState } from '@/services/ports/views';
import { thump } from '../common/haptics';
import { layout } from '../common/layout';
import { Stage } from '../photos/Stage';
import { LowSpaceNotice } from '../storage/LowSpaceNotice';
import { CameraTopBar } from './CameraTopBar';
import { CameraTrouble } from './CameraTrouble';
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
  if (!focused && state !== 'starting') setState('starting');

  function shoot() {
    thump();
    setPresses(presses + 1);
    void plan.take(shutter.shoot);
  }

  const inTrouble = state === 'denied' || state === 'unavailable';
  return (
    <>
      {focused && !inTrouble && <StatusBar style="light" />}
      {/* Hidden and not removed: the viewfinder is what notices that permission has been given. */}
      <SafeAreaView style={[styles.darkroom, inTrouble && styles.hidden]}>
        <CameraTopBar plan={plan} lights={lights} onLights={setLights} />
        <Stage>
          {(stage) => (
            <>
              {focused && state !== 'unavailable' && (
                <Viewfinder ref={viewfinder} {...lights} zoom={zoom} onState={setState} />
              )}
              <Ghost photo={plan.target} stage={stage}>
                <ShutterBlink presses={presses} />
                <ZoomControl zoom={zoom} onChange={setZoom} />
              </Ghost>
              <View style={styles.notice}>
                <LowSpaceNotice />
              </View>
            </>
          )}
        </Stage>
        <View style={[layout.readable, styles.controls]}>
          {plan.befores.length > 0 && <MatchBar job={job} plan={plan} />}
          <SectionSelector job={job} value={plan.section} onChange={plan.setSection} />
          <ShutterRow job={job} ready={state === 'ready'} saving={shutter.saving} onShoot={shoot} />
        </View>
      </SafeAreaView>
      {inTrouble && (
        <CameraTrouble
          state={state}
          jobId={job.jobId}
          section={plan.section}
          onRetry={() => setState('starting')}
        />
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
  hidden: { display: 'none' },
  notice: { position: 'absolute', top: space.sm, left: space.sm, right: space.sm },
  controls: { gap: space.sm, paddingTop: space.sm, paddingBottom: 12 },
});
