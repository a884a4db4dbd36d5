import { StyleSheet } from 'react-native';
import { toast } from 'sonner-native';
import { palette, radius, space, textStyles, TOUCH_SIZE } from '@/constants/theme';
import { useT } from './useT';

/** Says what one tap has just done, with a button that takes it back. */
export function useOfferUndo() {
  const t = useT();
  return (message: string, undo: () => unknown) => {
    const onClick = () => {
      toast.dismiss(toastId);
      undo();
    };
    const toastId = toast.success(message, {
      // At the top it would hide the row that is to be tapped next.
      position: 'bottom-center',
      action: { label: t('issues.undo'), onClick },
      styles: { textContainer: styles.line, title: styles.message, buttons: styles.buttons },
      actionButtonStyle: styles.button,
      actionButtonTextStyle: styles.buttonText,
    });
  };
}

// On one line, so that it hides little of the list that is being worked through.
const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  message: { flex: 1 },
  buttons: { marginTop: -space.sm, marginBottom: -space.sm },
  button: {
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    borderWidth: 0,
    borderRadius: radius.md,
    backgroundColor: palette.steelTint,
  },
  buttonText: { ...textStyles.label, color: palette.steelInk },
});
