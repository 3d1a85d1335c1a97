import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/theme/tokens';

const ACTION_STYLE = { minWidth: 76, marginLeft: 8, backgroundColor: colors.error };
/** Lets the card slide out to the screen's edge instead of being cut at the gutter. */
const CONTAINER_STYLE = { overflow: 'visible' } as const;

interface SwipeToDeleteRowProps {
  /** Identifies the item, because a list may reuse this component for another. */
  rowId: string;
  /** Goes on the pressable content. The trash button is `reveal-delete`, and Delete is `delete-row`. */
  testID: string;
  onPress?(): void;
  onDelete(): void;
  /** Only for a row that opens a screen with a Delete button of its own. */
  hidesTrashButton?: boolean;
  /** Further buttons, before the trash button. */
  trailing?: ReactNode;
  /** Laid out in a padded row. */
  children: ReactNode;
}

/** A list card. A swipe or its trash button reveals Delete, and screen readers get a delete action. */
export function SwipeToDeleteRow({
  rowId,
  testID,
  onPress,
  onDelete,
  hidesTrashButton,
  trailing,
  children,
}: SwipeToDeleteRowProps): ReactElement {
  const { t } = useTranslation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [openRowId, setOpenRowId] = useState<string | null>(null);
  const isOpen = openRowId === rowId;
  const deleteLabel = t('actions.delete');

  useEffect(() => {
    if (openRowId !== null && openRowId !== rowId) swipeableRef.current?.close();
  }, [openRowId, rowId]);

  function revealDelete(): void {
    setOpenRowId(rowId);
    swipeableRef.current?.openRight();
  }

  function deleteRow(): void {
    swipeableRef.current?.close();
    onDelete();
  }

  const renderDeleteButton = (): ReactElement => (
    <Touchable
      testID="delete-row"
      focusable={isOpen}
      onPress={deleteRow}
      className="items-center justify-center gap-1 rounded-2xl px-2"
      style={ACTION_STYLE}
    >
      <Icon name="trash-outline" color={colors.inverse} />
      <AppText variant="chip" color={colors.inverse} maxFontSizeMultiplier={1.3}>
        {deleteLabel}
      </AppText>
    </Touchable>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      containerStyle={CONTAINER_STYLE}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={() => setOpenRowId(rowId)}
      onSwipeableWillClose={() => setOpenRowId(null)}
    >
      <View className="flex-row items-center rounded-2xl bg-surface pr-1">
        <Touchable
          testID={testID}
          role={onPress ? 'button' : undefined}
          accessibilityActions={[{ name: 'delete', label: deleteLabel }]}
          onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && onDelete()}
          onPress={isOpen ? undefined : onPress}
          className="min-h-16 flex-1 flex-row items-center gap-3 p-2.5"
        >
          {children}
        </Touchable>
        {trailing}
        {!hidesTrashButton && (
          <IconButton
            icon="trash-outline"
            color={colors.muted}
            label={deleteLabel}
            testID="reveal-delete"
            onPress={revealDelete}
          />
        )}
      </View>
    </Swipeable>
  );
}
