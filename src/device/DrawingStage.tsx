import pLimit from 'p-limit';
import pRetry from 'p-retry';
import { createRef, useImperativeHandle, useState, type ReactNode } from 'react';
import { AppState, Image, PixelRatio, StyleSheet, View } from 'react-native';
import { parse, SvgAst, type JsxAST } from 'react-native-svg';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { palette } from '@/constants/theme';
import type { Drawing, Images } from '@/services/ports/images';
import { resize } from './resize';
import { requireWholeImage } from './wholeImage';
import { withinTime } from './withinTime';

interface Sitting {
  key: number;
  drawing: Drawing;
  shapes: JsxAST;
  onShown(): void;
  onSpoiled(error: Error): void;
}

const SITTING_TIMEOUT_MS = 20_000;
const STRETCHED = { width: '100%', height: '100%', preserveAspectRatio: 'none' };
const stage = createRef<(sitting: Sitting | null) => void>();
const canvas = createRef<View>();
const inTurn = pLimit(1);
let sittings = 0;

const nextFrame = () => new Promise((resolve) => requestAnimationFrame(resolve));

/** Read before anything is shown, so that a bad drawing can never leave a photo without its masks. */
function readShapes(svg: string): JsxAST {
  const shapes = parse(svg);
  if (!shapes?.children.length) throw new Error('The drawing has no shapes');
  return shapes;
}

async function captureCanvas(): Promise<string> {
  // Layout is reported before the native views are mounted.
  await nextFrame().then(nextFrame);
  // iOS's other way of capturing gives a blank for a view larger than the screen.
  return captureRef(canvas, { format: 'png', useRenderInContext: true });
}

/** Photo and shapes are mounted in one step, so no capture holds the first without the second. */
async function capture(drawing: Drawing, shapes: JsxAST): Promise<string> {
  let leaving: { remove(): void } | undefined;
  const capturing = new Promise<string>((onCaptured, onSpoiled) => {
    const onShown = () => void captureCanvas().then(onCaptured, onSpoiled);
    stage.current?.({ key: (sittings += 1), drawing, shapes, onShown, onSpoiled });
    // Android drops the photo from its view meanwhile, and would capture the shapes on nothing.
    leaving = AppState.addEventListener('change', (state) => {
      if (state === 'background') onSpoiled(new Error('The app left the screen'));
    });
  });
  try {
    return await withinTime(SITTING_TIMEOUT_MS, capturing);
  } finally {
    leaving?.remove();
    stage.current?.(null);
  }
}

export const draw: Images['draw'] = (drawing, encoding) =>
  inTurn(async () => {
    const shapes = readShapes(drawing.svg);
    const captured = await pRetry(() => capture(drawing, shapes), { retries: 2, minTimeout: 100 });
    // iOS answers with a bare path outside the cache, and its size can be a pixel over.
    const uri = captured.startsWith('/') ? `file://${captured}` : captured;
    try {
      requireWholeImage(uri, 'png');
      return await resize(uri, Math.max(drawing.width, drawing.height), encoding);
    } finally {
      releaseCapture(captured);
    }
  });

function Canvas({ sitting: { drawing, shapes, onShown, onSpoiled } }: { sitting: Sitting }) {
  const { backgroundUri } = drawing;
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
          // Android also reports here, after `onLoad`, a photo that it then failed to draw.
          onError={({ nativeEvent }) => onSpoiled(new Error(String(nativeEvent.error)))}
        />
      )}
      <SvgAst ast={shapes} override={STRETCHED} />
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
