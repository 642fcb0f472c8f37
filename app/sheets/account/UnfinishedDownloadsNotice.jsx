import { useTranslation } from 'react-i18next';
import { NoticeBox } from '../../../components/NoticeBox.jsx';
import { countUnfinishedDownloads } from '../../../store/selectors.js';
import { useDownloads } from '../../appContext.js';

export function UnfinishedDownloadsNotice() {
  const { t } = useTranslation();
  const count = useDownloads((downloads) => countUnfinishedDownloads(downloads.items));
  if (count === 0) return null;
  return <NoticeBox icon="alert-triangle" message={t('account.unfinishedDownloads', { count })} />;
}
