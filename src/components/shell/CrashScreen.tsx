import type { ErrorBoundaryProps } from 'expo-router';
import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorState } from '@/components/common/ErrorState';
import { palette } from '@/constants/theme';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => hide(), []);
  return (
    <View style={styles.page}>
      <ErrorState error={error} onRetry={retry} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
});
