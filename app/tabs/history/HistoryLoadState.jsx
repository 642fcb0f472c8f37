import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Button } from '../../../components/Button.jsx';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { Spinner } from '../../../components/Spinner.jsx';
import { useEngine, useHistory } from '../../appContext.js';
import { useAnnouncement } from '../../useAnnouncement.js';

/** Fills a screen while history is being read, or after the read has failed. */
export function HistoryLoadState() {
  const { t } = useTranslation();
  const engine = useEngine();
  const loadError = useHistory((history) => history.loadError);
  useAnnouncement(loadError && t('history.loadErrorTitle'));

  if (loadError) {
    return (
      <EmptyState
        icon="alert-triangle"
        title={t('history.loadErrorTitle')}
        hint={t('history.loadErrorHint')}
      >
        <Button icon="refresh-cw" label={t('common.retry')} onPress={engine.history.retryLoad} />
      </EmptyState>
    );
  }
  return (
    <View role="status" className="flex-1 items-center justify-center gap-3">
      <Spinner />
      <AppText variant="secondary" tone="soft">
        {t('history.loading')}
      </AppText>
    </View>
  );
}
