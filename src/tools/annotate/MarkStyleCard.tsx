import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ColorField } from '@/components/ui/ColorField';
import { Touchable } from '@/components/ui/Touchable';
import { useAccent } from '@/hooks/useSetting';
import { colors, getTintColor } from '@/theme/tokens';

import { MARK_WIDTHS, type MarkStyle } from './marks';

const DOT_DP = { base: 3, perUnit: 7 };

interface MarkStyleCardProps {
  value: MarkStyle;
  onChange(change: Partial<Omit<MarkStyle, 'kind'>>): void;
}

export function MarkStyleCard({ value, onChange }: MarkStyleCardProps): ReactElement {
  const { t } = useTranslation(['collage', 'common']);
  const accent = useAccent();

  function renderWidth(width: number, index: number): ReactElement {
    const isSelected = width === value.width;
    const side = DOT_DP.base + width * DOT_DP.perUnit;
    return (
      <Touchable
        key={width}
        role="radio"
        aria-checked={isSelected}
        aria-label={t('draw.widthStep', { step: index + 1 })}
        testID={`mark-width-${index}`}
        onPress={() => onChange({ width })}
        className="h-11 w-11 items-center justify-center rounded-full"
        style={isSelected && { backgroundColor: getTintColor(accent) }}
      >
        <View
          className="rounded-full"
          style={{ width: side, height: side, backgroundColor: isSelected ? accent : colors.secondary }}
        />
      </Touchable>
    );
  }

  return (
    <Card>
      <View role="radiogroup" aria-label={t('draw.width')} className="flex-row justify-between py-1">
        {MARK_WIDTHS.map(renderWidth)}
      </View>
      <ColorField
        hidesLabel
        label={t('common:fields.color')}
        testID="mark-color"
        value={value.color}
        onChange={(color) => onChange({ color })}
      />
    </Card>
  );
}
