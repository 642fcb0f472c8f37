import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Screen } from '../../../components/Screen.jsx';
import { ScreenHeader } from '../../../components/ScreenHeader.jsx';
import { AboutGroup } from './AboutGroup.jsx';
import { AccountCard } from './AccountCard.jsx';
import { AppearanceGroup } from './AppearanceGroup.jsx';
import { PrivacyGroup } from './PrivacyGroup.jsx';
import { SavingGroup } from './SavingGroup.jsx';

export function SettingsTab() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('common.tabs.settings')} />
      {/* A dialog's taps pass through this view, which would spend the first on the keyboard. */}
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-6 px-4 pb-6">
        <AccountCard />
        <SavingGroup />
        <AppearanceGroup />
        <PrivacyGroup />
        <AboutGroup />
      </ScrollView>
    </Screen>
  );
}
