import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

/** Shows a small file or bundled image. It never uses the disk cache, which would keep a copy of the photo. */
export function Thumbnail(imageProps: Omit<ImageProps, 'cachePolicy'>): ReactElement {
  return <Image contentFit="cover" accessible={false} {...imageProps} cachePolicy="memory" />;
}
