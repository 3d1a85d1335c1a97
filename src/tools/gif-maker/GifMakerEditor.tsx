import type { ReactElement } from 'react';

import { useToolSession } from '@/providers/ToolSession';

import { ClipGifEditor } from './ClipGifEditor';
import { PhotoGifEditor } from './PhotoGifEditor';

export function GifMakerEditor(): ReactElement {
  const [input] = useToolSession().jobState.inputs;
  return input?.kind === 'video' ? <ClipGifEditor /> : <PhotoGifEditor />;
}
