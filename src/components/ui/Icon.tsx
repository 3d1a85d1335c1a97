import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors, getTintColor } from '@/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ name, size = 20, color = colors.primary }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}

/** An icon on a rounded square, tinted with its `#rrggbb` color. */
export function IconTile({ name, size = 36, color = colors.primary }: IconProps): ReactElement {
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor: getTintColor(color) }}
    >
      <Icon name={name} size={Math.round(size * 0.52)} color={color} />
    </View>
  );
}
