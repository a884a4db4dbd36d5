import pLimit from 'p-limit';
import { createRef, useImperativeHandle, useState, type ReactNode } from 'react';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { palette } from '@/constants/theme';
import type { Drawing, Images } from '@/services/ports/images';
import { resize } from './resize';
import { withinTime } from './withinTime';

interface Sitting {
  key: number;
  drawing: Drawing;
  onShown(): void;
  onFailed(error: Error): void;
}

const SHOW_TIMEOUT_MS = 15_000;
const stage = createRef<(sitting: Sitting | null) => void>();
const canvas = createRef<View>();
const inTurn = pLimit(1);
let sittings = 0;

const nextFrame = () => new Promise((resolve) => requestAnimationFrame(resolve));

async function capture(drawing: Drawing): Promise<string> {
  try {
    const shown = new Promise<void>((onShown, onFailed) =>
      stage.current?.({ key: (sittings += 1), drawing, onShown, onFailed }),
    );
    await withinTime(SHOW_TIMEOUT_MS, shown);
    // Layout is reported before the native views are mounted.
    await nextFrame().then(nextFrame);
    // iOS's other way of capturing gives a blank for a view larger than the screen.
    return await captureRef(canvas, { format: 'png', useRenderInContext: true });
  } finally {
    stage.current?.(null);
  }
}

export const draw: Images['draw'] = (drawing, encoding) =>
  inTurn(async () => {
    const captured = await capture(drawing);
    // iOS answers with a bare path outside the cache, and its size can be a pixel over.
    const uri = captured.startsWith('/') ? `file://${captured}` : captured;
    const longEdge = Math.max(drawing.width, drawing.height);
    return resize(uri, longEdge, encoding).finally(() => releaseCapture(captured));
  });

function Canvas({ sitting: { drawing, onShown, onFailed } }: { sitting: Sitting }) {
  const { svg, backgroundUri } = drawing;
  const size = { width: drawing.width / PixelRatio.get(), height: drawing.height / PixelRatio.get() };
  return (
    <View
      ref={canvas}
      collapsable={false}
      aria-hidden
      style={[styles.canvas, size]}
      onLayout={backgroundUri ? undefined : onShown}
    >
      {backgroundUri && (
        <Image
          source={{ uri: backgroundUri }}
          style={[styles.canvas, size]}
          resizeMode="stretch"
          fadeDuration={0}
          onLoad={onShown}
          onError={({ nativeEvent }) => onFailed(new Error(String(nativeEvent.error)))}
        />
      )}
      <SvgXml xml={svg} width="100%" height="100%" preserveAspectRatio="none" onError={onFailed} />
    </View>
  );
}

/** A phone can only turn a mounted view into pixels, so `draw` shows its drawings here, behind the app. */
export function DrawingStage({ children }: { children: ReactNode }) {
  const [sitting, setSitting] = useState<Sitting | null>(null);
  useImperativeHandle(stage, () => setSitting, []);
  return (
    <View style={styles.fill}>
      {sitting && <Canvas key={sitting.key} sitting={sitting} />}
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: palette.page },
  canvas: { position: 'absolute', top: 0, left: 0 },
});
