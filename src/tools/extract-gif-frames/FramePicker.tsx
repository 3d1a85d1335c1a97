import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { Touchable } from '@/components/ui/Touchable';
import { useAccent } from '@/hooks/useSetting';
import { colors } from '@/theme/tokens';

const TILE_SIDE = 76;
const TILE_GAP = 4;

interface FramePickerProps {
  frameCount: number;
  /** May be shorter than `frameCount`. */
  thumbnailUris: string[];
  /** In the order of selection. */
  selectedIndices: number[];
  onChange(selectedIndices: number[]): void;
}

/** A scrolling row of every frame, each a checkbox. */
export function FramePicker({
  frameCount,
  thumbnailUris,
  selectedIndices,
  onChange,
}: FramePickerProps): ReactElement {
  const { t } = useTranslation(['gif', 'video', 'common']);
  const accent = useAccent();
  const allIndices = useMemo(() => Array.from({ length: frameCount }, (_, index) => index), [frameCount]);
  const isAllSelected = selectedIndices.length === frameCount;

  function renderTile(frameIndex: number): ReactElement {
    const isSelected = selectedIndices.includes(frameIndex);
    const uri = thumbnailUris[frameIndex];
    const otherIndices = selectedIndices.filter((index) => index !== frameIndex);
    return (
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={t('video:frame.number', { position: frameIndex + 1, total: frameCount })}
        testID={`gif-frame-${frameIndex}`}
        onPress={() => onChange(isSelected ? otherIndices : [...otherIndices, frameIndex])}
        className="rounded-[14px] border-2 p-0.5"
        style={{
          width: TILE_SIDE,
          height: TILE_SIDE,
          marginRight: TILE_GAP,
          borderColor: isSelected ? accent : colors.surface,
        }}
      >
        <View className="flex-1 overflow-hidden rounded-[10px] bg-highlight">
          {uri && <Thumbnail source={{ uri }} style={{ flex: 1 }} />}
        </View>
        <View className="absolute bottom-1.5 left-1.5 min-w-[18px] items-center rounded-md bg-scrim px-1 py-0.5">
          <AppText variant="tab" isTabular>
            {frameIndex + 1}
          </AppText>
        </View>
        <View
          className="absolute right-1.5 top-1.5 h-5 w-5 items-center justify-center rounded-full border-[1.5px] border-primary"
          style={{ backgroundColor: isSelected ? accent : colors.scrim }}
        >
          {isSelected && <Icon name="checkmark" size={13} color={colors.inverse} />}
        </View>
      </Touchable>
    );
  }

  return (
    <View className="overflow-hidden rounded-2xl bg-surface pb-3 pt-1">
      <View className="flex-row items-center gap-2 pl-4 pr-3">
        <AppText testID="selected-count" className="flex-1" isTabular>
          {t('toPhotos.selected', { selectedCount: selectedIndices.length, total: frameCount })}
        </AppText>
        <TextButton
          label={t(isAllSelected ? 'common:actions.clear' : 'toPhotos.selectAll')}
          testID="toggle-all-frames"
          onPress={() => onChange(isAllSelected ? [] : allIndices)}
        />
      </View>
      <FlatList
        horizontal
        aria-label={t('frames')}
        data={allIndices}
        keyExtractor={String}
        renderItem={({ item }) => renderTile(item)}
        getItemLayout={(_, index) => ({
          index,
          length: TILE_SIDE + TILE_GAP,
          offset: index * (TILE_SIDE + TILE_GAP),
        })}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: 12 }}
      />
    </View>
  );
}
