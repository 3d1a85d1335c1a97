import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLargeText } from '@/hooks/useLargeText';
import { useAccent } from '@/hooks/useSetting';
import { colors, getTintColor } from '@/theme/tokens';

import { AppText } from './AppText';
import type { ChoiceProps } from './ChipGroup';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A few short choices that share the width. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const accent = useAccent();
  const isTextLarge = useLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row rounded-2xl bg-surface px-1 ${isTextLarge ? 'flex-wrap' : ''}`}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? accent : colors.secondary;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            testID={option.testID}
            onPress={() => onChange(option.value)}
            className="min-h-11 min-w-11 flex-auto py-1"
          >
            <View
              className="grow flex-row items-center justify-center gap-1.5 rounded-xl px-1.5"
              style={isSelected && { backgroundColor: getTintColor(accent) }}
            >
              {option.icon && <Icon name={option.icon} size={16} color={color} />}
              <AppText variant="chip" color={color} className="shrink text-center" numberOfLines={2}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
