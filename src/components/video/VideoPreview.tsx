import { useEvent, useEventListener } from 'expo';
import { useIsFocused } from 'expo-router';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Note } from '@/components/ui/Notice';
import { Thumbnail } from '@/components/ui/Thumbnail';
import type { TimeRange } from '@/domain/video/planTrim';

const TIME_UPDATE_INTERVAL_SECONDS = 0.05;
/** A seek may land slightly before its target. */
const SEEK_TOLERANCE_MS = 100;

interface VideoPreviewProps {
  uri: string;
  /** Shown until the video plays or seeks. */
  posterUri: string;
  /** Playback repeats this range. Without it the video plays once. */
  loopRange?: TimeRange;
  /** Each new value moves the video to that time. */
  seekTimeMs?: number;
  isMuted?: boolean;
  /** Starts playing at mount. */
  autoplays?: boolean;
}

function seekPlayer(player: VideoPlayer, timeMs: number): void {
  player.currentTime = timeMs / 1000;
}

function configurePlayer(player: VideoPlayer, isMuted: boolean, isLooping: boolean): void {
  player.muted = isMuted;
  player.timeUpdateEventInterval = isLooping ? TIME_UPDATE_INTERVAL_SECONDS : 0;
}

export function VideoPoster({ uri }: { uri: string }): ReactElement {
  return <Thumbnail source={{ uri }} contentFit="contain" style={StyleSheet.absoluteFill} />;
}

/** Fills its parent with a video that a tap plays and pauses. Give it a new `key` along with a new `uri`. */
export function VideoPreview({
  uri,
  posterUri,
  loopRange,
  seekTimeMs,
  isMuted = false,
  autoplays = false,
}: VideoPreviewProps): ReactElement {
  const { t } = useTranslation(['video', 'common']);
  const isFocused = useIsFocused();
  const player = useVideoPlayer(uri);
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: false });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const [hasPlayed, setHasPlayed] = useState(false);
  if (isPlaying && !hasPlayed) setHasPlayed(true);
  const isLooping = loopRange !== undefined;
  const hasFailed = status === 'error';

  useEffect(() => configurePlayer(player, isMuted, isLooping), [player, isMuted, isLooping]);

  useEffect(() => {
    if (seekTimeMs !== undefined) seekPlayer(player, seekTimeMs);
  }, [player, seekTimeMs]);

  useEffect(() => {
    if (!isFocused) player.pause();
    else if (autoplays) player.play();
  }, [player, isFocused, autoplays]);

  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (!loopRange || !player.playing) return;
    const timeMs = currentTime * 1000;
    if (timeMs >= loopRange.endMs || timeMs < loopRange.startMs - SEEK_TOLERANCE_MS) {
      seekPlayer(player, loopRange.startMs);
    }
  });

  useEventListener(player, 'playToEnd', () => {
    seekPlayer(player, loopRange?.startMs ?? 0);
    if (loopRange) player.play();
    else player.pause();
  });

  return (
    <View testID="video-preview" className="flex-1">
      {/* A SurfaceView would ignore the rounded corners of its parent on Android. */}
      <VideoView
        player={player}
        surfaceType="textureView"
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        playsInline
        style={{ position: 'absolute', width: '100%', height: '100%' }}
      />
      {(hasFailed || (!hasPlayed && !seekTimeMs)) && <VideoPoster uri={posterUri} />}
      {hasFailed ? (
        <View className="absolute inset-x-0 bottom-0 items-center bg-scrim p-2">
          <Note message={t('common:preview.unavailable')} />
        </View>
      ) : (
        <Pressable
          role="button"
          aria-label={t(isPlaying ? 'pause' : 'play')}
          testID="toggle-playback"
          onPress={() => (isPlaying ? player.pause() : player.play())}
          className="absolute inset-0 justify-end p-3"
        >
          <View className="h-11 w-11 items-center justify-center rounded-full bg-scrim">
            <Icon name={isPlaying ? 'pause' : 'play'} />
          </View>
        </Pressable>
      )}
    </View>
  );
}
