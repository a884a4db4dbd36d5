import { CameraView, useCameraPermissions } from 'expo-camera';
import pLimit from 'p-limit';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { AppState, StyleSheet } from 'react-native';
import type { ViewfinderProps } from '@/services/ports/views';
import { AppError } from '@/utils/errors';
import { withinTime } from '../withinTime';
import { libraryZoom, PICTURE_SIZE } from './cameraSettings';
import { SensorFrame } from './SensorFrame';

// iOS refuses a capture while another is under way.
const inTurn = pLimit(1);
// Android never answers a capture whose view has gone, and every later one would wait behind it.
const CAPTURE_TIMEOUT_MS = 15_000;

async function takePicture(camera: CameraView | null): Promise<string> {
  if (!camera) throw new Error('The camera is closed');
  // Android then writes the sensor's own JPEG without decoding it. Importing turns it upright.
  const taking = camera.takePictureAsync({ quality: 0.92, skipProcessing: true });
  const { uri } = await withinTime(CAPTURE_TIMEOUT_MS, taking);
  // iOS reports a failed write only by leaving the address out.
  if (!uri) throw new AppError('common.errors.diskFull');
  return uri;
}

export function Viewfinder({ ref, flash, torch, zoom, onState }: ViewfinderProps) {
  const camera = useRef<CameraView>(null);
  const failedToStart = useRef(false);
  const [permission, , checkPermission] = useCameraPermissions({ request: true });
  useImperativeHandle(ref, () => ({ capture: () => inTurn(() => takePicture(camera.current)) }), []);

  const denied = permission?.granted === false;
  const reportDenied = useEffectEvent(() => onState('denied'));
  useEffect(() => {
    if (!denied) return;
    reportDenied();
    // The user may come back from the system's settings having allowed it.
    const returning = AppState.addEventListener('change', (state) => {
      if (state === 'active') void checkPermission();
    });
    return () => returning.remove();
  }, [denied, checkPermission]);

  if (!permission?.granted) return null;
  return (
    <SensorFrame>
      <CameraView
        ref={camera}
        style={StyleSheet.absoluteFill}
        flash={flash ? 'on' : 'off'}
        enableTorch={torch}
        zoom={libraryZoom(zoom)}
        pictureSize={PICTURE_SIZE}
        // The screen has its own blink. Android's would turn the whole window white just after it.
        animateShutter={false}
        responsiveOrientationWhenOrientationLocked
        // iOS says "ready" even after failing to start, and a capture would then crash.
        onCameraReady={() => !failedToStart.current && onState('ready')}
        onMountError={() => {
          failedToStart.current = true;
          onState('unavailable');
        }}
      />
    </SensorFrame>
  );
}
