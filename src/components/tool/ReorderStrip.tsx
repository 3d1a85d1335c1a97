import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { ScrollRow } from '@/components/ui/ChipGroup';
import { Icon } from '@/components/ui/Icon';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { Touchable } from '@/components/ui/Touchable';
import { clampNumber } from '@/domain/geometry';
import { MAX_BATCH_COUNT } from '@/domain/limits';
import { moveItem } from '@/domain/lists';
import type { ImageInput } from '@/domain/media';
import { useAccent } from '@/hooks/useSetting';
import { useDevice } from '@/providers/ServicesProvider';
import { colors } from '@/theme/tokens';

import { ImagePickerSheet } from './ImagePickerSheet';

/** The width of a thumbnail plus the gap after it. */
const ITEM_PITCH_DP = 72;
const DRAG_DELAY_MS = 250;
/** The strip follows a moved photo, with this many others before it. */
const LEADING_ITEM_COUNT = 2;

interface ItemDrag {
  fromIndex: number;
  toIndex: number;
  translationX: number;
}

/** The dragged item follows the finger, and the items that it has passed move one slot the other way. */
function getItemTranslation(drag: ItemDrag | null, index: number): number {
  'worklet';
  if (!drag) return 0;
  if (index === drag.fromIndex) return drag.translationX;
  if (index > drag.fromIndex && index <= drag.toIndex) return -ITEM_PITCH_DP;
  return index < drag.fromIndex && index >= drag.toIndex ? ITEM_PITCH_DP : 0;
}

interface ReorderItemProps {
  image: ImageInput;
  index: number;
  lastIndex: number;
  isSelected: boolean;
  drag: SharedValue<ItemDrag | null>;
  onPress(): void;
  onDrop(toIndex: number): void;
}

function ReorderItem({
  image,
  index,
  lastIndex,
  isSelected,
  drag,
  onPress,
  onDrop,
}: ReorderItemProps): ReactElement {
  const accent = useAccent();
  const { system } = useDevice();
  const playSelectionHaptic = (): void => system.playHaptic('selection');

  function updateDrag({ translationX }: { translationX: number }): void {
    'worklet';
    const toIndex = clampNumber(index + Math.round(translationX / ITEM_PITCH_DP), 0, lastIndex);
    if (toIndex !== drag.get()?.toIndex) scheduleOnRN(playSelectionHaptic);
    drag.set({ fromIndex: index, toIndex, translationX });
  }

  const pan = Gesture.Pan()
    .withTestId(`order-pan-${index}`)
    .activateAfterLongPress(DRAG_DELAY_MS)
    .onStart(updateDrag)
    .onUpdate(updateDrag)
    .onEnd((_event, isCompleted) => {
      const toIndex = drag.get()?.toIndex ?? index;
      // After a move, the strip clears `drag` once React has rendered the new order.
      if (isCompleted && toIndex !== index) scheduleOnRN(onDrop, toIndex);
      else drag.set(null);
    });
  const dragStyle = useAnimatedStyle(() => {
    const isDragged = drag.get()?.fromIndex === index;
    return {
      zIndex: isDragged ? 1 : 0,
      opacity: isDragged ? 0.85 : 1,
      transform: [{ translateX: getItemTranslation(drag.get(), index) }],
    };
  });

  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={dragStyle}>
        <Touchable
          role="radio"
          aria-checked={isSelected}
          aria-label={`${index + 1}, ${image.name}`}
          testID={`order-item-${index}`}
          onPress={onPress}
          className="h-16 w-16 rounded-[14px] border-2 p-0.5"
          style={{ borderColor: isSelected ? accent : colors.surface }}
        >
          <Thumbnail
            draggable={false}
            source={{ uri: image.thumbnailUri }}
            style={{ flex: 1, borderRadius: 10 }}
          />
          <View className="absolute left-1 top-1 min-w-[18px] items-center rounded-md bg-scrim px-1 py-0.5">
            <AppText variant="tab" isTabular>
              {index + 1}
            </AppText>
          </View>
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
}

interface ReorderStripProps {
  images: ImageInput[];
  onChange(images: ImageInput[]): void;
  /** Always a valid index of `images`; the strip keeps it on a moved photo. */
  selectedIndex: number;
  onSelect(index: number): void;
  minCount: number;
}

/** Orders, adds and removes photos, by dragging or with buttons. It owns the files of the added ones. */
export function ReorderStrip({
  images,
  onChange,
  selectedIndex,
  onSelect,
  minCount,
}: ReorderStripProps): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const lastIndex = images.length - 1;
  const drag = useSharedValue<ItemDrag | null>(null);
  const rowRef = useRef<ScrollView>(null);

  useEffect(() => drag.set(null), [drag, images]);

  function moveImage(fromIndex: number, toIndex: number): void {
    rowRef.current?.scrollTo({ x: Math.max(0, toIndex - LEADING_ITEM_COUNT) * ITEM_PITCH_DP });
    onChange(moveItem(images, fromIndex, toIndex));
    onSelect(toIndex);
  }

  function removeSelectedImage(): void {
    onChange(images.filter((_image, index) => index !== selectedIndex));
    onSelect(Math.min(selectedIndex, lastIndex - 1));
  }

  return (
    <View className="rounded-2xl bg-surface px-4 pb-3 pt-1">
      <View className="-mr-2 flex-row items-center">
        <View className="flex-1 py-2">
          <AppText>{t('order.title')}</AppText>
          <AppText variant="caption" color={colors.muted}>
            {t('order.hint')}
          </AppText>
        </View>
        <IconButton
          icon="arrow-back"
          label={t('order.earlier')}
          testID="move-earlier"
          disabled={selectedIndex === 0}
          onPress={() => moveImage(selectedIndex, selectedIndex - 1)}
        />
        <IconButton
          icon="arrow-forward"
          label={t('order.later')}
          testID="move-later"
          disabled={selectedIndex === lastIndex}
          onPress={() => moveImage(selectedIndex, selectedIndex + 1)}
        />
        <IconButton
          icon="trash-outline"
          label={t('actions.remove')}
          testID="remove-image"
          disabled={images.length <= minCount}
          onPress={removeSelectedImage}
        />
      </View>
      <ScrollRow ref={rowRef} label={t('order.title')}>
        {images.map((image, index) => (
          <ReorderItem
            key={image.id}
            image={image}
            index={index}
            lastIndex={lastIndex}
            drag={drag}
            isSelected={index === selectedIndex}
            onPress={() => onSelect(index)}
            onDrop={(toIndex) => moveImage(index, toIndex)}
          />
        ))}
        {images.length < MAX_BATCH_COUNT && (
          <Touchable
            aria-label={t('order.addPhotos')}
            testID="add-images"
            onPress={() => setIsPicking(true)}
            className="m-1 h-14 w-14 items-center justify-center rounded-[10px] bg-highlight"
          >
            <Icon name="add" size={24} />
          </Touchable>
        )}
      </ScrollRow>
      <ImagePickerSheet
        title={t('order.addPhotos')}
        maxCount={MAX_BATCH_COUNT - images.length}
        onPicked={(addedImages) => onChange([...images, ...addedImages])}
        isVisible={isPicking}
        onClose={() => setIsPicking(false)}
      />
    </View>
  );
}
