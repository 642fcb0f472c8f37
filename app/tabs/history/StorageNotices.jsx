import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { NoticeBox } from '../../../components/NoticeBox.jsx';
import { useEngine, useHistory } from '../../appContext.js';
import { useAnnouncement } from '../../useAnnouncement.js';

/** Storage failures that leave the list usable. */
export function StorageNotices() {
  const { t } = useTranslation();
  const engine = useEngine();
  const loadMessage = useHistory((history) => history.loadError) && t('history.partialLoadError');
  const removalMessage = useHistory((history) => history.removalError) && t('history.removeFailed');
  useAnnouncement(removalMessage ?? loadMessage);
  if (!loadMessage && !removalMessage) return null;

  return (
    <View className="gap-2 px-4 pt-2">
      {loadMessage && (
        <NoticeBox message={loadMessage}>
          <Button
            isCompact
            variant="danger"
            label={t('common.retry')}
            onPress={engine.history.retryLoad}
          />
        </NoticeBox>
      )}
      {removalMessage && <NoticeBox message={removalMessage} />}
    </View>
  );
}
