import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Txt } from '@/components/common/Txt';
import { palette, radius, space } from '@/constants/theme';
import { useThumbnailUri } from '@/hooks/usePhotoUri';
import { useT } from '@/hooks/useT';
import type { Photo } from '@/types/photo';
import { isAppError } from '@/utils/errors';

interface PhotoThumbProps {
  photo: Photo;
  /** Left out, the square is as wide as its parent. */
  size?: number;
}

/** Decoration only: whatever holds it names the photo. It never decodes the stored file. */
export function PhotoThumb({ photo, size }: PhotoThumbProps) {
  const t = useT();
  const { data: uri, error, refetch, dataUpdatedAt } = useThumbnailUri(photo);
  const [remadeUri, setRemadeUri] = useState<string>();
  // The system may have emptied the cache since the address was read.
  const remakeOnce = () => {
    if (remadeUri === uri) return;
    setRemadeUri(uri);
    void refetch();
  };

  const square = [styles.square, { width: size ?? '100%' }] as const;
  if (isAppError(error, 'photos.errors.unreadable')) {
    return (
      <View accessible role="img" aria-label={t('photos.damaged.title')} style={[...square, styles.damaged]}>
        <Icon name="warning-outline" color={palette.amberInk} />
        {!size && (
          <Txt variant="tag" color={palette.amberInk} centered maxFontSizeMultiplier={1.2}>
            {t('photos.damaged.short')}
          </Txt>
        )}
      </View>
    );
  }
  return (
    <View style={[...square]}>
      {!uri && <Icon name="image-outline" color={palette.faint} />}
      {!!uri && (
        <Image
          source={uri}
          recyclingKey={`${uri} ${dataUpdatedAt}`}
          cachePolicy="memory"
          accessibilityLabel=""
          style={[StyleSheet.absoluteFill, { transform: [{ rotate: `${photo.rotation}deg` }] }]}
          onError={remakeOnce}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: palette.line,
  },
  damaged: { gap: space.xs, backgroundColor: palette.amberTint },
});
