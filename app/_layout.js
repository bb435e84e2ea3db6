import Ionicons from '@expo/vector-icons/Ionicons';
import { CormorantGaramond_600SemiBold } from '@expo-google-fonts/cormorant-garamond/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AccountProvider, useAccountState } from '../contexts/AccountContext.js';

export { default as ErrorBoundary } from '../components/ui/ErrorScreen.js';

const FONTS = {
  CormorantGaramond_600SemiBold,
  Inter_400Regular,
  Inter_600SemiBold,
  ...Ionicons.font,
};

SplashScreen.preventAutoHideAsync();

function RootStack() {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const { isRestored, workspace } = useAccountState();
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={workspace !== null}>
        <Stack.Screen name="(private)" />
      </Stack.Protected>
      <Stack.Protected guard={workspace === null}>
        <Stack.Screen name="auth/sign-in" />
        <Stack.Screen name="auth/sign-up" />
        <Stack.Screen name="auth/reset" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout() {
  return (
    <GestureHandlerRootView>
      <StatusBar style="dark" />
      <AccountProvider>
        <RootStack />
      </AccountProvider>
    </GestureHandlerRootView>
  );
}
