import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../locales/describeError.js';
import { useAnnouncement } from './useAnnouncement.js';

/** Wraps `action` for a button: `runAction` never rejects, and a failure is announced. */
export function useAsyncAction(action) {
  const { t } = useTranslation();
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);
  useAnnouncement(errorMessage);

  async function runAction() {
    setIsBusy(true);
    setErrorMessage(null);
    try {
      await action();
    } catch (error) {
      setErrorMessage(describeError(t, error));
    }
    setIsBusy(false);
  }

  return { runAction, isBusy, errorMessage };
}
