import type { ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useAccent } from '@/hooks/useSetting';
import { colors, textVariants } from '@/theme/tokens';

import { AppText, MAX_TEXT_SCALE } from './AppText';

interface AppTextInputProps extends TextInputProps {
  variant?: keyof typeof textVariants;
}

/** A bare input in the app's type and colors. */
export function AppTextInput({ variant = 'body', style, ...inputProps }: AppTextInputProps): ReactElement {
  const accent = useAccent();
  // A line height misplaces the text of a one-line input on iOS.
  const { fontSize, fontFamily } = textVariants[variant];
  return (
    <TextInput
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      placeholderTextColor={colors.muted}
      selectionColor={accent}
      style={[{ fontSize, fontFamily, color: colors.primary, outlineStyle: 'solid', outlineWidth: 0 }, style]}
      {...inputProps}
    />
  );
}

export function FieldError({ message }: { message: string | null | undefined }): ReactElement | null {
  if (!message) return null;
  return (
    <AppText role="alert" variant="caption" color={colors.error} className="pb-2.5">
      {message}
    </AppText>
  );
}

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string | null;
}

/** A labelled text input, for use inside a Card. */
export function TextField({ label, error, ...inputProps }: TextFieldProps): ReactElement {
  return (
    <View className="pt-2.5">
      <AppText variant="caption" color={colors.muted} aria-hidden>
        {label}
      </AppText>
      <AppTextInput
        aria-label={label}
        className="-mt-1 min-h-11 px-0 py-2.5"
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        {...inputProps}
      />
      <FieldError message={error} />
    </View>
  );
}
