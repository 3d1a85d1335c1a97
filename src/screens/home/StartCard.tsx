import lakeImage from '@assets/illustrations/lake.webp';
import sunsetImage from '@assets/illustrations/sunset.webp';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { Touchable } from '@/components/ui/Touchable';
import { colors, heroGradientColors } from '@/theme/tokens';

const PHOTO_STYLE = { position: 'absolute', borderRadius: 12, borderWidth: 2 } as const;

/** The photo-first way in: pick a photo, then see the tools that accept it. */
export function StartCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      testID="start-with-photo"
      onPress={() => router.push('/choose-tool')}
      className="flex-row items-center gap-2 overflow-hidden rounded-2xl p-4"
    >
      <LinearGradient
        colors={heroGradientColors}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0.6 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="flex-1 items-start gap-0.5">
        <AppText variant="section">{t('home.start.title')}</AppText>
        <AppText variant="chip" color={colors.secondary}>
          {t('home.start.subtitle')}
        </AppText>
        <View className="mt-2.5 min-h-9 flex-row items-center gap-1 rounded-full bg-primary pl-3 pr-4">
          <Icon name="add" size={18} color={colors.inverse} />
          <AppText variant="strong" color={colors.inverse}>
            {t('home.start.action')}
          </AppText>
        </View>
      </View>
      <View className="h-[88px] w-[120px]">
        <Thumbnail
          source={lakeImage}
          style={[
            PHOTO_STYLE,
            {
              left: 0,
              top: 14,
              width: 68,
              height: 68,
              borderColor: colors.muted,
              transform: [{ rotate: '-10deg' }],
            },
          ]}
        />
        <Thumbnail
          source={sunsetImage}
          style={[
            PHOTO_STYLE,
            {
              right: 2,
              top: 2,
              width: 84,
              height: 84,
              borderColor: colors.primary,
              transform: [{ rotate: '7deg' }],
            },
          ]}
        />
      </View>
    </Touchable>
  );
}
