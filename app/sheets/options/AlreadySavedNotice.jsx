import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.jsx';
import { NoticeBox } from '../../../components/NoticeBox.jsx';
import { useFormatters } from '../../appContext.js';
import { usePlayback } from '../../video/usePlayback.js';

export function AlreadySavedNotice({ entry }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { playVideo, failureMessage } = usePlayback(entry);
  return (
    <NoticeBox
      tone="accent"
      icon="check-circle"
      title={t('options.alreadySaved', { date: formatDay(entry.savedAt) })}
      message={failureMessage}
    >
      <Button isCompact icon="play" label={t('common.play')} onPress={playVideo} />
    </NoticeBox>
  );
}
