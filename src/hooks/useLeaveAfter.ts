import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

/** While `busy`, any way out of the screen waits, and is then taken without a question. */
export function useLeaveAfter(busy: boolean) {
  const navigation = useNavigation();
  const [wayOut, setWayOut] = useState<NavigationAction>();
  usePreventRemove(busy, ({ data }) => setWayOut(data.action));
  useEffect(() => {
    if (!busy && wayOut) navigation.dispatch(wayOut);
  }, [busy, navigation, wayOut]);
}
