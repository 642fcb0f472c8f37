import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '../../components/Button.jsx';
import { NoticeBox } from '../../components/NoticeBox.jsx';
import { useSession } from '../appContext.js';
import { useAnnouncement } from '../useAnnouncement.js';

export function SessionExpiredNotice({ onSignIn }) {
  const { t } = useTranslation();
  const isExpired = useSession((session) => session.sessionExpired);
  const dismissNotice = useSession((session) => session.dismissSessionExpired);
  useAnnouncement(isExpired && t('common.sessionExpired.title'));
  if (!isExpired) return null;

  function startSignIn() {
    dismissNotice();
    onSignIn();
  }

  return (
    <ScrollView
      alwaysBounceVertical={false}
      className="max-h-[50%] grow-0"
      contentContainerClassName="px-4 py-2"
    >
      <NoticeBox
        tone="accent"
        icon="user"
        title={t('common.sessionExpired.title')}
        message={t('common.sessionExpired.message')}
      >
        <Button isCompact variant="plain" label={t('common.dismiss')} onPress={dismissNotice} />
        <Button isCompact label={t('common.sessionExpired.signIn')} onPress={startSignIn} />
      </NoticeBox>
    </ScrollView>
  );
}
