import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { colors, getTintColor } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const TONES = {
  info: { icon: 'information-circle-outline', color: colors.muted },
  private: { icon: 'shield-checkmark', color: colors.success },
  success: { icon: 'checkmark-circle', color: colors.success },
  warning: { icon: 'warning', color: colors.warning },
  error: { icon: 'alert-circle', color: colors.error },
} as const satisfies Record<string, { icon: IconName; color: string }>;

interface NoteProps {
  tone?: keyof typeof TONES;
  message: string;
  testID?: string;
}

/** A quiet line of explanation. */
export function Note({ tone = 'info', message, testID }: NoteProps): ReactElement {
  return (
    <View testID={testID} className="flex-row gap-1.5 px-1">
      <Icon name={TONES[tone].icon} size={15} color={TONES[tone].color} />
      <AppText variant="caption" color={colors.muted} className="shrink">
        {message}
      </AppText>
    </View>
  );
}

interface NoticeProps extends NoteProps {
  tone: 'success' | 'warning' | 'error';
  title?: string;
  /** The next step, usually a TextButton. */
  children?: ReactNode;
}

/** A tinted message that the user must not miss. */
export function Notice({ tone, title, message, testID, children }: NoticeProps): ReactElement {
  const { icon, color } = TONES[tone];
  return (
    <View className="flex-row gap-2.5 rounded-2xl p-3" style={{ backgroundColor: getTintColor(color) }}>
      <Icon name={icon} color={color} />
      <View className="flex-1 items-start">
        <View role="alert" testID={testID} className="max-w-full gap-0.5">
          {title && <AppText variant="strong">{title}</AppText>}
          <AppText variant="chip" color={colors.secondary}>
            {message}
          </AppText>
        </View>
        {children && <View className="-mb-2.5 -ml-1">{children}</View>}
      </View>
    </View>
  );
}
