import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.jsx';
import { describeError } from '../../../locales/describeError.js';
import { useEngine } from '../../appContext.js';
import { useToast } from '../../ToastProvider.jsx';

/** Replaces the picker with the Options sheet of one of its videos. */
export function SeeSizesButton({ sourceUrl, item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const engine = useEngine();
  const showToast = useToast();
  const [isBusy, setIsBusy] = useState(false);

  async function openItemOptions() {
    setIsBusy(true);
    try {
      const videoInfo = await engine.analyseLink(sourceUrl, { item });
      if (navigation.isFocused()) navigation.replace('Options', { videoInfo });
    } catch (error) {
      showToast(describeError(t, error));
    } finally {
      setIsBusy(false);
    }
  }

  return (
    <Button
      variant="tinted"
      label={t('options.picker.seeSizes')}
      isBusy={isBusy}
      className="grow"
      onPress={openItemOptions}
    />
  );
}
