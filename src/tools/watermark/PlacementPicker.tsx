import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useAccent } from '@/hooks/useSetting';
import { colors, getChoiceFill, getTintColor } from '@/theme/tokens';

import { ANCHORS, type Placement } from './watermarkScene';

const ANCHOR_NAMES = Object.keys(ANCHORS) as (keyof typeof ANCHORS)[];

interface PlacementPickerProps {
  value: Placement;
  onChange(placement: Placement): void;
}

/** A 3 × 3 map of the photo, and the tiled pattern beside it. */
export function PlacementPicker({ value, onChange }: PlacementPickerProps): ReactElement {
  const { t } = useTranslation('create');
  const accent = useAccent();
  const isTiled = value === 'tiled';
  const tiledColor = isTiled ? accent : colors.secondary;
  return (
    <View role="radiogroup" aria-label={t('position')} className="flex-row gap-2">
      <View className="flex-[3] flex-row flex-wrap rounded-2xl bg-surface p-1">
        {ANCHOR_NAMES.map((name) => (
          <Touchable
            key={name}
            role="radio"
            aria-checked={name === value}
            aria-label={t(`watermark.placements.${name}`)}
            testID={`placement-${name}`}
            onPress={() => onChange(name)}
            className="h-11 w-[33.3%] items-center justify-center rounded-xl"
            style={name === value && { backgroundColor: getTintColor(accent) }}
          >
            <View
              className={`h-2 rounded-full ${name === value ? 'w-7' : 'w-2'}`}
              style={{ backgroundColor: name === value ? accent : colors.muted }}
            />
          </Touchable>
        ))}
      </View>
      <Touchable
        role="radio"
        aria-checked={isTiled}
        testID="placement-tiled"
        onPress={() => onChange('tiled')}
        className="flex-[2] items-center justify-center gap-5 rounded-2xl border-[1.5px] p-2"
        style={getChoiceFill(accent, isTiled)}
      >
        <View className="w-[76px] flex-row flex-wrap gap-x-2 gap-y-4 pt-3">
          {ANCHOR_NAMES.map((name) => (
            <View
              key={name}
              className="h-1.5 w-5 rounded-full"
              style={{ backgroundColor: tiledColor, transform: [{ rotate: '-30deg' }] }}
            />
          ))}
        </View>
        <AppText variant="chip" color={tiledColor} className="text-center">
          {t('watermark.placements.tiled')}
        </AppText>
      </Touchable>
    </View>
  );
}
