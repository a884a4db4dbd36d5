import { Image } from 'expo-image';

const icon = require('../../../assets/images/mark.png');

export function AppMark({ size }: { size: number }) {
  return <Image source={icon} accessibilityLabel="" style={{ width: size, height: size }} />;
}
