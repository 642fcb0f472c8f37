import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionTile } from '../../components/ActionTile.jsx';
import { Button } from '../../components/Button.jsx';
import { NoticeBox } from '../../components/NoticeBox.jsx';
import { useServices } from '../appContext.js';
import { OpenSettingsButton } from '../OpenSettingsButton.jsx';
import { useToast } from '../ToastProvider.jsx';
import { usePlayback } from './usePlayback.js';
import { useSaveAgain } from './useSaveAgain.js';

export function EntryActions({ entry }) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showToast = useToast();
  const { playVideo, shareVideo, fileStatus, failureMessage } = usePlayback(entry);
  const saveAgain = useSaveAgain(entry);

  async function copyLink() {
    await clipboard.writeText(entry.sourceUrl);
    showToast(t('video.linkCopied'));
  }

  return (
    <View className="gap-2">
      <Button icon="play" label={t('common.play')} onPress={playVideo} />
      {fileStatus === 'missing' && (
        <NoticeBox title={failureMessage} message={t('video.missingHint')} />
      )}
      {fileStatus === 'unreadable' && (
        <NoticeBox title={failureMessage} message={t('video.unreadableHint')}>
          <OpenSettingsButton />
        </NoticeBox>
      )}
      {saveAgain.errorMessage && <NoticeBox message={saveAgain.errorMessage} />}
      <View className="flex-row flex-wrap gap-2">
        <ActionTile
          icon="download"
          label={t('video.saveAgain')}
          isBusy={saveAgain.isBusy}
          onPress={saveAgain.runAction}
        />
        <ActionTile icon="copy" label={t('video.copyLink')} onPress={copyLink} />
        <ActionTile icon="share-2" label={t('video.share')} onPress={shareVideo} />
      </View>
    </View>
  );
}
