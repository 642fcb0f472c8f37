import { ActivityIndicator } from 'react-native';
import { useTheme } from '../style/ThemeProvider.jsx';

/** Decorative: the control or text beside it reports the busy state. */
export function Spinner({ tone = 'accent' }) {
  const { colors } = useTheme();
  return <ActivityIndicator aria-hidden color={colors[tone]} />;
}
