import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Note } from '@/components/ui/Notice';
import { TrimField, type TrimSelection } from '@/components/video/TrimField';
import { ValueRow } from '@/components/video/ValueRow';
import { VideoPreview } from '@/components/video/VideoPreview';
import { MAX_GIF_CLIP_DURATION_MS, MAX_GIF_FRAME_COUNT, planClipFrames } from '@/domain/gif/timing';
import { useJob } from '@/hooks/useJob';
import { useVideoInput } from '@/hooks/useToolInputs';

import { DEFAULT_FRAME_RATE, FrameRateField, LoopField, WidthField } from './GifFields';
import { GifMakerLayout } from './GifMakerLayout';
import { DEFAULT_GIF_WIDTH, getGifSize } from './gifSize';
import { createClipGifTask } from './gifTasks';

const DEFAULT_LENGTH_MS = 5_000;

export function ClipGifEditor(): ReactElement {
  const { t } = useTranslation(['gif', 'common']);
  const input = useVideoInput();
  const [selection, setSelection] = useState<TrimSelection>({
    startMs: 0,
    endMs: Math.min(input.durationMs, DEFAULT_LENGTH_MS),
  });
  const [frameRate, setFrameRate] = useState(DEFAULT_FRAME_RATE);
  const [width, setWidth] = useState(DEFAULT_GIF_WIDTH);
  const [isLooping, setIsLooping] = useState(true);
  const size = useMemo(() => getGifSize(input, width), [input, width]);
  const framePlan = useMemo(() => planClipFrames({ ...selection, frameRate }), [selection, frameRate]);
  const job = useJob(
    useMemo(
      () => createClipGifTask(input, framePlan, { size, isLooping }),
      [input, framePlan, size, isLooping],
    ),
  );
  const isAtMaxLength = selection.endMs - selection.startMs >= MAX_GIF_CLIP_DURATION_MS;

  return (
    <GifMakerLayout
      job={job}
      plan={{ sourceKind: 'clip', size, frameCount: framePlan.timesMs.length }}
      posterUri={input.thumbnailUri}
      draftPreview={
        <VideoPreview
          uri={input.uri}
          posterUri={input.thumbnailUri}
          loopRange={selection}
          seekTimeMs={selection.seekTimeMs}
          isMuted
          autoplays
        />
      }
      panels={{
        source: (
          <TrimField
            input={input}
            value={selection}
            onChange={setSelection}
            maxLengthMs={MAX_GIF_CLIP_DURATION_MS}
          />
        ),
        playback: (
          <Card>
            <FrameRateField value={frameRate} onChange={setFrameRate} />
            <LoopField value={isLooping} onChange={setIsLooping} />
          </Card>
        ),
        size: (
          <Card>
            <WidthField sourceSize={input} value={size.width} onChange={setWidth} />
            <ValueRow
              label={t('maker.height')}
              testID="gif-height"
              value={`${size.height} ${t('common:units.px')}`}
            />
          </Card>
        ),
      }}
    >
      {isAtMaxLength && (
        <Note
          testID="max-length-note"
          message={t('maker.maxLength', { seconds: MAX_GIF_CLIP_DURATION_MS / 1000 })}
        />
      )}
      {framePlan.frameRate < frameRate && (
        <Note
          tone="warning"
          testID="frame-rate-note"
          message={t('maker.frameRateLimited', {
            frameRate: framePlan.frameRate,
            limit: MAX_GIF_FRAME_COUNT,
          })}
        />
      )}
    </GifMakerLayout>
  );
}
