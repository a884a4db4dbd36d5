import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

/**
 * The largest box of the sensor's shape that fits. In any other shape iOS crops the photo to the preview,
 * and Android saves more than the preview showed.
 */
export function SensorFrame({ children }: { children: ReactNode }) {
  const screen = useWindowDimensions();
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const aspectRatio = screen.width > screen.height ? 4 / 3 : 3 / 4;
  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      <View style={{ aspectRatio, width: Math.min(room.width, room.height * aspectRatio) }}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
