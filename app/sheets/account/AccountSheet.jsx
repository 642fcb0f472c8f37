import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetFrame } from '../../../components/SheetFrame.jsx';
import { ignoreFailure } from '../../../engine/ignoreFailure.js';
import { useEngine } from '../../appContext.js';
import { useToast } from '../../ToastProvider.jsx';
import { AccountSteps } from './AccountSteps.jsx';
import { AdoptionQuestion, DiscardQuestion } from './QuestionSheets.jsx';
import { useAccountForm } from './useAccountForm.js';

export function AccountSheet({ navigation, route }) {
  const { t } = useTranslation();
  const engine = useEngine();
  const showToast = useToast();
  // Null until the user has signed in.
  const [foreignEntryCount, setForeignEntryCount] = useState(null);
  const [blockedAction, setBlockedAction] = useState(null);

  function closeSheet() {
    if (navigation.isFocused()) navigation.goBack();
  }

  async function finishSignIn(message) {
    // While history is unreadable nothing syncs, so there is nothing to ask.
    const entryCount = await engine.sync.countForeignEntries().catch(() => 0);
    // A toast would cover the buttons of the question.
    showToast(entryCount === 0 ? { message } : null);
    setForeignEntryCount(entryCount);
  }

  const accountForm = useAccountForm({
    initialStepName: route.params?.stepName ?? 'create',
    onSignedIn: finishSignIn,
  });
  const hasUnsentText = accountForm.form.formState.isDirty && foreignEntryCount === null;
  usePreventRemove(hasUnsentText, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    ignoreFailure(engine.account.refreshServerConfig());
  }, [engine]);

  useEffect(() => {
    if (foreignEntryCount === 0) navigation.goBack();
  }, [foreignEntryCount, navigation]);

  if (foreignEntryCount > 0) {
    return <AdoptionQuestion entryCount={foreignEntryCount} onClose={closeSheet} />;
  }
  if (blockedAction) {
    return (
      <DiscardQuestion
        onDiscard={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    );
  }
  return (
    <SheetFrame
      title={accountForm.step.isReset ? t('account.resetTitle') : t('account.title')}
      onClose={closeSheet}
    >
      <AccountSteps accountForm={accountForm} onSignedIn={finishSignIn} />
    </SheetFrame>
  );
}
