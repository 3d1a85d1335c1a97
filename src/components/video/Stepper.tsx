import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { colors } from '@/theme/tokens';

interface StepperProps {
  label: string;
  valueText: string;
  previousLabel: string;
  nextLabel: string;
  /** Null disables the button. */
  onPrevious: (() => void) | null;
  onNext: (() => void) | null;
  /** Goes on the value; the buttons get `<testID>-previous` and `<testID>-next`. */
  testID: string;
}

/** A position in time between a back and a forward button. */
export function Stepper({
  label,
  valueText,
  previousLabel,
  nextLabel,
  onPrevious,
  onNext,
  testID,
}: StepperProps): ReactElement {
  return (
    <View className="grow flex-row items-center">
      <IconButton
        icon="chevron-back"
        label={previousLabel}
        testID={`${testID}-previous`}
        backgroundColor={colors.highlight}
        disabled={!onPrevious}
        onPress={onPrevious}
      />
      <View accessible aria-live="polite" className="min-w-[60px] grow items-center px-1">
        <AppText variant="caption" color={colors.muted} isTabular>
          {label}
        </AppText>
        <AppText variant="strong" testID={testID} isTabular>
          {valueText}
        </AppText>
      </View>
      <IconButton
        icon="chevron-forward"
        label={nextLabel}
        testID={`${testID}-next`}
        backgroundColor={colors.highlight}
        disabled={!onNext}
        onPress={onNext}
      />
    </View>
  );
}
