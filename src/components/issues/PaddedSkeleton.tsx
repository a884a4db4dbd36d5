import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { CardSkeleton } from '../common/CardSkeleton';

/** Stands in for a list that scrolls by itself, and so brings its own margins. */
export function PaddedSkeleton() {
  return (
    <View style={styles.margins}>
      <CardSkeleton />
    </View>
  );
}

const styles = StyleSheet.create({ margins: { padding: space.md } });
