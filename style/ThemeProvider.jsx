import { vars } from 'nativewind';
import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createPalette } from './theme.js';

const ThemeContext = createContext(null);

/** Returns `{ scheme, colors, direction, language }`, for props that a class cannot set. */
export function useTheme() {
  return useContext(ThemeContext);
}

/** Applies the color variables and layout direction. Each native window needs its own. */
export function ThemeScope({ children }) {
  const { colors, direction } = useTheme();
  const style = useMemo(() => [vars(colors), { direction }], [colors, direction]);
  return (
    <View className="flex-1" style={style}>
      {children}
    </View>
  );
}

export function ThemeProvider({ scheme, accent, direction, children }) {
  const language = useTranslation().i18n.resolvedLanguage;
  const theme = useMemo(
    () => ({ scheme, direction, language, colors: createPalette(scheme, accent) }),
    [scheme, accent, direction, language],
  );
  return (
    <ThemeContext value={theme}>
      <ThemeScope>{children}</ThemeScope>
    </ThemeContext>
  );
}
