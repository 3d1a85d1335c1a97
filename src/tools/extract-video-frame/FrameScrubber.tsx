import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { Filmstrip } from '@/components/video/Filmstrip';
import { Stepper } from '@/components/video/Stepper';
import type { VideoInput } from '@/domain/media';
import { useFormatters } from '@/hooks/useFormatters';
import { useAccent } from '@/hooks/useSetting';

import { getFrameCount, getFrameIndex, getFrameTimeMs } from './extractVideoFrame';

const ACCESSIBILITY_STEP_MS = 1_000;
/** A vertical drag scrolls the controls instead. */
const ACTIVATION_DISTANCE = 2;

interface FrameScrubberProps {
  input: VideoInput;
  frameIndex: number;
  onChange(frameIndex: number): void;
}

/** Selects a frame roughly on a filmstrip, and exactly with a stepper. */
export function FrameScrubber({ input, frameIndex, onChange }: FrameScrubberProps): ReactElement {
  const { t } = useTranslation('video');
  const { formatDuration } = useFormatters();
  const accent = useAccent();
  const [stripWidth, setStripWidth] = useState(1);
  const frameCount = getFrameCount(input);
  const timeMs = getFrameTimeMs(input, frameIndex);
  const timeText = formatDuration(timeMs - getFrameTimeMs(input, 0), 2);
  const msPerPoint = input.durationMs / stripWidth;
  const selectTime = (selectedTimeMs: number): void => onChange(getFrameIndex(input, selectedTimeMs));

  // The preview follows the finger, so React receives every step.
  const drag = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ x }) => scheduleOnRN(selectTime, x * msPerPoint));
  const tap = Gesture.Tap().onEnd(({ x }) => scheduleOnRN(selectTime, x * msPerPoint));

  return (
    <View className="gap-3 rounded-2xl bg-surface p-3">
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <View
          accessible
          role="slider"
          aria-label={t('frame.position')}
          aria-valuetext={timeText}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            selectTime(timeMs + (nativeEvent.actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP_MS)
          }
          testID="frame-strip"
          collapsable={false}
          className="h-14"
          onLayout={({ nativeEvent }) => setStripWidth(nativeEvent.layout.width || 1)}
        >
          <Filmstrip input={input} />
          <View
            className="absolute -inset-y-1 -ml-[5px] w-2.5 rounded-full border-2 border-surface"
            style={{ left: `${(100 * timeMs) / input.durationMs}%`, backgroundColor: accent }}
          />
        </View>
      </GestureDetector>
      <Stepper
        label={t('frame.number', { position: frameIndex + 1, total: frameCount })}
        valueText={timeText}
        previousLabel={t('frame.previous')}
        nextLabel={t('frame.next')}
        onPrevious={frameIndex > 0 ? () => onChange(frameIndex - 1) : null}
        onNext={frameIndex < frameCount - 1 ? () => onChange(frameIndex + 1) : null}
        testID="frame"
      />
    </View>
  );
}
