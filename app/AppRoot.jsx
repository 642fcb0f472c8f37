import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { colorScheme } from 'nativewind';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { createFormatters } from '../locales/createFormatters.js';
import { getLayoutDirection } from '../locales/languages.js';
import { FONT_FILES } from '../style/fonts.js';
import { ThemeProvider } from '../style/ThemeProvider.jsx';
import { FormattersContext, useSettings, useStores } from './appContext.js';
import { FirstRunNotice } from './FirstRunNotice.jsx';
import { RootNavigator } from './navigation/RootNavigator.jsx';
import { StartupFailure } from './StartupFailure.jsx';
import { ToastProvider } from './ToastProvider.jsx';

function useSelectedScheme() {
  const theme = useSettings((settings) => settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  // Makes the keyboard, the system bars and native dialogs follow the setting too.
  useEffect(() => colorScheme.set(theme), [theme]);
  return theme === 'system' ? systemScheme : theme;
}

export function AppRoot({ navigationRef }) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const formatters = useMemo(() => createFormatters({ language, t }), [language, t]);
  const scheme = useSelectedScheme();
  const accent = useSettings((settings) => settings.accent);
  const hasAcceptedNotice = useSettings((settings) => Boolean(settings.responsibleUseAcceptedAt));
  const { isStarted, hasFailed, startEngine } = useStore(useStores().startup);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);

  // After a font error the app is still usable in the system font.
  const isReady = (areFontsLoaded || Boolean(fontError)) && (isStarted || hasFailed);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <FormattersContext value={formatters}>
      <ThemeProvider scheme={scheme} accent={accent} direction={getLayoutDirection(language)}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {hasFailed && <StartupFailure onRetry={startEngine} />}
        {isStarted && !hasAcceptedNotice && <FirstRunNotice />}
        {isStarted && hasAcceptedNotice && (
          <ToastProvider>
            <RootNavigator navigationRef={navigationRef} />
          </ToastProvider>
        )}
      </ThemeProvider>
    </FormattersContext>
  );
}
