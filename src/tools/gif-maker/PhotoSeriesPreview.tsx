import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Thumbnail } from '@/components/ui/Thumbnail';
import { PlaybackToggle } from '@/components/video/PlaybackToggle';
import { getContainRect, toRect, type Size } from '@/domain/geometry';
import type { ImageInput } from '@/domain/media';
import { contentColors } from '@/theme/tokens';

interface PhotoSeriesPreviewProps {
  photos: ImageInput[];
  size: Size;
  photoDurationMs: number;
  cropsPhotos: boolean;
  /** The photo to show while paused. */
  selectedIndex: number;
}

/** Loops the photos' thumbnails with the timing and the framing that the GIF will have. */
export function PhotoSeriesPreview({
  photos,
  size,
  photoDurationMs,
  cropsPhotos,
  selectedIndex,
}: PhotoSeriesPreviewProps): ReactElement {
  const prefersReducedMotion = useReducedMotion();
  const [isPlaying, setIsPlaying] = useState(!prefersReducedMotion);
  const [tickCount, setTickCount] = useState(0);
  const [bounds, setBounds] = useState<Size>({ width: 0, height: 0 });
  const shownIndex = isPlaying ? tickCount % photos.length : selectedIndex;
  const { width, height } = getContainRect(size, toRect(bounds));

  useEffect(() => {
    if (!isPlaying) return undefined;
    const timer = setInterval(() => setTickCount((count) => count + 1), photoDurationMs);
    return () => clearInterval(timer);
  }, [isPlaying, photoDurationMs]);

  return (
    <View
      testID="photo-series-preview"
      className="flex-1 items-center justify-center"
      onLayout={({ nativeEvent }) => setBounds(nativeEvent.layout)}
    >
      <View className="absolute" style={{ width, height, backgroundColor: contentColors.white }}>
        {/* Every thumbnail stays mounted, so that none loads when its turn comes. */}
        {photos.map((photo, index) => (
          <Thumbnail
            key={photo.id}
            source={{ uri: photo.thumbnailUri }}
            contentFit={cropsPhotos ? 'cover' : 'contain'}
            style={[StyleSheet.absoluteFill, { opacity: index === shownIndex ? 1 : 0 }]}
          />
        ))}
      </View>
      {photos.length > 1 && <PlaybackToggle isPlaying={isPlaying} onPress={() => setIsPlaying(!isPlaying)} />}
    </View>
  );
}
