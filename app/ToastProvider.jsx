import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Toast } from '../components/Toast.jsx';
import { useServices } from './appContext.js';

const TOAST_DURATION_MS = 4000;

const CurrentToastContext = createContext(null);
const SetToastContext = createContext(null);

/** Returns `showToast(message)`, which replaces the current toast. */
export function useToast() {
  const setToast = useContext(SetToastContext);
  // A new object restarts the timeout when the same message is shown again.
  return (message) => setToast({ message });
}

export function ToastProvider({ children }) {
  const { announcer } = useServices();
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) return undefined;
    announcer.announce(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [announcer, toast]);

  return (
    <SetToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </SetToastContext>
  );
}

/** Draws the toast inside the focused screen, because native modals cover the app's root view. */
export function ToastOutlet({ bottomInset = 0, children }) {
  const toast = useContext(CurrentToastContext);
  const isFocused = useIsFocused();

  return (
    <>
      {children}
      {toast && isFocused && (
        <View className="absolute end-4 start-4 mb-3" style={{ bottom: bottomInset }}>
          <Toast message={toast.message} />
        </View>
      )}
    </>
  );
}
