import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AnalysisPending } from '@/components/tool/AnalysisStatus';
import { NudgeButtons } from '@/components/tool/NudgeButtons';
import { ToolHeader } from '@/components/tool/ToolHeader';
import { ToolPanes } from '@/components/tool/ToolPanes';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { toHexColor } from '@/domain/color';
import type { Point } from '@/domain/geometry';
import { getImageSource } from '@/domain/media';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormatters } from '@/hooks/useFormatters';
import { usePaletteSaving } from '@/hooks/usePaletteSaving';
import { usePreviewImage } from '@/hooks/useSkiaResources';
import { useImageInput } from '@/hooks/useToolInputs';
import { useServices } from '@/providers/ServicesProvider';
import { colors } from '@/theme/tokens';

import { COLOR_NOTATIONS, formatColor } from './colorNotations';
import { PickerCanvas } from './PickerCanvas';
import { samplePixel, snapToPixel, type PixelSample } from './samplePixel';

/** Shows every pixel of a 12 MP photo under the moving loupe. */
const PHOTO_SIDE_PX = 4096;

function NotationRows({ sample }: { sample: PixelSample }): ReactElement {
  const { t } = useTranslation('smart');
  const { copyText } = useFeedback();
  const isVisible = sample.opacity > 0;
  return (
    <Card>
      {COLOR_NOTATIONS.map((notation) => {
        const value = isVisible ? formatColor(sample.color, notation) : '—';
        return (
          <Touchable
            key={notation}
            aria-label={t('palette.copyValue', { value })}
            testID={`copy-${notation.toLowerCase()}`}
            disabled={!isVisible}
            onPress={() => copyText(value)}
            className="min-h-12 flex-row items-center gap-3"
          >
            <AppText variant="overline" color={colors.muted} className="min-w-9">
              {notation}
            </AppText>
            <AppText variant="strong" isTabular className="flex-1">
              {value}
            </AppText>
            <Icon name="copy-outline" size={18} color={colors.secondary} />
          </Touchable>
        );
      })}
    </Card>
  );
}

export function ColorPickerEditor(): ReactElement {
  const { t } = useTranslation('smart');
  const { formatPercent } = useFormatters();
  const services = useServices();
  const input = useImageInput();
  const saveColors = usePaletteSaving();
  const [centerPixel] = useState(() => snapToPixel({ x: input.width / 2, y: input.height / 2 }, input));
  const [pixel, setPixel] = useState(centerPixel);
  const preview = usePreviewImage(getImageSource(input), PHOTO_SIDE_PX);
  const { value: sample, error } = useAsyncResult(
    useCallback(
      (signal: AbortSignal) => samplePixel(services, input, pixel, signal),
      [services, input, pixel],
    ),
  );

  function pickPixel(point: Point): void {
    services.device.system.playHaptic('selection');
    setPixel(snapToPixel(point, input));
  }

  if (!sample || !preview.value)
    return <AnalysisPending title={t('palette.reading')} error={error ?? preview.error} />;

  const hex = toHexColor(sample.color);
  const summary = (
    <View className="flex-row items-center gap-1.5">
      <View className="mr-1 min-h-11 flex-1 justify-center overflow-hidden rounded-2xl border border-track px-2">
        <View className="absolute inset-0" style={{ backgroundColor: hex, opacity: sample.opacity }} />
        {sample.opacity < 1 && (
          <AppText
            variant="tab"
            testID="pixel-opacity"
            className="self-center rounded-lg bg-scrim px-1.5 py-0.5 text-center"
          >
            {t('picker.opacity', { percent: formatPercent(sample.opacity) })}
          </AppText>
        )}
      </View>
      <NudgeButtons onNudge={({ x, y }) => pickPixel({ x: pixel.x + x, y: pixel.y + y })} />
    </View>
  );

  return (
    <>
      <ToolHeader continuedFiles={[input]} />
      <ToolPanes
        preview={
          <PickerCanvas
            photo={preview.value.image}
            size={input}
            pixel={pixel}
            patch={sample.patch}
            showsHint={pixel === centerPixel}
            onDrag={setPixel}
            onPick={pickPixel}
          />
        }
        summary={summary}
        footer={
          <Button
            icon="color-palette-outline"
            label={t('palette.save')}
            testID="save-to-palette"
            disabled={sample.opacity === 0}
            onPress={() => void saveColors([hex])}
          />
        }
      >
        <NotationRows sample={sample} />
      </ToolPanes>
    </>
  );
}
