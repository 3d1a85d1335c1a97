import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';

import { useAccent } from '@/hooks/useSetting';
import { colors } from '@/theme/tokens';

import { AppText } from './AppText';
import { IconTile, type IconName } from './Icon';

interface StatusViewProps {
  /** Omit it to show a spinner. */
  icon?: IconName;
  color?: string;
  title: string;
  message?: string;
  testID?: string;
  /** The next step, or further detail. */
  children?: ReactNode;
}

/** Fills its parent with an empty, loading, denied or error state. */
export function StatusView({ icon, color, title, message, testID, children }: StatusViewProps): ReactElement {
  const accent = useAccent();
  return (
    <ScrollView
      className="flex-1"
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-5 px-6 py-6"
    >
      {icon ? (
        <IconTile name={icon} size={88} color={color ?? accent} />
      ) : (
        <ActivityIndicator size="large" color={color ?? accent} />
      )}
      <View testID={testID} aria-live="polite" className="w-full max-w-sm gap-2">
        <AppText role="heading" variant="stateTitle" className="text-center">
          {title}
        </AppText>
        {message && (
          <AppText variant="body" color={colors.secondary} className="text-center">
            {message}
          </AppText>
        )}
      </View>
      {children}
    </ScrollView>
  );
}
