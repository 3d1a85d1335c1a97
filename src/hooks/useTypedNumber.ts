import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type TextInputProps } from 'react-native';

import { parseTypedNumber, type NumberRule } from '@/domain/typedNumbers';

/** The iOS number pads have no minus key. */
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface TypedNumberInput {
  inputProps: TextInputProps;
  /** Why the typed text is refused. */
  error: string | null;
  /** The typed number, even when it is out of range. */
  typedValue: number | null;
  /** Shows the field's value again instead of the typed text. */
  discardText(): void;
}

/** Holds the text of a numeric field. `onChange` receives null while the text is refused. */
export function useTypedNumber(
  value: number | null,
  rule: NumberRule,
  onChange: (value: number | null) => void,
): TypedNumberInput {
  const { t, i18n } = useTranslation();
  // The text is shown only while the field still has the value that the text produced.
  const [draft, setDraft] = useState<{ text: string; shownFor: (number | null)[] } | null>(null);
  const isDraftShown = draft !== null && draft.shownFor.includes(value);
  if (draft && !isDraftShown) setDraft(null);
  // Once the field has dropped its earlier value, a return to that value is a reset.
  else if (draft && value === null && draft.shownFor.length > 1) setDraft({ ...draft, shownFor: [null] });
  const parsed = isDraftShown ? parseTypedNumber(draft.text, rule) : null;

  function handleTextChange(text: string): void {
    const result = parseTypedNumber(text, rule);
    setDraft({ text, shownFor: result.problem ? [null, value] : [result.value] });
    onChange(result.problem ? null : result.value);
  }

  const unsignedKeyboard = rule.allowsFraction ? 'decimal-pad' : 'number-pad';
  return {
    inputProps: {
      value: isDraftShown
        ? draft.text
        : (value?.toLocaleString(i18n.language, { useGrouping: false, maximumFractionDigits: 3 }) ?? ''),
      onChangeText: handleTextChange,
      keyboardType: rule.minimum < 0 ? SIGNED_KEYBOARD : unsignedKeyboard,
      returnKeyType: 'done',
      selectTextOnFocus: true,
    },
    error: parsed?.problem
      ? t(`fields.problems.${parsed.problem}`, { minimum: rule.minimum, maximum: rule.maximum })
      : null,
    typedValue: parsed?.value ?? null,
    discardText: () => setDraft(null),
  };
}
