import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NudgeButtons } from '@/components/tool/NudgeButtons';
import { IconButton } from '@/components/ui/Button';
import { Chip, ScrollRow } from '@/components/ui/ChipGroup';
import type { Rect, Size } from '@/domain/geometry';

import { createDefaultRegion, growRegion, nudgeRegion } from './regions';

interface RegionControlsProps {
  size: Size;
  regions: Rect[];
  selectedIndex: number;
  onSelect(index: number): void;
  onChange(index: number, region: Rect): void;
  onDelete(): void;
}

/** Everything that the canvas does with a finger, as buttons. */
export function RegionControls({
  size,
  regions,
  selectedIndex,
  onSelect,
  onChange,
  onDelete,
}: RegionControlsProps): ReactElement {
  const { t } = useTranslation(['smart', 'common']);
  const selected = regions[selectedIndex];

  function updateSelected(getNextRegion: (region: Rect) => Rect): void {
    if (selected) onChange(selectedIndex, getNextRegion(selected));
  }

  return (
    <>
      <ScrollRow label={t('redact.regions')}>
        <Chip
          icon="add"
          label={t('redact.add')}
          testID="add-region"
          onPress={() => onChange(regions.length, createDefaultRegion(size, regions.length))}
        />
        {selected && (
          <Chip
            icon="trash-outline"
            label={t('common:actions.delete')}
            testID="delete-region"
            onPress={onDelete}
          />
        )}
        {regions.map((_region, index) => (
          <Chip
            key={index}
            label={t('redact.region', { position: index + 1 })}
            testID={`region-${index}`}
            isSelected={index === selectedIndex}
            onPress={() => onSelect(index)}
          />
        ))}
      </ScrollRow>
      <View className="flex-row justify-between">
        <NudgeButtons
          disabled={!selected}
          onNudge={(direction) => updateSelected((region) => nudgeRegion(region, direction, size))}
        />
        <IconButton
          icon="contract-outline"
          label={t('redact.shrink')}
          testID="shrink-region"
          disabled={!selected}
          onPress={() => updateSelected((region) => growRegion(region, -1, size))}
        />
        <IconButton
          icon="expand-outline"
          label={t('redact.grow')}
          testID="grow-region"
          disabled={!selected}
          onPress={() => updateSelected((region) => growRegion(region, 1, size))}
        />
      </View>
    </>
  );
}
