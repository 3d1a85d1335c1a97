import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useAccent } from '@/hooks/useSetting';
import { colors } from '@/theme/tokens';

const TABS = [
  { routeName: 'index', id: 'home', icon: 'grid' },
  { routeName: 'library', id: 'library', icon: 'albums' },
  { routeName: 'settings', id: 'settings', icon: 'settings' },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const accent = useAccent();
  return (
    <View className="border-t border-divider bg-background" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-content flex-row self-center">
        {TABS.map(({ routeName, id, icon }) => {
          const isActive = state.routes[state.index]?.name === routeName;
          const color = isActive ? accent : colors.muted;
          return (
            <Touchable
              key={id}
              role="tab"
              aria-selected={isActive}
              testID={`tab-${id}`}
              onPress={() => navigation.navigate(routeName)}
              className="min-h-14 flex-1 items-center gap-0.5 pb-1 pt-2"
            >
              <Icon name={isActive ? icon : `${icon}-outline`} size={22} color={color} />
              <AppText variant="tab" color={color} maxFontSizeMultiplier={1.3}>
                {t(`tabs.${id}`)}
              </AppText>
              <View className="h-1 w-1 rounded-full" style={isActive && { backgroundColor: accent }} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function TabNavigator(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
