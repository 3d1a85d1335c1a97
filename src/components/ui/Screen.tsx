import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardVisibility } from '@/hooks/useKeyboardVisibility';
import { useNarrowWindow } from '@/hooks/useNarrowWindow';
import { navigateBack } from '@/hooks/useToolNavigation';
import { colors } from '@/theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './Button';

interface ScreenProps {
  /** The tab bar already clears the home indicator. */
  hasTabBar?: boolean;
  children: ReactNode;
}

/** Keeps its content clear of the system bars and the keyboard, and centers it on a tablet. */
export function Screen({ hasTabBar, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardVisibility();
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar || isKeyboardVisible ? 0 : insets.bottom,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.background }}>
      <View className="w-full max-w-content flex-1 self-center" style={padding}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

interface HeaderProps {
  title: string;
  /** Controls at the end of the header. */
  children?: ReactNode;
}

/** The large title of a tab. */
export function TabHeader({ title, children }: HeaderProps): ReactElement {
  return (
    <View className="min-h-[60px] flex-row items-center justify-between gap-3 px-4 pt-2">
      <AppText role="heading" variant="screenTitle">
        {title}
      </AppText>
      {children}
    </View>
  );
}

/** The header of a pushed screen, with a back button. */
export function StackHeader({
  title,
  subtitle,
  children,
}: HeaderProps & { subtitle?: string }): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useNarrowWindow();
  return (
    <View className="flex-row items-center gap-2 px-4 py-2">
      <IconButton icon="chevron-back" label={t('actions.back')} testID="go-back" onPress={navigateBack} />
      <View className="flex-1 pl-1">
        <AppText
          role="heading"
          variant={isNarrow ? 'strong' : 'section'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="caption" color={colors.muted} numberOfLines={1} ellipsizeMode="middle">
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
