import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SceneThumbnail } from '@/components/preview/SceneThumbnail';
import { TileGroup } from '@/components/ui/TileGroup';
import { getImageSource } from '@/domain/media';
import { usePreviewImage } from '@/hooks/useSkiaResources';
import { useImageInput } from '@/hooks/useToolInputs';

import { BACKGROUNDS, createPadScene, DEFAULT_PAD_OPTIONS, type PadOptions } from './padScene';

const THUMBNAIL_SIZE = { width: 72, height: 40 };
const THUMBNAIL_SOURCE_SIDE_PX = 192;
/** The thumbnails show some background around a photo of any shape. */
const THUMBNAIL_OPTIONS = {
  ...DEFAULT_PAD_OPTIONS,
  ratio: THUMBNAIL_SIZE.width / THUMBNAIL_SIZE.height,
  marginPercent: 15,
};

interface BackgroundPickerProps {
  value: PadOptions['background'];
  color: string;
  onChange(background: PadOptions['background']): void;
}

export function BackgroundPicker({ value, color, onChange }: BackgroundPickerProps): ReactElement {
  const { t } = useTranslation('create');
  const input = useImageInput();
  const preview = usePreviewImage(getImageSource(input), THUMBNAIL_SOURCE_SIDE_PX).value;
  const options = useMemo(
    () =>
      BACKGROUNDS.map((background) => {
        const scene =
          preview && createPadScene(preview.image, input, { ...THUMBNAIL_OPTIONS, background, color });
        return {
          value: background,
          label: t(`pad.${background}`),
          testID: `background-${background}`,
          renderVisual: () => <SceneThumbnail scene={scene} {...THUMBNAIL_SIZE} />,
        };
      }),
    [preview, input, color, t],
  );
  return (
    <TileGroup
      label={t('background')}
      columnCount={BACKGROUNDS.length}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
