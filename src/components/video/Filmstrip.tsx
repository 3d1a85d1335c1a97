import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';

import { Thumbnail } from '@/components/ui/Thumbnail';
import type { VideoInput } from '@/domain/media';
import { useDevice } from '@/providers/ServicesProvider';

import { useThumbnails, type ThumbnailSink } from './useThumbnails';

const THUMBNAIL_COUNT = 8;
const THUMBNAIL_SIDE_PX = 256;
const THUMBNAIL_INDICES = Array.from({ length: THUMBNAIL_COUNT }, (_, index) => index);

/** Fills its parent with evenly spaced frames. The poster stands in for those that are not yet written. */
export function Filmstrip({ input }: { input: VideoInput }): ReactElement {
  const { videoFrames } = useDevice();
  const uris = useThumbnails(
    useCallback(
      async ({ signal, addThumbnail }: ThumbnailSink) => {
        for (const index of THUMBNAIL_INDICES) {
          if (signal.aborted) return;
          const timeMs = ((index + 0.5) * input.durationMs) / THUMBNAIL_COUNT;
          await addThumbnail((uri) => videoFrames.writeThumbnail(input.uri, timeMs, THUMBNAIL_SIDE_PX, uri));
        }
      },
      [videoFrames, input],
    ),
  );

  return (
    <View pointerEvents="none" className="absolute inset-0 flex-row overflow-hidden rounded-md bg-highlight">
      {THUMBNAIL_INDICES.map((index) => (
        <Thumbnail key={index} source={{ uri: uris[index] ?? input.thumbnailUri }} style={{ flex: 1 }} />
      ))}
    </View>
  );
}
