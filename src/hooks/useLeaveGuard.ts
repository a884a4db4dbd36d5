import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useAskToDiscard } from './useAsk';

/** While `dirty`, any way out of the screen asks first. Call the returned function after saving, before leaving. */
export function useLeaveGuard(dirty: boolean) {
  const navigation = useNavigation();
  const askToDiscard = useAskToDiscard();
  const saved = useRef(false);
  usePreventRemove(dirty, async ({ data }) => {
    if (saved.current || (await askToDiscard())) navigation.dispatch(data.action);
  });
  return () => {
    saved.current = true;
  };
}
