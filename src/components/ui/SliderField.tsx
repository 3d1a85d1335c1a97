import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { clampNumber } from '@/domain/geometry';
import { useAccent } from '@/hooks/useSetting';
import { useTypedNumber } from '@/hooks/useTypedNumber';
import { useDevice } from '@/providers/ServicesProvider';
import { colors } from '@/theme/tokens';

import { AppText } from './AppText';
import { AppTextInput, FieldError } from './TextField';

interface SliderFieldProps {
  label: string;
  value: number;
  onChange(value: number): void;
  minimum: number;
  maximum: number;
  step?: number;
  unit?: string;
  /** Goes on the text input; the slider gets `<testID>-slider`. */
  testID?: string;
}

/** A slider that shows its value and accepts a typed one, for use inside a Card. */
export function SliderField({
  label,
  value,
  onChange,
  minimum,
  maximum,
  step = 1,
  unit,
  testID,
}: SliderFieldProps): ReactElement {
  const accent = useAccent();
  const { system } = useDevice();
  const input = useTypedNumber(value, { minimum, maximum, allowsFraction: step < 1 }, (typedValue) => {
    if (typedValue !== null) onChange(typedValue);
  });

  function handleSlide(position: number): void {
    // The native slider reports single-precision floats.
    const nextValue = Number(position.toFixed(3));
    if (nextValue === value) return;
    system.playHaptic('selection');
    onChange(nextValue);
  }

  function handleBlur(): void {
    if (input.typedValue !== null && input.error) onChange(clampNumber(input.typedValue, minimum, maximum));
    input.discardText();
  }

  return (
    <View className="pt-1">
      <View className="flex-row items-center gap-2">
        <AppText className="flex-1" aria-hidden>
          {label}
        </AppText>
        <View className="flex-row items-center px-2">
          <View className="absolute inset-x-0 inset-y-1.5 rounded-lg bg-highlight" />
          <AppTextInput
            aria-label={label}
            testID={testID}
            variant="strong"
            className="relative min-h-11 w-11 p-0"
            style={{ textAlign: 'center' }}
            onBlur={handleBlur}
            {...input.inputProps}
          />
          {unit && (
            <AppText variant="chip" color={colors.muted}>
              {unit}
            </AppText>
          )}
        </View>
      </View>
      <Slider
        accessibilityLabel={label}
        testID={testID && `${testID}-slider`}
        // The library drops a value of 0, which is not the minimum of a signed range.
        value={value === 0 && minimum < 0 ? Number.EPSILON : value}
        minimumValue={minimum}
        maximumValue={maximum}
        step={step}
        onValueChange={handleSlide}
        tapToSeek
        minimumTrackTintColor={accent}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.primary}
        style={{ height: 44, marginTop: -6 }}
      />
      <FieldError message={input.error} />
    </View>
  );
}
