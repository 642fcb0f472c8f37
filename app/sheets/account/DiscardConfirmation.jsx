import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Button } from '../../../components/Button.jsx';
import { SheetFrame } from '../../../components/SheetFrame.jsx';
import { useAnnouncement } from '../../useAnnouncement.js';

/** Replaces the form. As a dialog, it would make iOS dismiss two modals at once. */
export function DiscardConfirmation({ onDiscard, onClose }) {
  const { t } = useTranslation();
  const title = t('account.discardTitle');
  useAnnouncement(title);

  return (
    <SheetFrame title={title} onClose={onClose}>
      <AppText tone="soft">{t('account.discardMessage')}</AppText>
      <View className="gap-2">
        <Button label={t('account.keepEditing')} onPress={onClose} />
        <Button variant="dangerTinted" label={t('account.discard')} onPress={onDiscard} />
      </View>
    </SheetFrame>
  );
}
