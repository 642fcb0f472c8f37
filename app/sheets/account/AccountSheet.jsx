import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetFrame } from '../../../components/SheetFrame.jsx';
import { ignoreFailure } from '../../../engine/ignoreFailure.js';
import { useEngine } from '../../appContext.js';
import { closeScreen } from '../../navigation/routes.js';
import { AccountSteps } from './AccountSteps.jsx';
import { DiscardConfirmation } from './DiscardConfirmation.jsx';
import { useAccountForm } from './useAccountForm.js';
import { useHasAccount } from './useHasAccount.js';

export function AccountSheet({ navigation, route }) {
  const { t } = useTranslation();
  const engine = useEngine();
  const hasAccount = useHasAccount();
  const isFocused = useIsFocused();
  const [blockedAction, setBlockedAction] = useState(null);
  const accountForm = useAccountForm(route.params?.stepName ?? 'create');
  const hasUnsentText = accountForm.form.formState.isDirty && !hasAccount;
  usePreventRemove(hasUnsentText, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    ignoreFailure(engine.account.refreshServerConfig());
  }, [engine]);

  // `goBack` closes the top screen, and a share can have opened another one above this sheet.
  useEffect(() => {
    if (hasAccount && isFocused) navigation.goBack();
  }, [hasAccount, isFocused, navigation]);

  if (blockedAction) {
    return (
      <DiscardConfirmation
        onDiscard={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    );
  }
  return (
    <SheetFrame
      title={accountForm.step.isReset ? t('account.resetTitle') : t('account.title')}
      onClose={() => closeScreen(navigation)}
    >
      <AccountSteps accountForm={accountForm} />
    </SheetFrame>
  );
}
