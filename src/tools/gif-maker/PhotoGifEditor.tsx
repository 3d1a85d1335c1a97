import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReorderStrip } from '@/components/tool/ReorderStrip';
import { Card, ToggleRow } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { SliderField } from '@/components/ui/SliderField';
import { MAX_GIF_PHOTO_DURATION_MS, MIN_GIF_FRAME_RATE } from '@/domain/gif/timing';
import type { ImageInput } from '@/domain/media';
import { useJob } from '@/hooks/useJob';
import { useImageInput, useImageInputs } from '@/hooks/useToolInputs';

import { DEFAULT_FRAME_RATE, FrameRateField, LoopField, WidthField } from './GifFields';
import { GifMakerLayout } from './GifMakerLayout';
import { DEFAULT_GIF_WIDTH, getGifSize } from './gifSize';
import { createPhotoGifTask, type PhotoList } from './gifTasks';
import { PhotoSeriesPreview } from './PhotoSeriesPreview';

/** A slideshow is timed in seconds a photo, and an animation in frames a second. */
const TIMING_MODES = ['slideshow', 'animation'] as const;
const DEFAULT_PHOTO_SECONDS = 1;

export function PhotoGifEditor(): ReactElement {
  const { t } = useTranslation('gif');
  const [photos, setPhotos] = useState<PhotoList>([useImageInput(), ...useImageInputs().slice(1)]);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [timingMode, setTimingMode] = useState<(typeof TIMING_MODES)[number]>('slideshow');
  const [photoSeconds, setPhotoSeconds] = useState(DEFAULT_PHOTO_SECONDS);
  const [frameRate, setFrameRate] = useState(DEFAULT_FRAME_RATE);
  const [width, setWidth] = useState(DEFAULT_GIF_WIDTH);
  const [isLooping, setIsLooping] = useState(true);
  const [cropsPhotos, setCropsPhotos] = useState(true);
  const [firstPhoto] = photos;
  const size = useMemo(() => getGifSize(firstPhoto, width), [firstPhoto, width]);
  const photoDurationMs = timingMode === 'slideshow' ? photoSeconds * 1000 : 1000 / frameRate;
  const job = useJob(
    useMemo(
      () => createPhotoGifTask(photos, { size, isLooping, photoDurationMs, cropsPhotos }),
      [photos, size, isLooping, photoDurationMs, cropsPhotos],
    ),
  );

  function replacePhotos([first, ...others]: ImageInput[]): void {
    if (first) setPhotos([first, ...others]);
  }

  const playbackPanel = (
    <>
      <ChipGroup
        label={t('maker.speed')}
        options={TIMING_MODES.map((value) => ({
          value,
          label: t(`maker.${value}`),
          testID: `timing-${value}`,
        }))}
        value={timingMode}
        onChange={setTimingMode}
      />
      <Card>
        {timingMode === 'slideshow' ? (
          <SliderField
            label={t('maker.photoSeconds')}
            testID="photo-seconds-input"
            minimum={1 / MIN_GIF_FRAME_RATE}
            maximum={MAX_GIF_PHOTO_DURATION_MS / 1000}
            step={0.1}
            value={photoSeconds}
            onChange={setPhotoSeconds}
          />
        ) : (
          <FrameRateField value={frameRate} onChange={setFrameRate} />
        )}
        <LoopField value={isLooping} onChange={setIsLooping} />
      </Card>
    </>
  );

  return (
    <GifMakerLayout
      job={job}
      plan={{ sourceKind: 'photos', size, frameCount: photos.length }}
      posterUri={firstPhoto.thumbnailUri}
      draftPreview={
        <PhotoSeriesPreview
          photos={photos}
          size={size}
          photoDurationMs={photoDurationMs}
          cropsPhotos={cropsPhotos}
          selectedIndex={selectedIndex}
        />
      }
      panels={{
        source: (
          <ReorderStrip
            images={photos}
            onChange={replacePhotos}
            selectedIndex={selectedIndex}
            onSelect={setSelectedIndex}
            minCount={1}
          />
        ),
        playback: playbackPanel,
        size: (
          <Card>
            <WidthField sourceSize={firstPhoto} value={size.width} onChange={setWidth} />
            <ToggleRow
              label={t('maker.crop')}
              caption={t('maker.cropCaption')}
              testID="crop-photos"
              value={cropsPhotos}
              onChange={setCropsPhotos}
            />
          </Card>
        ),
      }}
    />
  );
}
