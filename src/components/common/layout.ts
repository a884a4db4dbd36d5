import { StyleSheet } from 'react-native';
import { READABLE_WIDTH, space } from '@/constants/theme';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  /** Keeps content at a readable width on a tablet. */
  readable: { width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center' },
});
