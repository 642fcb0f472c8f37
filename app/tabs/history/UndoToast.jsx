import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Toast } from '../../../components/Toast.jsx';
import { useEngine } from '../../appContext.js';
import { useAnnouncement } from '../../useAnnouncement.js';

/** Mounted exactly while a removal can be undone, which a timed toast could not guarantee. */
export function UndoToast() {
  const { t } = useTranslation();
  const engine = useEngine();
  const message = t('history.removed');
  useAnnouncement(message);

  return (
    <View className="absolute bottom-3 end-4 start-4">
      <Toast
        message={message}
        actionLabel={t('history.undo')}
        onAction={engine.history.undoRemoval}
      />
    </View>
  );
}
