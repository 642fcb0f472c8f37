import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon.jsx';
import { SettingsRow } from '../../../components/SettingsRow.jsx';
import { useServices } from '../../appContext.js';
import { useToast } from '../../ToastProvider.jsx';

/** Opens the backend's web page at `path` in the browser. */
export function ServerPageRow({ icon, title, path }) {
  const { t } = useTranslation();
  const { appInfo, links } = useServices();
  const showToast = useToast();

  function openPage() {
    links.openWebPage(appInfo.apiUrl + path).catch(() => showToast(t('settings.pageFailed')));
  }

  return (
    <SettingsRow
      role="link"
      icon={icon}
      title={title}
      trailing={<Icon name="external-link" size={18} tone="soft" />}
      onPress={openPage}
    />
  );
}
