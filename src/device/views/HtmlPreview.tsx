import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import type { HtmlPreviewProps } from '@/services/ports/views';

// Phones enlarge small text in a shrunken page, which would break lines differently from the print.
const fitTo = (width: number) =>
  `<meta name="viewport" content="width=${width}, minimum-scale=0.1">` +
  '<style>html { -webkit-text-size-adjust: none; }</style>';

export function HtmlPreview({ html, contentWidth, label }: HtmlPreviewProps) {
  return (
    <View style={styles.page} accessible role="img" aria-label={label}>
      <WebView
        source={{ html: html + fitTo(contentWidth) }}
        originWhitelist={['*']}
        javaScriptEnabled={false}
        dataDetectorTypes={['none']}
        textZoom={100}
        minimumFontSize={1}
        scrollEnabled={false}
        showsVerticalScrollIndicator={false}
        showsHorizontalScrollIndicator={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({ page: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
