import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useLargeText } from '@/hooks/useLargeText';
import { useAccent } from '@/hooks/useSetting';
import { colors, getChoiceFill } from '@/theme/tokens';

import { AppText } from './AppText';
import { ScrollRow, type Choice, type ChoiceProps } from './ChipGroup';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface TileChoice<Value> extends Choice<Value> {
  caption?: string;
  /** A thumbnail or shape above the label, in place of `icon`. It receives the tile's foreground color. */
  renderVisual?(color: string): ReactNode;
}

interface TileGroupProps<Value> extends ChoiceProps<Value, TileChoice<Value>> {
  /** Lays the tiles out in a grid. Without it, and with large text, they form one scrolling row. */
  columnCount?: number;
}

/** Visual choices: thumbnails, shapes or icons, each with a label. */
export function TileGroup<Value>({
  label,
  options,
  value,
  onChange,
  columnCount,
}: TileGroupProps<Value>): ReactElement {
  const accent = useAccent();
  const isTextLarge = useLargeText();

  function renderTile(option: TileChoice<Value>): ReactElement {
    const isSelected = option.value === value;
    const color = isSelected ? accent : colors.primary;
    const fill = getChoiceFill(accent, isSelected);
    return (
      <Touchable
        key={option.label}
        role="radio"
        aria-checked={isSelected}
        testID={option.testID}
        onPress={() => onChange(option.value)}
        className="min-h-14 min-w-16 grow items-center justify-center gap-1 rounded-2xl border-[1.5px] p-1.5"
        style={fill}
      >
        {option.renderVisual?.(color) ?? (option.icon && <Icon name={option.icon} size={22} color={color} />)}
        <View className="max-w-full items-center">
          <AppText variant={option.caption ? 'strong' : 'chip'} color={color} className="text-center">
            {option.label}
          </AppText>
          {option.caption && (
            <AppText variant="caption" color={colors.muted} className="text-center">
              {option.caption}
            </AppText>
          )}
        </View>
      </Touchable>
    );
  }

  if (!columnCount || isTextLarge) return <ScrollRow label={label}>{options.map(renderTile)}</ScrollRow>;
  return (
    <View role="radiogroup" aria-label={label} className="-m-1 flex-row flex-wrap">
      {options.map((option) => (
        <View key={option.label} className="grow p-1" style={{ width: `${Math.floor(100 / columnCount)}%` }}>
          {renderTile(option)}
        </View>
      ))}
    </View>
  );
}
