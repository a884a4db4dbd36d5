import { StyleSheet, View, type TextInputProps } from 'react-native';
import { Field } from '@/components/common/Field';
import { PhraseChips } from '@/components/phrases/PhraseChips';
import { MAX_CAPTION_CHARACTERS } from '@/constants/photos';
import { space } from '@/constants/theme';
import type { useCaption } from '@/hooks/useCaption';
import { useT } from '@/hooks/useT';
import { withPhrase } from '@/services/photos/editPhotos';

interface CaptionFieldProps extends Omit<TextInputProps, 'value' | 'maxLength'> {
  jobId: string;
  caption: ReturnType<typeof useCaption>;
}

export function CaptionField({ jobId, caption, ...input }: CaptionFieldProps) {
  const t = useT();
  return (
    <View style={styles.group}>
      <Field
        label={t('photos.caption')}
        placeholder={t('photos.captionExample')}
        limit={MAX_CAPTION_CHARACTERS}
        {...caption}
        {...input}
      />
      <PhraseChips
        jobId={jobId}
        kind="caption"
        onPick={(phrase) => caption.onChangeText(withPhrase(caption.value, phrase))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
});
