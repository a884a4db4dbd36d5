import { useEffect, useId, type ReactNode } from 'react';
import { View } from 'react-native';
import { useOverlayActions, useOverlayState } from '@/contexts/OverlayContext';
import { Dialog } from './Dialog';
import { layout } from './layout';
import { Toasts } from './Toasts';

/** Shows questions and toasts over its children. A sheet covers the whole app, so only the topmost does. */
export function Overlays({ children }: { children: ReactNode }) {
  const id = useId();
  const { addSurface } = useOverlayActions();
  const { question, topSurface } = useOverlayState();
  useEffect(() => addSurface(id), [addSurface, id]);

  const onTop = topSurface === id;
  return (
    <>
      {/* Left collapsable, a phone would move every screen to a new parent view at each question. */}
      <View
        collapsable={false}
        style={layout.fill}
        importantForAccessibility={question ? 'no-hide-descendants' : 'auto'}
      >
        {children}
      </View>
      {onTop && question && <Dialog {...question} />}
      {onTop && <Toasts />}
    </>
  );
}
