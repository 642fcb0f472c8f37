import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Toast } from '../components/Toast.jsx';
import { useServices } from './appContext.js';

const DEFAULT_DURATION_MS = 4000;

const CurrentToastContext = createContext(null);
const ShowToastContext = createContext(null);

/** Returns `showToast({ message, actionLabel, onAction, durationMs })`. It replaces any other. */
export function useToast() {
  return useContext(ShowToastContext);
}

export function ToastProvider({ children }) {
  const { announcer } = useServices();
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) return undefined;
    announcer.announce(toast.message);
    const timer = setTimeout(() => setToast(null), toast.durationMs ?? DEFAULT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [announcer, toast]);

  return (
    <ShowToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

/** Draws the toast inside the focused screen, because native modals cover the app's root view. */
export function ToastOutlet({ bottomInset = 0, children }) {
  const toast = useContext(CurrentToastContext);
  const showToast = useToast();
  const isFocused = useIsFocused();

  function runAction() {
    showToast(null);
    toast.onAction();
  }

  return (
    <>
      {children}
      {toast && isFocused && (
        <View className="absolute end-4 start-4 mb-3" style={{ bottom: bottomInset }}>
          <Toast message={toast.message} actionLabel={toast.actionLabel} onAction={runAction} />
        </View>
      )}
    </>
  );
}
