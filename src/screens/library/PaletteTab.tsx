import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SwipeToDeleteRow } from '@/components/library/SwipeToDeleteRow';
import { Button } from '@/components/ui/Button';
import { Note } from '@/components/ui/Notice';
import { StatusView } from '@/components/ui/StatusView';
import { toRgbColor } from '@/domain/color';
import { useFeedback } from '@/hooks/useFeedback';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useServices } from '@/providers/ServicesProvider';
import type { PaletteColor } from '@/stores/paletteRepository';
import type { StoredRow } from '@/stores/table';

import { InvalidRow, ListPlaceholder, RowText } from './ListStates';

function ColorRow({ row: { id, value: color } }: { row: StoredRow<PaletteColor> }): ReactElement {
  const { paletteRepository } = useServices();
  const { copyText, showFailure } = useFeedback();
  const deleteColor = (): void => void paletteRepository.deleteRow(id).catch(showFailure);

  if (!color) return <InvalidRow rowId={id} onDelete={deleteColor} />;
  const { red, green, blue } = toRgbColor(color.hex);
  return (
    <SwipeToDeleteRow
      rowId={id}
      testID="color-row"
      onPress={() => copyText(color.hex)}
      onDelete={deleteColor}
    >
      <View className="h-12 w-20 rounded-xl border border-divider" style={{ backgroundColor: color.hex }} />
      <RowText title={color.hex} caption={`RGB ${red}, ${green}, ${blue}`} />
    </SwipeToDeleteRow>
  );
}

export function PaletteTab(): ReactElement {
  const { t } = useTranslation('library');
  const { paletteRepository } = useServices();
  const { value: rows, error } = useStoredValue(paletteRepository, paletteRepository.listColors);

  if (!rows) return <ListPlaceholder hasFailed={error !== null} />;
  if (rows.length === 0) {
    return (
      <StatusView
        testID="palette-empty"
        icon="color-palette-outline"
        title={t('palette.empty.title')}
        message={t('palette.empty.message')}
      >
        <Button
          label={t('palette.empty.action')}
          icon="eyedrop-outline"
          testID="empty-action"
          onPress={() => router.navigate('/tool/color-picker')}
        />
      </StatusView>
    );
  }
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.id}
      renderItem={({ item }) => (
        <View className="px-4 pb-2">
          <ColorRow row={item} />
        </View>
      )}
      ListFooterComponent={
        <View className="px-4 pb-6 pt-1">
          <Note message={t('palette.hint')} />
        </View>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      indicatorStyle="white"
    />
  );
}
