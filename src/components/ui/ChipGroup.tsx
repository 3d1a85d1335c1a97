import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';

import { useAccent } from '@/hooks/useSetting';
import { colors, getChoiceFill } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** One of several values that a control offers. */
export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  testID?: string;
}

export interface ChoiceProps<Value, Option = Choice<Value>> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option[];
  value: Value | null;
  onChange(value: Value): void;
}

interface ChipProps extends Omit<Choice<never>, 'value'> {
  /** Omit it for a chip that acts instead of selecting. */
  isSelected?: boolean;
  onPress(): void;
}

export function Chip({ label, icon, testID, isSelected, onPress }: ChipProps): ReactElement {
  const accent = useAccent();
  const color = isSelected ? accent : colors.secondary;
  const fill = getChoiceFill(accent, isSelected);
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      testID={testID}
      onPress={onPress}
      className="min-h-11 justify-center"
    >
      <View
        className="min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5"
        style={fill}
      >
        {icon && <Icon name={icon} size={15} color={color} />}
        <AppText variant="chip" color={color}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

interface ScrollRowProps {
  label?: string;
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** A row that scrolls sideways, out to the edges of the screen's 16 dp gutter. */
export function ScrollRow({ label, ref, children }: ScrollRowProps): ReactElement {
  return (
    <ScrollView
      ref={ref}
      horizontal
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="grow gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}

export function ChipGroup<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  return (
    <ScrollRow label={label}>
      {options.map(({ value: optionValue, ...option }) => (
        <Chip
          key={option.label}
          {...option}
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
        />
      ))}
    </ScrollRow>
  );
}
