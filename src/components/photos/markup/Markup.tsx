import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { Txt } from '@/components/common/Txt';
import { palette, TOUCH_SIZE } from '@/constants/theme';
import { useGoBack } from '@/hooks/useGoBack';
import type { JobPhotos } from '@/hooks/useJobPhotos';
import { useMarkEditor } from '@/hooks/useMarkEditor';
import { useT } from '@/hooks/useT';
import type { Photo } from '@/types/photo';
import { NoPhotoScreen } from '../NoPhotoScreen';
import { Stage } from '../Stage';
import { MarkupCanvas } from './MarkupCanvas';
import { ToolPicker } from './ToolPicker';

export function Markup({ job, photoId }: { job: JobPhotos; photoId: string }) {
  const t = useT();
  const photo = job.photos.find(({ id }) => id === photoId);
  return photo ? <Editor key={photo.id} photo={photo} /> : <NoPhotoScreen title={t('photos.markup.title')} />;
}

function Editor({ photo }: { photo: Photo }) {
  const t = useT();
  const goBack = useGoBack();
  const { editor, edit, error, saveAgain } = useMarkEditor(photo);
  const actions = (
    <>
      <IconButton
        icon="arrow-undo"
        label={t('photos.markup.undo')}
        disabled={editor.past.length === 0}
        onPress={() => edit({ type: 'undo' })}
      />
      <Button label={t('common.done')} onPress={goBack} />
    </>
  );
  const footer = (
    <>
      {!!error && (
        <Notice tone="red" message={error}>
          <Button label={t('common.retry')} variant="neutral" onPress={saveAgain} />
        </Notice>
      )}
      <View style={styles.help}>
        {editor.selected === null ? (
          <Txt variant="detail" color={palette.mutedInk} centered maxFontSizeMultiplier={1.4}>
            {t(`photos.markup.hints.${editor.tool}`)}
          </Txt>
        ) : (
          <Button
            label={t('photos.markup.remove')}
            icon="trash-outline"
            variant="danger"
            onPress={() => edit({ type: 'remove' })}
          />
        )}
      </View>
      <ToolPicker value={editor.tool} onChange={(tool) => edit({ type: 'tool', tool })} />
    </>
  );
  return (
    <Screen scroll={false} title={t('photos.markup.title')} actions={actions} footer={footer}>
      <Stage>{(stage) => <MarkupCanvas photo={photo} stage={stage} editor={editor} onEdit={edit} />}</Stage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // As tall as the button that takes its place, so that the photo doesn't move under a finger.
  help: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
});
