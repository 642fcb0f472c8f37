import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button.jsx';
import { EmptyState } from '../components/EmptyState.jsx';
import { Screen } from '../components/Screen.jsx';
import { ScreenHeader } from '../components/ScreenHeader.jsx';

export function StartupFailure({ onRetry }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('common.appName')} />
      <EmptyState
        icon="hard-drive"
        title={t('common.startupFailure.title')}
        hint={t('common.startupFailure.hint')}
      >
        <Button icon="rotate-cw" label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
