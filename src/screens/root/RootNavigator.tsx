import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { DarkTheme, SplashScreen, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { ToastHost } from '@/components/ui/ToastHost';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { useServices } from '@/providers/ServicesProvider';
import { useLaunchShare } from '@/screens/choose-tool/incomingShare';
import { startAppServices } from '@/services/appServices';
import { colors, durationsMs } from '@/theme/tokens';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };
const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the fonts and the database are ready. */
export function RootNavigator(): ReactElement | null {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const startup = useAsyncResult(useCallback(() => startAppServices(services), [services]));
  const prefersReducedMotion = useReducedMotion();
  const isReady = areFontsLoaded && !startup.isLoading;
  useLaunchShare(isReady);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (startup.error ?? fontError) throw startup.error ?? fontError;
  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <ThemeProvider value={NAVIGATION_THEME}>
        <StatusBar style="light" />
        <Stack
          screenOptions={{
            headerShown: false,
            animation: prefersReducedMotion ? 'fade' : 'slide_from_right',
            animationDuration: durationsMs.push,
            // iOS 26 swipes back from anywhere, which would compete with sliders and editors.
            fullScreenGestureEnabled: false,
          }}
        />
        <ToastHost />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
