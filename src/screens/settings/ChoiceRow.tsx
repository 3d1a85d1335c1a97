import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Card, CardRow } from '@/components/ui/Card';
import type { ChoiceProps } from '@/components/ui/ChipGroup';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useAccent } from '@/hooks/useSetting';

interface ChoiceRowProps<Value> extends ChoiceProps<Value> {
  /** The options get `<testID>-<value>`. */
  testID: string;
}

/** A card row that shows the current choice, and opens a sheet of all choices. */
export function ChoiceRow<Value extends string>({
  label,
  options,
  value,
  onChange,
  testID,
}: ChoiceRowProps<Value>): ReactElement {
  const accent = useAccent();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectValue(nextValue: Value): void {
    setIsSheetVisible(false);
    onChange(nextValue);
  }

  return (
    <View>
      <CardRow
        label={label}
        value={options.find((option) => option.value === value)?.label}
        testID={testID}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet title={label} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)}>
        <Card>
          {options.map((option) => (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={option.value === value}
              testID={`${testID}-${option.value}`}
              onPress={() => selectValue(option.value)}
            >
              <CardRow
                label={option.label}
                leading={option.icon && <Icon name={option.icon} color={accent} />}
                trailing={option.value === value && <Icon name="checkmark" color={accent} />}
              />
            </Touchable>
          ))}
        </Card>
      </BottomSheet>
    </View>
  );
}
