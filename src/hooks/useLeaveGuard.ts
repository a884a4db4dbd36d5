import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import type { Question } from '@/contexts/OverlayContext';
import { useAsk, useAskToDiscard } from './useAsk';

/** While `dirty`, any way out of the screen asks first. Call the returned function after saving, before leaving. */
export function useLeaveGuard(dirty: boolean, question?: Question) {
  const navigation = useNavigation();
  const ask = useAsk();
  const askToDiscard = useAskToDiscard();
  const saved = useRef(false);
  usePreventRemove(dirty, async ({ data }) => {
    if (saved.current || (await (question ? ask(question) : askToDiscard())))
      navigation.dispatch(data.action);
  });
  return () => {
    saved.current = true;
  };
}
