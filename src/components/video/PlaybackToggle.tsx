import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';

interface PlaybackToggleProps {
  isPlaying: boolean;
  onPress(): void;
}

/** Makes the whole of its parent a play and pause button, with the symbol in a corner. */
export function PlaybackToggle({ isPlaying, onPress }: PlaybackToggleProps): ReactElement {
  const { t } = useTranslation('video');
  return (
    <Pressable
      role="button"
      aria-label={t(isPlaying ? 'pause' : 'play')}
      testID="toggle-playback"
      onPress={onPress}
      className="absolute inset-0 justify-end p-3"
    >
      <View className="h-11 w-11 items-center justify-center rounded-full bg-scrim">
        <Icon name={isPlaying ? 'pause' : 'play'} />
      </View>
    </Pressable>
  );
}
