import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { layout } from '@/components/common/layout';
import { usePhrases } from '@/hooks/usePhrases';
import { useT } from '@/hooks/useT';
import type { PhraseKind } from '@/types/job';
import { PhraseSheet } from './PhraseSheet';

interface PhraseChipsProps {
  jobId: string;
  kind: PhraseKind;
  onPick(text: string): unknown;
}

/** A row of phrases, one tap each, led by the button that opens them all. */
export function PhraseChips({ jobId, kind, onPick }: PhraseChipsProps) {
  const t = useT();
  const phrases = usePhrases(jobId, kind);
  const [listing, setListing] = useState(false);
  const pickFromSheet = (text: string) => {
    setListing(false);
    onPick(text);
  };
  return (
    <View style={layout.row}>
      <IconButton
        icon="bookmarks-outline"
        label={t('templates.phrases.title')}
        onPress={() => setListing(true)}
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={layout.row}
      >
        {phrases.map(({ text }) => (
          <Chip key={text} label={text} style={styles.chip} onPress={() => onPick(text)} />
        ))}
      </ScrollView>
      {listing && (
        <PhraseSheet kind={kind} phrases={phrases} onPick={pickFromSheet} onClose={() => setListing(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Narrow enough for the next one to peek in, which shows that the row scrolls.
  chip: { maxWidth: 200, alignSelf: 'stretch' },
});
