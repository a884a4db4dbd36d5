import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { CardSkeleton } from '../common/CardSkeleton';

export function PhotosSkeleton() {
  return (
    <View style={styles.padded}>
      <CardSkeleton pictureSize={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  padded: { padding: space.md },
});
