import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText.jsx';
import { DividedPanel } from '../../../components/DividedPanel.jsx';
import { SettingsRow } from '../../../components/SettingsRow.jsx';
import { useServices } from '../../appContext.js';
import { ServerPageRow } from './ServerPageRow.jsx';

export function AboutGroup() {
  const { t } = useTranslation();
  const { appInfo } = useServices();

  return (
    <DividedPanel heading={t('settings.about')}>
      <SettingsRow
        icon="shield"
        title={t('settings.responsibleUse')}
        note={t('common.responsibleUse')}
      />
      <ServerPageRow icon="life-buoy" title={t('settings.support')} path="/support" />
      <SettingsRow
        icon="info"
        title={t('settings.version')}
        trailing={
          <AppText selectable tone="soft">
            {appInfo.version}
          </AppText>
        }
      />
    </DividedPanel>
  );
}
