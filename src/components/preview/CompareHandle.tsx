import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { clampNumber } from '@/domain/geometry';
import { colors } from '@/theme/tokens';

const HANDLE_WIDTH = 44;
const ACCESSIBILITY_STEP = 0.25;

interface CompareHandleProps {
  /** The fraction of the view's width that shows the original. */
  split: SharedValue<number>;
  viewWidth: number;
}

/** The before/after divider. Tapping a label shows that side alone, and tapping it again shows both. */
export function CompareHandle({ split, viewWidth }: CompareHandleProps): ReactElement {
  const { t } = useTranslation();
  const drag = Gesture.Pan()
    .minDistance(1)
    .onChange((event) => split.set(clampNumber(split.get() + event.changeX / viewWidth, 0, 1)));
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: split.get() * viewWidth - HANDLE_WIDTH / 2 }],
  }));

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const change = nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
    split.set(clampNumber(split.get() + change, 0, 1));
  }

  function renderLabel(label: string, fullSplit: number, side: string): ReactElement {
    return (
      <Touchable
        onPress={() => split.set(split.get() === fullSplit ? 0.5 : fullSplit)}
        className={`absolute top-0 min-h-11 justify-center px-2.5 ${side}`}
      >
        <View className="rounded-lg bg-scrim px-2 py-1">
          <AppText variant="tab">{label}</AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <>
      <GestureDetector gesture={drag}>
        <Animated.View
          style={[{ position: 'absolute', top: 0, bottom: 0, left: 0, width: HANDLE_WIDTH }, position]}
        >
          <View
            accessible
            role="slider"
            aria-label={t('preview.compare')}
            testID="compare-handle"
            accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
            onAccessibilityAction={handleAccessibilityAction}
            className="flex-1 items-center justify-center"
          >
            <View className="absolute inset-y-0 w-0.5 bg-primary" />
            <View className="h-9 w-9 items-center justify-center rounded-full bg-primary">
              <Icon name="code" size={18} color={colors.inverse} />
            </View>
          </View>
        </Animated.View>
      </GestureDetector>
      {renderLabel(t('preview.original'), 1, 'left-0')}
      {renderLabel(t('preview.result'), 0, 'right-0')}
    </>
  );
}
