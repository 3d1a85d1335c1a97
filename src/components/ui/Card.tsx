import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useLargeText } from '@/hooks/useLargeText';
import { useAccent } from '@/hooks/useSetting';
import { colors } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CardProps {
  /** An accent-colored heading above the card. */
  title?: string;
  children: ReactNode;
}

/** Groups rows and fields, with a divider between each two. */
export function Card({ title, children }: CardProps): ReactElement {
  const accent = useAccent();
  return (
    <View className="gap-2">
      {title && (
        <AppText role="heading" variant="overline" color={accent} className="px-1 pt-1 uppercase">
          {title}
        </AppText>
      )}
      <View className="rounded-2xl bg-surface px-4">
        {Children.toArray(children).map((child, index) => (
          <Fragment key={typeof child === 'object' && 'key' in child ? child.key : index}>
            {index > 0 && <View className="h-px bg-divider" />}
            {child}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

interface CardRowProps {
  label: string;
  caption?: string;
  /** Text at the end of the row. */
  value?: string;
  leading?: ReactNode;
  /** Replaces the chevron that a pressable row has. */
  trailing?: ReactNode;
  onPress?(): void;
  testID?: string;
}

export function CardRow({
  label,
  caption,
  value,
  leading,
  trailing,
  onPress,
  testID,
}: CardRowProps): ReactElement {
  const isTextLarge = useLargeText();
  const Container = onPress ? Touchable : View;
  return (
    <Container testID={testID} onPress={onPress} className="min-h-[52px] flex-row items-center gap-3 py-2.5">
      {leading}
      <View className="flex-auto gap-0.5">
        <AppText>{label}</AppText>
        {value && isTextLarge && <AppText color={colors.secondary}>{value}</AppText>}
        {caption && (
          <AppText variant="caption" color={colors.muted}>
            {caption}
          </AppText>
        )}
      </View>
      {value && !isTextLarge && (
        <AppText color={colors.secondary} isTabular className="max-w-[60%] text-right">
          {value}
        </AppText>
      )}
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color={colors.muted} />)}
    </Container>
  );
}

interface ToggleRowProps extends Pick<CardRowProps, 'label' | 'caption' | 'testID'> {
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** The whole row is the switch, for a thumb and for a screen reader. */
export function ToggleRow({
  label,
  caption,
  testID,
  value,
  onChange,
  disabled,
}: ToggleRowProps): ReactElement {
  const accent = useAccent();
  const indicator = (
    <View
      className={`h-[30px] w-[50px] rounded-full p-0.5 ${value ? 'items-end' : 'items-start'}`}
      style={{ backgroundColor: value ? accent : colors.track }}
    >
      <View className="h-[26px] w-[26px] rounded-full bg-primary" />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      testID={testID}
      onPress={() => onChange(!value)}
    >
      <CardRow label={label} caption={caption} trailing={indicator} />
    </Touchable>
  );
}
