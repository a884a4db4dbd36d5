import { Image, type ImageProps } from 'expo-image';
import { useStored } from '@/hooks/useStored';

interface StoredImageProps extends Pick<ImageProps, 'style'> {
  /** In the documents folder. */
  path: string;
  label: string;
}

/** A small stored picture, shown whole: the seal, the logo or a signature. */
export function StoredImage({ path, label, style }: StoredImageProps) {
  const { data: uri } = useStored(['storedImage', path], [], ({ files }) => files.documents.uri(path), {
    keepPrevious: true,
  });
  return <Image source={uri} contentFit="contain" accessibilityLabel={label} style={style} />;
}
