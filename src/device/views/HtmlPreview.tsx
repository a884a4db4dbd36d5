import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import type { HtmlPreviewProps } from '@/services/ports/views';

// Phones enlarge small text in a shrunken page, which would break lines differently from the print.
const fitTo = (width: number) =>
  `<meta name="viewport" content="width=${width}, minimum-scale=0.1">` +
  '<style>html { -webkit-text-size-adjust: none; }</style>';

// iOS warns whenever this is another array.
const NO_DETECTORS = ['none' as const];
/** Ends the loop where the page itself kills the web process. */
const MOST_RESTARTS = 5;

export function HtmlPreview({ html, contentWidth, label }: HtmlPreviewProps) {
  // A phone short of memory kills the web process. The view then stays blank, and Android can't reuse it.
  const [restarts, setRestarts] = useState(0);
  const restart = () => setRestarts((count) => Math.min(count + 1, MOST_RESTARTS));
  return (
    <View style={styles.page} accessible role="img" aria-label={label}>
      <WebView
        key={restarts}
        source={{ html: html + fitTo(contentWidth) }}
        originWhitelist={['*']}
        javaScriptEnabled={false}
        dataDetectorTypes={NO_DETECTORS}
        textZoom={100}
        minimumFontSize={1}
        scrollEnabled={false}
        showsVerticalScrollIndicator={false}
        showsHorizontalScrollIndicator={false}
        onContentProcessDidTerminate={restart}
        onRenderProcessGone={restart}
      />
    </View>
  );
}

const styles = StyleSheet.create({ page: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
