import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Screen } from '../../../components/Screen.jsx';
import { ScreenHeader } from '../../../components/ScreenHeader.jsx';
import { useSession } from '../../appContext.js';
import { AboutGroup } from './AboutGroup.jsx';
import { AccountCard } from './AccountCard.jsx';
import { AppearanceGroup } from './AppearanceGroup.jsx';
import { PrivacyGroup } from './PrivacyGroup.jsx';
import { SavingGroup } from './SavingGroup.jsx';

export function SettingsTab() {
  const { t } = useTranslation();
  const isSessionExpired = useSession((session) => session.sessionExpired);
  return (
    <Screen>
      <ScreenHeader title={t('common.tabs.settings')} />
      {/* A dialog's taps pass through this view, which would spend the first on the keyboard. */}
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-6 px-4 pb-6">
        {/* The key closes a dialog that was opened for an account whose session has ended. */}
        <AccountCard key={isSessionExpired} />
        <SavingGroup />
        <AppearanceGroup />
        <PrivacyGroup />
        <AboutGroup />
      </ScrollView>
    </Screen>
  );
}
