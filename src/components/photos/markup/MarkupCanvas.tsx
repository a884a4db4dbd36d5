import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { palette, radius, space } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { unrotatePoint } from '@/report/marks';
import { fitPhoto } from '@/report/printCopy';
import { endsOf, type MarkEdit, type MarkEditor } from '@/services/photos/markEditor';
import type { Size } from '@/types/document';
import type { Photo, Point } from '@/types/photo';
import { LargePhoto } from '../LargePhoto';
import { onStage } from '../Stage';

interface MarkupCanvasProps {
  photo: Photo;
  stage: Size;
  editor: MarkEditor;
  onEdit(edit: MarkEdit): void;
}

const HANDLE = 22;

export function MarkupCanvas({ photo, stage, editor, onEdit }: MarkupCanvasProps) {
  const t = useT();
  // The margin lets a drag begin outside the photo, so that a mask can reach its very edge.
  const frame = { width: stage.width - space.xl, height: stage.height - space.xl };
  const shown = fitPhoto(photo, frame);
  const onPhoto = ({ x, y }: Point) =>
    unrotatePoint(
      { x: (x - stage.width / 2) / shown.width + 0.5, y: (y - stage.height / 2) / shown.height + 0.5 },
      photo.rotation,
    );
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((touch) => onEdit({ type: 'press', point: onPhoto(touch) }))
    .onUpdate((touch) => onEdit({ type: 'drag', point: onPhoto(touch) }))
    .onFinalize(() => onEdit({ type: 'release' }));

  const selected = editor.marks[editor.selected ?? -1];
  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} style={onStage}>
        <LargePhoto photo={{ ...photo, marks: editor.marks }} label={t('photos.markup.canvas')} frame={frame}>
          {selected &&
            endsOf(selected).map(({ x, y }, end) => (
              <View key={end} style={[styles.handle, { left: `${x * 100}%`, top: `${y * 100}%` }]} />
            ))}
        </LargePhoto>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    width: HANDLE,
    height: HANDLE,
    margin: -HANDLE / 2,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: palette.onSolid,
    backgroundColor: palette.steel,
  },
});
