import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { Tappable } from '@/components/common/Tappable';
import { Txt } from '@/components/common/Txt';
import { palette, space, TOUCH_SIZE } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useT } from '@/hooks/useT';
import { forgetPhrase, savePhrase, type OfferedPhrase } from '@/services/phrases';
import type { PhraseKind } from '@/types/job';

interface PhraseRowProps {
  kind: PhraseKind;
  phrase: OfferedPhrase;
  onPick(): unknown;
}

export function PhraseRow({ kind, phrase: { text, source }, onPick }: PhraseRowProps) {
  const t = useT();
  const save = useAction(savePhrase);
  const forget = useAction(forgetPhrase);
  return (
    <View style={styles.row}>
      <Tappable style={styles.phrase} onPress={onPick}>
        <Txt>{text}</Txt>
      </Tappable>
      {source === 'recent' && (
        <IconButton
          icon="bookmark-outline"
          variant="plain"
          label={t('templates.phrases.save', { text })}
          onPress={() => save.run(kind, text)}
        />
      )}
      {source !== 'template' && (
        <IconButton
          icon="trash-outline"
          variant="plain"
          label={t('templates.phrases.forget', { text })}
          onPress={() => forget.run(kind, text)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1, borderTopColor: palette.line },
  phrase: { flex: 1, minHeight: TOUCH_SIZE, justifyContent: 'center', paddingVertical: space.sm },
});
