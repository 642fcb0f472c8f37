import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Button } from '../../../components/Button.jsx';
import { NoticeBox } from '../../../components/NoticeBox.jsx';
import { SheetFrame } from '../../../components/SheetFrame.jsx';
import { useEngine } from '../../appContext.js';
import { useAnnouncement } from '../../useAnnouncement.js';
import { useAsyncAction } from '../../useAsyncAction.js';

// A question replaces the form. As a dialog, it would make iOS dismiss two modals at once.
function QuestionSheet({ title, message, onClose, children }) {
  useAnnouncement(title);
  return (
    <SheetFrame title={title} onClose={onClose}>
      <AppText tone="soft">{message}</AppText>
      <View className="gap-2">{children}</View>
    </SheetFrame>
  );
}

export function DiscardQuestion({ onDiscard, onClose }) {
  const { t } = useTranslation();
  return (
    <QuestionSheet
      title={t('account.discardTitle')}
      message={t('account.discardMessage')}
      onClose={onClose}
    >
      <Button label={t('account.keepEditing')} onPress={onClose} />
      <Button variant="dangerTinted" label={t('account.discard')} onPress={onDiscard} />
    </QuestionSheet>
  );
}

/** Asks before `entryCount` entries of another account are added to the current one. */
export function AdoptionQuestion({ entryCount, onClose }) {
  const { t } = useTranslation();
  const engine = useEngine();
  const { runAction, isBusy, errorMessage } = useAsyncAction(async () => {
    await engine.sync.adoptForeignEntries();
    onClose();
  });

  return (
    <QuestionSheet
      title={t('account.adoptTitle')}
      message={t('account.adoptMessage', { count: entryCount })}
      onClose={onClose}
    >
      {errorMessage && <NoticeBox message={errorMessage} />}
      <Button label={t('account.adopt')} isBusy={isBusy} onPress={runAction} />
      <Button variant="neutral" label={t('account.keepLocal')} onPress={onClose} />
    </QuestionSheet>
  );
}
