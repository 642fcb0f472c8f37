import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { canCancelDownload, canRetryDownload } from '../../../store/selectors.js';
import { useEngine, useSession } from '../../appContext.js';
import { OpenSettingsButton } from '../../OpenSettingsButton.jsx';
import { usePauseControl } from './usePauseControl.js';

function RowButton(buttonProps) {
  return <Button isCompact variant="raised" className="grow" {...buttonProps} />;
}

function RunningActions({ download }) {
  const { t } = useTranslation();
  const { downloads } = useEngine();
  const pauseControl = usePauseControl(download);
  const isWaitingForWifi = download.waitReason === 'wifi' && !download.isPaused;

  return (
    <View className="flex-row flex-wrap gap-2">
      {isWaitingForWifi && (
        <RowButton
          variant="primary"
          label={t('downloads.allowMobileData')}
          onPress={() => downloads.allowMobileData(download.id)}
        />
      )}
      {pauseControl && <RowButton {...pauseControl} />}
      <RowButton
        icon="x"
        label={t('common.cancel')}
        onPress={() => downloads.cancelDownload(download.id)}
      />
    </View>
  );
}

function FailedActions({ download }) {
  const { t } = useTranslation();
  const { downloads } = useEngine();
  const hasPermission = useSession((session) => session.galleryPermission === 'granted');
  const needsPermission = download.errorCode === 'permission_denied' && !hasPermission;

  return (
    <View className="gap-2">
      {needsPermission && <OpenSettingsButton />}
      <View className="flex-row flex-wrap gap-2">
        {canRetryDownload(download) && (
          <RowButton
            variant={needsPermission ? 'raised' : 'primary'}
            icon="rotate-cw"
            label={t('common.retry')}
            onPress={() => downloads.retryDownload(download.id)}
          />
        )}
        <RowButton
          icon="x"
          label={t('common.dismiss')}
          onPress={() => downloads.dismissDownload(download.id)}
        />
      </View>
    </View>
  );
}

export function DownloadActions({ download }) {
  if (download.state === 'failed') return <FailedActions download={download} />;
  return canCancelDownload(download) ? <RunningActions download={download} /> : null;
}
