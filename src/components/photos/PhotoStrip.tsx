import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { tick } from '@/components/common/haptics';
import { Tappable } from '@/components/common/Tappable';
import { Txt } from '@/components/common/Txt';
import { palette, radius, space } from '@/constants/theme';
import type { JobPhotos } from '@/hooks/useJobPhotos';
import { usePhotoNames } from '@/hooks/usePhotoNames';
import type { Photo } from '@/types/photo';
import { ChosenMark } from './ChosenMark';
import { PhotoThumb } from './PhotoThumb';

const SIZE = 76;

interface PhotoStripProps {
  label: string;
  noneLabel: string;
  job: JobPhotos;
  /** Those of the job's photos that are on offer. */
  photos: Photo[];
  value: string | null;
  onChange(photoId: string | null): unknown;
}

/** A row of thumbnails from which one, or none, is chosen. */
export function PhotoStrip({ label, noneLabel, job, photos, value, onChange }: PhotoStripProps) {
  const nameOf = usePhotoNames(job);
  const [firstShown] = useState(() => photos.findIndex(({ id }) => id === value));

  function renderChoice({ item: { photo } }: { item: { photo: Photo | null } }) {
    const chosen = (photo?.id ?? null) === value;
    const choose = () => {
      tick();
      onChange(photo?.id ?? null);
    };
    return (
      <Tappable
        role="radio"
        aria-checked={chosen}
        aria-label={photo ? nameOf(photo) : noneLabel}
        style={styles.choice}
        onPress={choose}
      >
        {photo ? (
          <PhotoThumb photo={photo} size={SIZE} />
        ) : (
          <View style={[styles.none, chosen && styles.noneChosen]}>
            <Txt
              variant="tag"
              color={chosen ? palette.steelInk : palette.mutedInk}
              centered
              maxFontSizeMultiplier={1.3}
            >
              {noneLabel}
            </Txt>
          </View>
        )}
        {photo && chosen && <ChosenMark chosen />}
      </Tappable>
    );
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.strip}>
      <FlashList
        horizontal
        data={[null, ...photos].map((photo) => ({ photo }))}
        keyExtractor={({ photo }) => photo?.id ?? 'none'}
        initialScrollIndex={firstShown > 1 ? firstShown : undefined}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        renderItem={renderChoice}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: SIZE },
  choice: { marginRight: space.sm },
  none: {
    width: SIZE,
    height: SIZE,
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: palette.line,
  },
  noneChosen: { borderColor: palette.steel, backgroundColor: palette.steelTint },
});
