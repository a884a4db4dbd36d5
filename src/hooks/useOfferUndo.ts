import { toast } from 'sonner-native';
import { useT } from './useT';

/** Says what one tap has just done, with a button that takes it back. */
export function useOfferUndo() {
  const t = useT();
  return (message: string, undo: () => unknown) => {
    const onClick = () => {
      toast.dismiss(toastId);
      undo();
    };
    const toastId = toast.success(message, { action: { label: t('issues.undo'), onClick } });
  };
}
