import { JOB_LIFETIME_MS } from '@stowreel/contract';
import { useTranslation } from 'react-i18next';
import { DividedPanel } from '../../../components/DividedPanel.jsx';
import { SettingsRow } from '../../../components/SettingsRow.jsx';
import { useHasAccount } from '../../sheets/account/useHasAccount.js';
import { GuestDeletionRow } from './GuestDeletionRow.jsx';
import { ServerPageRow } from './ServerPageRow.jsx';

const RETENTION_HOURS = JOB_LIFETIME_MS / (60 * 60 * 1000);

export function PrivacyGroup() {
  const { t } = useTranslation();
  const hasAccount = useHasAccount();

  return (
    <DividedPanel heading={t('settings.privacy')}>
      <SettingsRow
        icon="eye-off"
        title={t('settings.noTracking')}
        note={t('settings.noTrackingNote')}
      />
      <SettingsRow
        icon="server"
        title={t('settings.serverCopies', { hours: RETENTION_HOURS })}
        note={t('settings.serverCopiesNote', { hours: RETENTION_HOURS })}
      />
      <SettingsRow
        icon="smartphone"
        title={t('settings.historyPrivacy')}
        note={t('settings.historyPrivacyNote')}
      />
      <ServerPageRow icon="file-text" title={t('settings.privacyPage')} path="/privacy" />
      {!hasAccount && <GuestDeletionRow />}
    </DividedPanel>
  );
}
