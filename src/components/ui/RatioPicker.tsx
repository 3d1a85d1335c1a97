import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getContainRect } from '@/domain/geometry';

import type { Choice, ChoiceProps } from './ChipGroup';
import { TileGroup } from './TileGroup';

const SHAPE_BOUNDS = { x: 0, y: 0, width: 30, height: 26 };

export interface RatioChoice<Value> extends Choice<Value> {
  /** Width divided by height. Omit it, and give an `icon`, for a choice such as Free. */
  ratio?: number;
  caption?: string;
}

export const COMMON_RATIOS = [
  [1, 1],
  [4, 5],
  [3, 4],
  [9, 16],
  [4, 3],
  [3, 2],
  [16, 9],
].map(([width = 1, height = 1]) => ({
  value: width / height,
  ratio: width / height,
  label: `${width}:${height}`,
  testID: `ratio-${width}-${height}`,
}));

function renderShape(ratio: number, color: string): ReactElement {
  const { width, height } = getContainRect({ width: ratio, height: 1 }, SHAPE_BOUNDS);
  return (
    <View className="justify-center" style={{ height: SHAPE_BOUNDS.height }}>
      <View className="rounded border-[1.5px]" style={{ width, height, borderColor: color }} />
    </View>
  );
}

export function RatioPicker<Value>({
  options,
  ...choiceProps
}: Omit<ChoiceProps<Value, RatioChoice<Value>>, 'label'>): ReactElement {
  const { t } = useTranslation();
  const tiles = options.map(({ ratio, ...option }) => ({
    ...option,
    renderVisual: ratio ? (color: string) => renderShape(ratio, color) : undefined,
  }));
  return <TileGroup label={t('fields.aspectRatio')} options={tiles} {...choiceProps} />;
}
