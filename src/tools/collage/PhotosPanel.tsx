import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ScrollRow } from '@/components/ui/ChipGroup';
import { Icon } from '@/components/ui/Icon';
import { SliderField } from '@/components/ui/SliderField';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { Touchable } from '@/components/ui/Touchable';
import { changeCells, type Collage, type CollageCell } from '@/domain/collage/collage';
import { MAX_CROP_SCALE } from '@/domain/collage/crop';
import { MAX_BATCH_COUNT } from '@/domain/limits';
import { useAccent } from '@/hooks/useSetting';
import type { UndoHistory } from '@/hooks/useUndoHistory';
import { colors, getTintColor } from '@/theme/tokens';

const HINTS = [
  { icon: 'finger-print', key: 'photos.tapHint' },
  { icon: 'move', key: 'photos.panHint' },
  { icon: 'swap-horizontal', key: 'photos.swapHint' },
] as const;

interface PhotosPanelProps {
  history: UndoHistory<Collage>;
  selectedCell: CollageCell | null;
  onPressCell(cellId: string): void;
  onAdd(): void;
}

export function PhotosPanel({ history, selectedCell, onPressCell, onAdd }: PhotosPanelProps): ReactElement {
  const { t } = useTranslation(['collage', 'common']);
  const accent = useAccent();
  const { cells } = history.value;

  function renderCell({ id, photo }: CollageCell, index: number): ReactElement {
    const isSelected = id === selectedCell?.id;
    return (
      <Touchable
        key={id}
        role="radio"
        aria-checked={isSelected}
        aria-label={t('photos.item', { position: index + 1 })}
        testID={`cell-${index}`}
        onPress={() => onPressCell(id)}
        className="-mx-0.5 h-14 w-14 rounded-[14px] border-2 p-0.5"
        style={{ borderColor: isSelected ? accent : colors.background }}
      >
        <View className="flex-1 items-center justify-center overflow-hidden rounded-[10px] bg-highlight">
          {photo ? (
            <Thumbnail source={{ uri: photo.thumbnailUri }} style={StyleSheet.absoluteFill} />
          ) : (
            <Icon name="warning-outline" color={colors.warning} />
          )}
        </View>
      </Touchable>
    );
  }

  function renderZoom({ id, crop }: CollageCell): ReactElement {
    const changeZoom = (percent: number): void =>
      history.update(
        (collage) => changeCells(collage, id, { crop: { ...crop, scale: percent / 100 } }),
        `crop-${id}`,
      );
    return (
      <Card key={id}>
        <SliderField
          label={t('common:preview.zoom')}
          testID="photo-zoom"
          unit="%"
          minimum={100}
          maximum={MAX_CROP_SCALE * 100}
          value={Math.round(crop.scale * 100)}
          onChange={changeZoom}
        />
      </Card>
    );
  }

  return (
    <>
      <ScrollRow label={t('panels.photos')}>
        {cells.length < MAX_BATCH_COUNT && (
          <Touchable
            aria-label={t('common:order.addPhotos')}
            testID="add-photos"
            onPress={onAdd}
            className="my-1 h-12 w-12 items-center justify-center rounded-[10px]"
            style={{ backgroundColor: getTintColor(accent) }}
          >
            <Icon name="add" size={24} color={accent} />
          </Touchable>
        )}
        {cells.map(renderCell)}
      </ScrollRow>
      {selectedCell ? (
        renderZoom(selectedCell)
      ) : (
        <View className="gap-1.5 rounded-2xl bg-surface px-4 py-3">
          {HINTS.map(({ icon, key }) => (
            <View key={key} className="flex-row gap-2">
              <Icon name={icon} size={15} color={accent} />
              <AppText variant="caption" color={colors.secondary} className="shrink">
                {t(key)}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </>
  );
}
