import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button.jsx';
import { useServices } from './appContext.js';

/** Opens the app's page in the system settings, where a denied permission can be granted. */
export function OpenSettingsButton() {
  const { t } = useTranslation();
  const { links } = useServices();
  return (
    <Button
      isCompact
      icon="settings"
      label={t('common.openSettings')}
      onPress={() => links.openAppSettings()}
    />
  );
}
