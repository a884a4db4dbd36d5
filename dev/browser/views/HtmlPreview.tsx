import type { HtmlPreviewProps } from '@/services/ports/views';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

export function HtmlPreview({ html, contentWidth, label }: HtmlPreviewProps) {
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const scale = room.width / contentWidth;
  return (
    <View style={styles.page} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      {scale > 0 && (
        <iframe
          title={label}
          srcDoc={html}
          sandbox="allow-same-origin"
          scrolling="no"
          style={{
            flex: 'none',
            width: contentWidth,
            height: room.height / scale,
            scale,
            transformOrigin: '0 0',
            border: 0,
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
});
