import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TileGroup } from '@/components/ui/TileGroup';

import type { GridOptions } from './gridLayout';

type GridCounts = Pick<GridOptions, 'columnCount' | 'rowCount'>;

const PRESETS: GridCounts[] = [
  { columnCount: 2, rowCount: 2 },
  { columnCount: 3, rowCount: 2 },
  { columnCount: 3, rowCount: 3 },
  { columnCount: 3, rowCount: 4 },
  { columnCount: 4, rowCount: 4 },
];

function renderGridShape({ columnCount, rowCount }: GridCounts, color: string): ReactElement {
  return (
    <View className="h-[26px] w-[26px] gap-0.5">
      {Array.from({ length: rowCount }, (_row, rowIndex) => (
        <View key={rowIndex} className="flex-1 flex-row gap-0.5">
          {Array.from({ length: columnCount }, (_column, columnIndex) => (
            <View key={columnIndex} className="flex-1 rounded-[1.5px]" style={{ backgroundColor: color }} />
          ))}
        </View>
      ))}
    </View>
  );
}

interface GridPresetsProps {
  value: GridCounts;
  onChange(counts: GridCounts): void;
}

export function GridPresets({ value, onChange }: GridPresetsProps): ReactElement {
  const { t } = useTranslation('create');
  const selectedPreset = PRESETS.find(
    ({ columnCount, rowCount }) => columnCount === value.columnCount && rowCount === value.rowCount,
  );
  return (
    <TileGroup
      label={t('split.grid')}
      options={PRESETS.map((preset) => ({
        value: preset,
        label: `${preset.columnCount} × ${preset.rowCount}`,
        testID: `grid-${preset.columnCount}-${preset.rowCount}`,
        renderVisual: (color: string) => renderGridShape(preset, color),
      }))}
      value={selectedPreset ?? null}
      onChange={onChange}
    />
  );
}
