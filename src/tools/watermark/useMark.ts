import { useMemo } from 'react';

import { getImageSource, type ImageInput } from '@/domain/media';
import { useDrawingFonts, usePreviewImage } from '@/hooks/useSkiaResources';

import type { Mark } from './watermarkScene';

/** One copy of the logo serves the preview and the export. This is the largest texture that every GPU accepts. */
const LOGO_SIDE_PX = 4096;

interface MarkChoice {
  kind: Mark['kind'];
  text: string;
  color: string;
  logo: ImageInput | null;
}

/** Returns null while the font or the logo is loading, and when no logo is chosen. */
export function useMark({ kind, text, color, logo }: MarkChoice): Mark | null {
  const fonts = useDrawingFonts();
  const { value, isLoading } = usePreviewImage(logo && getImageSource(logo), LOGO_SIDE_PX);
  const image = isLoading ? undefined : value?.image;
  return useMemo(() => {
    if (kind === 'text') return fonts && { kind, text, color, fonts };
    return image ? { kind, image } : null;
  }, [kind, text, color, fonts, image]);
}
