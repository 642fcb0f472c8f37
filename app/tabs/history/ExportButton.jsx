import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton.jsx';
import { useEngine } from '../../appContext.js';
import { useToast } from '../../ToastProvider.jsx';

export function ExportButton({ entries }) {
  const { t } = useTranslation();
  const engine = useEngine();
  const showToast = useToast();
  const [isExporting, setIsExporting] = useState(false);

  async function exportEntries() {
    setIsExporting(true);
    try {
      await engine.history.exportEntries(entries, {
        title: t('history.columns.title'),
        site: t('history.columns.site'),
        quality: t('history.columns.quality'),
        height: t('history.columns.height'),
        durationSec: t('history.columns.durationSec'),
        sizeBytes: t('history.columns.sizeBytes'),
        savedAt: t('history.columns.savedAt'),
        sourceUrl: t('history.columns.sourceUrl'),
      });
    } catch {
      showToast(t('history.exportFailed'));
    }
    setIsExporting(false);
  }

  return (
    <IconButton
      icon="share"
      label={t('history.export')}
      disabled={isExporting}
      onPress={exportEntries}
    />
  );
}
