import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { NumberRule } from '@/domain/typedNumbers';
import { useTypedNumber } from '@/hooks/useTypedNumber';
import { colors } from '@/theme/tokens';

import { AppText } from './AppText';
import { AppTextInput, FieldError } from './TextField';

interface NumberFieldProps extends NumberRule {
  label: string;
  unit?: string;
  value: number | null;
  /** Receives null while the typed text is refused. */
  onChange(value: number | null): void;
  /** A problem that the field's own rule cannot see. */
  error?: string | null;
  testID?: string;
}

/** A typed number, for use inside a Card. */
export function NumberField({
  label,
  unit,
  value,
  onChange,
  error,
  testID,
  ...rule
}: NumberFieldProps): ReactElement {
  const input = useTypedNumber(value, rule, onChange);
  return (
    <View>
      <View className="min-h-[52px] flex-row items-center gap-1.5">
        <AppText className="shrink" aria-hidden>
          {label}
        </AppText>
        <AppTextInput
          aria-label={label}
          testID={testID}
          variant="section"
          className="min-h-11 w-14 grow p-0"
          style={{ textAlign: 'right' }}
          {...input.inputProps}
        />
        {unit && <AppText color={colors.muted}>{unit}</AppText>}
      </View>
      <FieldError message={input.error ?? error} />
    </View>
  );
}
