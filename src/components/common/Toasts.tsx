import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import { palette, textStyles } from '@/constants/theme';

/** Past a header at the top, or the tabs or a footer at the bottom. */
const BAR_CLEARANCE = 92;

export function Toasts() {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Toaster
      // On iOS that overlay would keep VoiceOver from the whole app for as long as a toast shows.
      fullWindowOverlay={false}
      theme="dark"
      position="top-center"
      // One offset serves both edges, and it takes the safe area's place.
      offset={Math.max(top, bottom) + BAR_CLEARANCE}
      visibleToasts={2}
      maxFontSizeMultiplier={1.5}
      toastOptions={{ style: styles.toast, titleStyle: styles.title }}
    />
  );
}

const styles = StyleSheet.create({
  toast: { width: '92%', maxWidth: 480, alignSelf: 'center', backgroundColor: palette.darkroomControl },
  title: { ...textStyles.label, color: palette.onSolid },
});
