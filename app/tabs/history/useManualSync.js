import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../../locales/describeError.js';
import { useEngine } from '../../appContext.js';
import { useHasAccount } from '../../sheets/account/useHasAccount.js';
import { useToast } from '../../ToastProvider.jsx';

/** `syncNow` is undefined for a guest, who has nothing to sync. */
export function useManualSync() {
  const { t } = useTranslation();
  const engine = useEngine();
  const showToast = useToast();
  const hasAccount = useHasAccount();
  const [isSyncing, setIsSyncing] = useState(false);

  async function syncNow() {
    setIsSyncing(true);
    try {
      await engine.sync.syncNow();
      showToast(t('history.synced'));
    } catch (error) {
      showToast(describeError(t, error));
    }
    setIsSyncing(false);
  }

  return { isSyncing, syncNow: hasAccount ? syncNow : undefined };
}
