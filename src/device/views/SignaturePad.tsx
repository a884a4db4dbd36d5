import { toByteArray } from 'base64-js';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';
import { palette } from '@/constants/theme';
import type { SignaturePadProps } from '@/services/ports/views';
import { withinTime } from '../withinTime';

// The pad's web view drops a request that arrives while it is loading.
const READ_TIMEOUT_MS = 10_000;

// Leaves only the canvas: the screen has its own frame and buttons.
const BARE_PAD = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    border: none; box-shadow: none; background: transparent;
  }
  .m-signature-pad--footer, .m-signature-pad--body img { display: none; }`;

export function SignaturePad({ ref, label, onDrawing }: SignaturePadProps) {
  const pad = useRef<SignatureViewRef>(null);
  const readers = useRef<((png: Uint8Array | null) => void)[]>([]);
  const answer = (png: Uint8Array | null) => readers.current.splice(0).forEach((resolve) => resolve(png));

  useImperativeHandle(ref, () => ({
    clear: () => pad.current?.clearSignature(),
    read() {
      const reading = new Promise<Uint8Array | null>((resolve) => readers.current.push(resolve));
      pad.current?.readSignature();
      return withinTime(READ_TIMEOUT_MS, reading);
    },
  }));

  return (
    <View style={StyleSheet.absoluteFill} accessible role="img" aria-label={label}>
      <SignatureCanvas
        ref={pad}
        webStyle={BARE_PAD}
        webviewContainerStyle={styles.clear}
        penColor={palette.paperInk}
        minWidth={1.2}
        maxWidth={3}
        // The default of 5 rounds off the short strokes of kanji.
        minDistance={1}
        trimWhitespace
        // Keeps Android's scroll view from taking over a stroke.
        nestedScrollEnabled
        // The library recovers from a dead web process only on iOS.
        webviewProps={{ onRenderProcessGone: () => pad.current?.reinitialize() }}
        onBegin={() => onDrawing(true)}
        onEnd={() => onDrawing(false)}
        onEmpty={() => answer(null)}
        onOK={(dataUri) => answer(toByteArray(dataUri.slice(dataUri.indexOf(',') + 1)))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ clear: { backgroundColor: 'transparent' } });
