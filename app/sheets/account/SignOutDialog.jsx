import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AlertDialog } from '../../../components/AlertDialog.jsx';
import { NoticeBox } from '../../../components/NoticeBox.jsx';
import { SwitchRow } from '../../../components/SwitchRow.jsx';
import { useEngine } from '../../appContext.js';
import { useToast } from '../../ToastProvider.jsx';
import { useAsyncAction } from '../../useAsyncAction.js';
import { UnfinishedDownloadsNotice } from './UnfinishedDownloadsNotice.jsx';

export function SignOutDialog({ onClose }) {
  const { t } = useTranslation();
  const engine = useEngine();
  const showToast = useToast();
  const [clearLocalHistory, setClearLocalHistory] = useState(false);
  const { runAction, isBusy, errorMessage } = useAsyncAction(async () => {
    await engine.account.signOut({ clearLocalHistory });
    showToast(t('account.signedOut'));
    onClose();
  });

  return (
    <AlertDialog
      icon="log-out"
      title={t('account.signOutTitle')}
      message={t('account.signOutMessage')}
      action={{ label: t('account.signOut'), isBusy, onPress: runAction }}
      onClose={onClose}
    >
      <View className="border-y border-divider">
        <SwitchRow
          title={t('account.clearLocalHistory')}
          value={clearLocalHistory}
          onValueChange={setClearLocalHistory}
        />
      </View>
      <UnfinishedDownloadsNotice />
      {errorMessage && <NoticeBox message={errorMessage} />}
    </AlertDialog>
  );
}
