import { CameraView, useCameraPermissions } from 'expo-camera';
import pLimit from 'p-limit';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { AppState, StyleSheet } from 'react-native';
import type { ViewfinderProps } from '@/services/ports/views';
import { AppError } from '@/utils/errors';
import { SensorFrame } from './SensorFrame';

// iOS refuses a capture while another is under way.
const inTurn = pLimit(1);

async function takePicture(camera: CameraView | null): Promise<string> {
  if (!camera) throw new Error('The camera is closed');
  // Android then writes the sensor's own JPEG without decoding it. Importing turns it upright.
  const { uri } = await camera.takePictureAsync({ quality: 0.92, skipProcessing: true });
  // iOS reports a failed write only by leaving the address out.
  if (!uri) throw new AppError('common.errors.diskFull');
  return uri;
}

export function Viewfinder({ ref, flash, torch, zoom, onState }: ViewfinderProps) {
  const camera = useRef<CameraView>(null);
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
        zoom={zoom}
        responsiveOrientationWhenOrientationLocked
        onCameraReady={() => onState('ready')}
        onMountError={() => onState('unavailable')}
      />
    </SensorFrame>
  );
}
