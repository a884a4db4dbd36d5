import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '@/components/common/Icon';
import { Txt } from '@/components/common/Txt';
import { palette, space } from '@/constants/theme';
import { useOriginalUri } from '@/hooks/usePhotoUri';
import { useT } from '@/hooks/useT';
import { markPaths } from '@/report/marks';
import { fitPhoto, turned } from '@/report/printCopy';
import type { Size } from '@/types/document';
import type { Photo } from '@/types/photo';

interface LargePhotoProps {
  photo: Photo;
  /** Empty for a photo that is only a backdrop. */
  label: string;
  frame: Size;
  /** Laid over the photo, and turned with it. */
  children?: ReactNode;
}

/** The whole photo, as large as fits, with its rotation and marks. */
export function LargePhoto({ photo, label, frame, children }: LargePhotoProps) {
  const { data: uri, error } = useOriginalUri(photo);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  if (error || failedUri === uri) return <DamagedPhoto />;

  const size = turned(fitPhoto(photo, frame), photo.rotation);
  return (
    <View style={[size, styles.untouchable, { transform: [{ rotate: `${photo.rotation}deg` }] }]}>
      <Image
        source={uri}
        recyclingKey={photo.id}
        cachePolicy="none"
        // Zooming needs every pixel.
        allowDownscaling={false}
        accessible={!!label}
        accessibilityLabel={label}
        style={StyleSheet.absoluteFill}
        onError={() => setFailedUri(uri ?? null)}
      />
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg {...size} viewBox={`0 0 ${photo.width} ${photo.height}`}>
          {markPaths(photo.marks, photo).map((path, index) => (
            <Path key={index} {...path} strokeLinecap="round" strokeLinejoin="round" />
          ))}
        </Svg>
      </View>
      {children}
    </View>
  );
}

function DamagedPhoto() {
  const t = useT();
  return (
    <View style={styles.damaged}>
      <Icon name="warning-outline" size={40} color={palette.amberTint} />
      <Txt variant="heading" color={palette.onSolid} centered>
        {t('photos.damaged.title')}
      </Txt>
      <Txt variant="detail" color={palette.line} centered>
        {t('photos.damaged.hint')}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  damaged: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.xl * 2 },
});
