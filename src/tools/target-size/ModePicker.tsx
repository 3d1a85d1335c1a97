import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Note } from '@/components/ui/Notice';
import { TileGroup, type TileChoice } from '@/components/ui/TileGroup';
import { MIN_RECOMMENDED_QUALITY } from '@/domain/targetSize/candidates';
import type { TargetSizeMode } from '@/domain/targetSize/searchTargetSize';
import { useFormatters } from '@/hooks/useFormatters';
import { colors } from '@/theme/tokens';

import { CROP_HEIGHT, DetailCrop } from './DetailCrop';
import type { ModeResults } from './fitToTarget';

const MODE_ICONS = { resolution: 'expand-outline', quality: 'sparkles-outline' } as const;

interface ModePickerProps {
  value: TargetSizeMode;
  onChange(mode: TargetSizeMode): void;
  /** While it is null, the tiles describe the modes instead of showing their results. */
  results: ModeResults | null;
}

/** Both modes side by side. */
export function ModePicker({ value, onChange, results }: ModePickerProps): ReactElement {
  const { t } = useTranslation('compress');
  const { formatDimensions } = useFormatters();
  const isSameResult = results !== null && results.resolution.uri === results.quality.uri;
  const isBanded = results !== null && results.resolution.quality < MIN_RECOMMENDED_QUALITY;

  function createOption(mode: TargetSizeMode): TileChoice<TargetSizeMode> {
    const result = results?.[mode];
    return {
      value: mode,
      label: t(`target.modes.${mode}.name`),
      caption: result
        ? `${formatDimensions(result.size)} · ${t('target.quality', { quality: result.quality })}`
        : t(`target.modes.${mode}.hint`),
      testID: `target-mode-${mode}`,
      renderVisual: (color) => (
        <View
          className="items-center justify-center self-stretch overflow-hidden rounded-[10px] bg-highlight"
          style={{ height: CROP_HEIGHT }}
        >
          {result ? <DetailCrop result={result} /> : <Icon name={MODE_ICONS[mode]} size={24} color={color} />}
          {mode === 'quality' && isBanded && (
            <View
              testID="recommended-mode"
              className="absolute left-1 top-1 rounded-md bg-success px-1.5 py-0.5"
            >
              <AppText variant="tab" color={colors.inverse} maxFontSizeMultiplier={1.3}>
                {t('target.recommended')}
              </AppText>
            </View>
          )}
        </View>
      ),
    };
  }

  return (
    <>
      <TileGroup
        label={t('target.mode')}
        options={[createOption('resolution'), createOption('quality')]}
        value={value}
        onChange={onChange}
        columnCount={2}
      />
      {isSameResult && <Note testID="same-result" message={t('target.sameResult')} />}
    </>
  );
}
