import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { IconButton } from '@/components/common/IconButton';
import { palette, radius, space, TOUCH_SIZE } from '@/constants/theme';
import type { PhotoCursor } from '@/hooks/usePhotoCursor';
import { useT } from '@/hooks/useT';
import { fitPhoto } from '@/report/printCopy';
import type { Size } from '@/types/document';
import { LargePhoto } from '../LargePhoto';
import { onStage } from '../Stage';
import { useSwipeAndZoom } from './useSwipeAndZoom';

/** Holds only the current photo and its two neighbours, however many the job has. */
export function PhotoPager({ cursor, frame }: { cursor: PhotoCursor; frame: Size }) {
  const t = useT();
  const { photo, name, photos, index, goTo } = cursor;
  const { gesture, stripStyle, zoomStyle } = useSwipeAndZoom({
    index,
    count: photos.length,
    frame,
    shown: fitPhoto(photo, frame),
    onTurn: goTo,
  });

  const pages = [index - 1, index, index + 1].map((place) => {
    const page = photos[place];
    return (
      page && (
        <View
          key={page.id}
          aria-hidden={page !== photo}
          style={[onStage, { transform: [{ translateX: place * frame.width }] }]}
        >
          <LargePhoto photo={page} label={page === photo ? name : ''} frame={frame} />
        </View>
      )
    );
  });
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={onStage}>
          <Animated.View style={[onStage, zoomStyle]}>
            <Animated.View style={[onStage, stripStyle]}>{pages}</Animated.View>
          </Animated.View>
        </View>
      </GestureDetector>
      {index > 0 && (
        <IconButton
          icon="chevron-back"
          variant="dark"
          label={t('photos.detail.previous')}
          style={[styles.arrow, styles.left]}
          onPress={() => goTo(index - 1)}
        />
      )}
      {index < photos.length - 1 && (
        <IconButton
          icon="chevron-forward"
          variant="dark"
          label={t('photos.detail.next')}
          style={[styles.arrow, styles.right]}
          onPress={() => goTo(index + 1)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  arrow: {
    position: 'absolute',
    top: '50%',
    marginTop: -TOUCH_SIZE / 2,
    borderRadius: radius.round,
    backgroundColor: palette.scrim,
  },
  left: { left: space.sm },
  right: { right: space.sm },
});
