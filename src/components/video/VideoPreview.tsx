import { useEvent, useEventListener } from 'expo';
import { useIsFocused } from 'expo-router';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Note } from '@/components/ui/Notice';
import { Thumbnail } from '@/components/ui/Thumbnail';
import type { TimeRange } from '@/domain/video/timeRange';

import { PlaybackToggle } from './PlaybackToggle';

const TIME_UPDATE_INTERVAL_SECONDS = 0.05;
/** A seek may land slightly before its target. */
const SEEK_TOLERANCE_MS = 100;
/** Keeps the frame of a seek on screen while a trim handle is dragged. */
const AUTOPLAY_DELAY_MS = 600;

interface VideoPreviewProps {
  uri: string;
  /** Shown until the video plays or seeks. */
  posterUri: string;
  /** Playback repeats this range. Without it the video plays once. */
  loopRange?: TimeRange;
  /** Each new value pauses the video at that time. */
  seekTimeMs?: number;
  isMuted?: boolean;
  /** Plays shortly after the mount and after each change of `loopRange`. */
  autoplays?: boolean;
  /** Covers the video while it is paused. */
  stillUri?: string;
  /** Called when the user pauses. */
  onPause?(timeMs: number): void;
}

function seekPlayer(player: VideoPlayer, timeMs: number): void {
  player.currentTime = timeMs / 1000;
}

function configurePlayer(player: VideoPlayer, isMuted: boolean, isLooping: boolean): void {
  player.muted = isMuted;
  player.timeUpdateEventInterval = isLooping ? TIME_UPDATE_INTERVAL_SECONDS : 0;
}

/** Fills its parent with the whole of an image. A GIF plays. */
export function FittedImage({ uri }: { uri: string }): ReactElement {
  return (
    <Thumbnail testID="fitted-image" source={{ uri }} contentFit="contain" style={StyleSheet.absoluteFill} />
  );
}

/** Fills its parent with a video that a tap plays and pauses. Give it a new `key` along with a new `uri`. */
export function VideoPreview({
  uri,
  posterUri,
  loopRange,
  seekTimeMs,
  isMuted = false,
  autoplays = false,
  stillUri,
  onPause,
}: VideoPreviewProps): ReactElement {
  const { t } = useTranslation();
  const prefersReducedMotion = useReducedMotion();
  const isFocused = useIsFocused();
  const player = useVideoPlayer(uri);
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: false });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const [hasPlayed, setHasPlayed] = useState(false);
  if (isPlaying && !hasPlayed) setHasPlayed(true);
  const isLooping = loopRange !== undefined;
  const hasFailed = status === 'error';
  // Android also reports the end of playback after a seek to the end of a paused video.
  const isPlayRequestedRef = useRef(false);
  const startMs = loopRange?.startMs ?? 0;
  const endMs = loopRange?.endMs;

  const startPlayback = useCallback(() => {
    const remainingMs = (endMs ?? player.duration * 1000) - player.currentTime * 1000;
    if (player.currentTime > 0 && remainingMs < SEEK_TOLERANCE_MS) seekPlayer(player, startMs);
    isPlayRequestedRef.current = true;
    player.play();
  }, [player, startMs, endMs]);

  useEffect(() => configurePlayer(player, isMuted, isLooping), [player, isMuted, isLooping]);

  useEffect(() => {
    if (seekTimeMs === undefined) return;
    isPlayRequestedRef.current = false;
    player.pause();
    seekPlayer(player, seekTimeMs);
  }, [player, seekTimeMs]);

  useEffect(() => {
    if (!isFocused) player.pause();
    if (!isFocused || !autoplays || prefersReducedMotion) return undefined;
    const timer = setTimeout(startPlayback, AUTOPLAY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [player, isFocused, autoplays, prefersReducedMotion, startPlayback]);

  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (!loopRange || !player.playing) return;
    const timeMs = currentTime * 1000;
    if (timeMs >= loopRange.endMs || timeMs < loopRange.startMs - SEEK_TOLERANCE_MS) {
      seekPlayer(player, loopRange.startMs);
    }
  });

  useEventListener(player, 'playToEnd', () => {
    if (!isPlayRequestedRef.current) return;
    seekPlayer(player, startMs);
    if (loopRange) player.play();
    else player.pause();
  });

  function togglePlayback(): void {
    if (!isPlaying) return startPlayback();
    player.pause();
    onPause?.(player.currentTime * 1000);
  }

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
      {(hasFailed || (!hasPlayed && !seekTimeMs)) && <FittedImage uri={posterUri} />}
      {stillUri && !isPlaying && <FittedImage uri={stillUri} />}
      {hasFailed ? (
        <View className="absolute inset-x-0 bottom-0 items-center bg-scrim p-2">
          <Note message={t('preview.unavailable')} />
        </View>
      ) : (
        <PlaybackToggle isPlaying={isPlaying} onPress={togglePlayback} />
      )}
    </View>
  );
}
