import { StyleSheet } from 'react-native';
import { toast } from 'sonner-native';
import { space } from '@/constants/theme';
import { READING_TIME_MS } from '@/hooks/useShowError';
import { useT } from '@/hooks/useT';
import { Button } from './Button';
import { layout } from './layout';

/** Says what one tap has just done, with a button that takes it back. */
export function useOfferUndo() {
  const t = useT();
  return (message: string, undo: () => unknown) => {
    const takeBack = () => {
      toast.dismiss(toastId);
      undo();
    };
    const toastId = toast.success(message, {
      duration: READING_TIME_MS,
      // At the top it would hide the row that is to be tapped next.
      position: 'bottom-center',
      // The library's own button has no role.
      action: <Button label={t('issues.undo')} variant="tinted" onPress={takeBack} />,
      styles: { textContainer: layout.row, title: layout.fill, buttons: styles.buttons },
    });
  };
}

const styles = StyleSheet.create({
  buttons: { marginTop: -space.sm, marginBottom: -space.sm },
});
