import { useIsFocused } from '@react-navigation/native';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeScope } from '../style/ThemeProvider.jsx';

/** A transparent window above the navigator, shown while mounted. Android's Back calls `onClose`. */
export function Overlay({ label, onClose, children }) {
  // A share or a notification can open another screen, which this window would cover.
  const isFocused = useIsFocused();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isFocused}
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <ThemeScope>{children}</ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
