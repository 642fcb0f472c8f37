import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TRANSITION_MS } from '../../style/theme.js';
import { useTheme } from '../../style/ThemeProvider.jsx';
import { AccountSheet } from '../sheets/account/AccountSheet.jsx';
import { OptionsSheet } from '../sheets/options/OptionsSheet.jsx';
import { PickerSheet } from '../sheets/picker/PickerSheet.jsx';
import { ToastOutlet } from '../ToastProvider.jsx';
import { VideoDetail } from '../video/VideoDetail.jsx';
import { VideoPlayback } from '../video/VideoPlayback.jsx';
import { TabNavigator } from './TabNavigator.jsx';

const Stack = createNativeStackNavigator();
// Above the Options sheet, iOS would otherwise present the player as an inset card.
const PLAYER_OPTIONS = { presentation: 'fullScreenModal' };

export function RootNavigator({ navigationRef }) {
  const { scheme, colors, direction } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  const navigationTheme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.page },
  };
  const pageOptions = { animation: isMotionReduced ? 'none' : 'simple_push' };
  const sheetOptions = {
    presentation: 'transparentModal',
    animation: isMotionReduced ? 'none' : 'fade',
  };
  const renderWithToast = ({ children }) => (
    <ToastOutlet bottomInset={insets.bottom}>{children}</ToastOutlet>
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      direction={direction}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animationDuration: TRANSITION_MS }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Group screenOptions={pageOptions} screenLayout={renderWithToast}>
          <Stack.Screen name="VideoDetail" component={VideoDetail} />
          <Stack.Screen name="Player" component={VideoPlayback} options={PLAYER_OPTIONS} />
        </Stack.Group>
        <Stack.Group screenOptions={sheetOptions} screenLayout={renderWithToast}>
          <Stack.Screen name="Options" component={OptionsSheet} />
          <Stack.Screen name="Picker" component={PickerSheet} />
          <Stack.Screen name="Account" component={AccountSheet} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
