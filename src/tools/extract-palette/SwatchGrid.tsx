import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useFeedback } from '@/hooks/useFeedback';

import { getContrastingColor, splitIntoRows, type LabelledColor } from './swatchCardScene';

/** One row and two rows are equally high, so that the slider beneath them stays under the finger. */
export function SwatchGrid({ palette }: { palette: LabelledColor[] }): ReactElement {
  const { t } = useTranslation('smart');
  const { copyText } = useFeedback();
  return (
    <View className="min-h-[92px] overflow-hidden rounded-2xl border border-divider">
      {splitIntoRows(palette).map((row, rowIndex) => (
        <View key={rowIndex} className="grow flex-row">
          {row.map(({ hex, shareLabel }) => (
            <Touchable
              key={hex}
              aria-label={`${t('palette.copyValue', { value: hex })}, ${shareLabel}`}
              testID={`swatch-${hex}`}
              onPress={() => copyText(hex)}
              className="min-h-11 flex-1 items-center justify-center py-1"
              style={{ backgroundColor: hex }}
            >
              <AppText
                variant="strong"
                color={getContrastingColor(hex)}
                isTabular
                maxFontSizeMultiplier={1.2}
              >
                {shareLabel}
              </AppText>
              <AppText variant="tab" color={getContrastingColor(hex)} numberOfLines={1} adjustsFontSizeToFit>
                {hex}
              </AppText>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}
