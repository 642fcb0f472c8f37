import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.jsx';
import { useSession } from '../appContext.js';
import { TabBarNotice } from './TabBarNotice.jsx';

export function SessionExpiredNotice({ onSignIn }) {
  const { t } = useTranslation();
  const isExpired = useSession((session) => session.sessionExpired);
  const dismissNotice = useSession((session) => session.dismissSessionExpired);
  if (!isExpired) return null;

  function startSignIn() {
    dismissNotice();
    onSignIn();
  }

  return (
    <TabBarNotice
      icon="user"
      title={t('common.sessionExpired.title')}
      message={t('common.sessionExpired.message')}
    >
      <Button isCompact variant="plain" label={t('common.dismiss')} onPress={dismissNotice} />
      <Button isCompact label={t('common.sessionExpired.signIn')} onPress={startSignIn} />
    </TabBarNotice>
  );
}
