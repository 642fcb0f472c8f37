import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertDialog } from '../../../components/AlertDialog.jsx';
import { Field } from '../../../components/Field.jsx';
import { NoticeBox } from '../../../components/NoticeBox.jsx';
import { useEngine } from '../../appContext.js';
import { useToast } from '../../ToastProvider.jsx';
import { useAsyncAction } from '../../useAsyncAction.js';
import { UnfinishedDownloadsNotice } from './UnfinishedDownloadsNotice.jsx';

const CONFIRMATION_WORD = 'DELETE';

const MESSAGE_KEYS = {
  account: {
    title: 'account.deleteTitle',
    message: 'account.deleteMessage',
    success: 'account.deleted',
  },
  guest: {
    title: 'account.deleteGuestTitle',
    message: 'account.deleteGuestMessage',
    success: 'account.guestDeleted',
  },
};

/** Deletes the current user's server records. `userKind` selects the wording. */
export function DeletionDialog({ userKind, onClose }) {
  const { t } = useTranslation();
  const engine = useEngine();
  const showToast = useToast();
  const [typedText, setTypedText] = useState('');
  const messageKeys = MESSAGE_KEYS[userKind];
  const isConfirmed = typedText.trim() === CONFIRMATION_WORD;
  const { runAction, isBusy, errorMessage } = useAsyncAction(async () => {
    await engine.account.deleteAccount();
    showToast(t(messageKeys.success));
    onClose();
  });

  return (
    <AlertDialog
      isDestructive
      icon="trash-2"
      title={t(messageKeys.title)}
      message={t(messageKeys.message)}
      action={{
        label: t('account.deleteConfirm'),
        disabled: !isConfirmed,
        isBusy,
        onPress: runAction,
      }}
      onClose={onClose}
    >
      <UnfinishedDownloadsNotice />
      <Field
        label={t('account.deletePrompt', { word: CONFIRMATION_WORD })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        // The word is Latin in every language.
        keyboardType="ascii-capable"
        value={typedText}
        onChangeText={setTypedText}
      />
      {errorMessage && <NoticeBox message={errorMessage} />}
    </AlertDialog>
  );
}
