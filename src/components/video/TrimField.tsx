import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { VideoInput } from '@/domain/media';
import {
  findRangePart,
  moveRange,
  TRIM_STEP_MS,
  type RangePart,
  type TimeRange,
} from '@/domain/video/timeRange';
import { useFormatters } from '@/hooks/useFormatters';
import { useAccent } from '@/hooks/useSetting';

import { Filmstrip } from './Filmstrip';
import { Stepper } from './Stepper';

const HANDLE_WIDTH = 16;
/** A handle's touch target extends this far into the range. */
const HANDLE_MARGIN = 28;
/** A vertical drag scrolls the controls instead. */
const ACTIVATION_DISTANCE = 2;

export interface TrimSelection extends TimeRange {
  /** The time of the edge that moved last, for the preview to show. */
  seekTimeMs?: number;
}

function Handle({ edge }: { edge: 'start' | 'end' }): ReactElement {
  return (
    <View
      testID={`trim-${edge}-handle`}
      className={`absolute inset-y-0 items-center justify-center ${edge === 'start' ? 'rounded-l-lg' : 'rounded-r-lg'}`}
      style={{ [edge]: -HANDLE_WIDTH, width: HANDLE_WIDTH, backgroundColor: useAccent() }}
    >
      <View className="h-5 w-[3px] rounded-full bg-background" />
    </View>
  );
}

interface TrimFieldProps {
  input: VideoInput;
  value: TimeRange;
  onChange(selection: TrimSelection): void;
  maxLengthMs?: number;
}

/** Selects a range of a video, by dragging its edges or its middle on a filmstrip, or with steppers. */
export function TrimField({
  input,
  value,
  onChange,
  maxLengthMs = input.durationMs,
}: TrimFieldProps): ReactElement {
  const { t } = useTranslation('video');
  const { formatDuration } = useFormatters();
  const accent = useAccent();
  const [stripWidth, setStripWidth] = useState(1);
  const { durationMs } = input;
  const { startMs, endMs } = value;
  const limits = { durationMs, maxLengthMs };
  const msPerPoint = durationMs / stripWidth;
  const toPercent = (timeMs: number): DimensionValue => `${(100 * timeMs) / durationMs}%`;
  const isChanged = (range: TimeRange): boolean => range.startMs !== startMs || range.endMs !== endMs;

  function selectRange(range: TimeRange, part: RangePart): void {
    if (isChanged(range)) onChange({ ...range, seekTimeMs: part === 'end' ? range.endMs : range.startMs });
  }

  const dragOrigin = useSharedValue({ range: { startMs, endMs }, part: 'start' as RangePart, x: 0 });
  const drag = Gesture.Pan()
    .withTestId('trim-drag')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onBegin(({ x }) => {
      const range = { startMs, endMs };
      const part = findRangePart(range, (x - HANDLE_WIDTH) * msPerPoint, HANDLE_MARGIN * msPerPoint);
      dragOrigin.set({ range, part, x });
    })
    // The preview and the times follow the finger, so React receives every step.
    .onUpdate((event) => {
      const { range, part, x } = dragOrigin.get();
      scheduleOnRN(selectRange, moveRange(range, part, (event.x - x) * msPerPoint, limits), part);
    });

  function renderStepper(edge: 'start' | 'end'): ReactElement {
    const createStep = (offsetMs: number): (() => void) | null => {
      const range = moveRange(value, edge, offsetMs, limits);
      return isChanged(range) ? () => selectRange(range, edge) : null;
    };
    return (
      <Stepper
        label={t(`trim.${edge}.label`)}
        valueText={formatDuration(edge === 'start' ? startMs : endMs, 1)}
        previousLabel={t(`trim.${edge}.earlier`)}
        nextLabel={t(`trim.${edge}.later`)}
        onPrevious={createStep(-TRIM_STEP_MS)}
        onNext={createStep(TRIM_STEP_MS)}
        testID={`trim-${edge}`}
      />
    );
  }

  return (
    <View className="gap-3 rounded-2xl bg-surface p-3">
      <GestureDetector gesture={drag}>
        <View
          aria-hidden
          collapsable={false}
          className="rounded-lg bg-highlight"
          style={{ paddingHorizontal: HANDLE_WIDTH }}
        >
          <View
            testID="trim-strip"
            className="h-14"
            onLayout={({ nativeEvent }) => setStripWidth(nativeEvent.layout.width || 1)}
          >
            <Filmstrip input={input} />
            <View className="absolute inset-y-0 left-0 bg-scrim" style={{ width: toPercent(startMs) }} />
            <View className="absolute inset-y-0 right-0 bg-scrim" style={{ left: toPercent(endMs) }} />
            <View
              className="absolute inset-y-0"
              style={{ left: toPercent(startMs), width: toPercent(endMs - startMs) }}
            >
              <View className="flex-1 border-y-[3px]" style={{ borderColor: accent }} />
              <Handle edge="start" />
              <Handle edge="end" />
            </View>
          </View>
        </View>
      </GestureDetector>
      <View className="flex-row flex-wrap gap-x-4 gap-y-2">
        {renderStepper('start')}
        {renderStepper('end')}
      </View>
    </View>
  );
}
