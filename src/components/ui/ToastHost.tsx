import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { colors } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';

/** Clears the header, so that a toast never covers the back button. */
const HEADER_HEIGHT = 68;

interface ToastCardProps {
  isError: boolean;
  isVisible: boolean;
  title?: string;
  message?: string;
}

function ToastCard({ isError, isVisible, title, message }: ToastCardProps): ReactElement | null {
  useEffect(() => {
    if (isVisible && title) AccessibilityInfo.announceForAccessibility(title);
  }, [isVisible, title]);

  if (!title) return null;
  return (
    <View
      testID="toast"
      aria-hidden={!isVisible}
      className="max-w-[86%] flex-row items-center gap-2 rounded-2xl border border-divider bg-highlight px-4 py-3"
    >
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        color={isError ? colors.error : colors.success}
      />
      <View className="shrink">
        <AppText variant="strong">{title}</AppText>
        {message && (
          <AppText variant="caption" color={colors.secondary}>
            {message}
          </AppText>
        )}
      </View>
    </View>
  );
}

const renderToast: ToastConfig[string] = ({ type, isVisible, text1, text2 }) => (
  <ToastCard isError={type === 'error'} isVisible={isVisible} title={text1} message={text2} />
);

export function ToastHost(): ReactElement {
  return (
    <Toast
      config={{ success: renderToast, error: renderToast }}
      topOffset={useSafeAreaInsets().top + HEADER_HEIGHT}
      visibilityTime={2200}
    />
  );
}
