import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A page that starts below the status bar. The tab bar or the content takes the bottom inset. */
export function Screen({ children }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: insets.top, paddingHorizontal: Math.max(insets.left, insets.right) }}
    >
      {children}
    </View>
  );
}
