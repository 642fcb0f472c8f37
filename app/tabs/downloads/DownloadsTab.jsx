import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { NoticeBox } from '../../../components/NoticeBox.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { ScreenHeader } from '../../../components/ScreenHeader.jsx';
import { useDownloads, useSession } from '../../appContext.js';
import { DownloadRow } from './DownloadRow.jsx';
import { NoDownloads } from './NoDownloads.jsx';
import { selectVisibleDownloads } from './useDownloadStatus.js';

const getDownloadId = (download) => download.id;
const renderDownload = ({ item }) => (
  <View className="px-4 pb-3">
    <DownloadRow download={item} />
  </View>
);

function OfflineNotice() {
  const { t } = useTranslation();
  const isOnline = useSession((session) => session.isOnline);
  if (isOnline) return null;
  return (
    <View className="px-4 pb-3">
      <NoticeBox
        tone="accent"
        icon="wifi-off"
        title={t('common.offline')}
        message={t('downloads.offlineHint')}
      />
    </View>
  );
}

export function DownloadsTab() {
  const { t } = useTranslation();
  const downloads = useDownloads(useShallow(selectVisibleDownloads));
  const listRef = useRef(null);
  useScrollToTop(listRef);

  return (
    <Screen>
      <ScreenHeader title={t('common.tabs.downloads')} />
      {downloads.length === 0 ? (
        <NoDownloads />
      ) : (
        <FlashList
          ref={listRef}
          data={downloads}
          keyExtractor={getDownloadId}
          renderItem={renderDownload}
          ListHeaderComponent={OfflineNotice}
          // The default would scroll a notice that appears above the first row out of view.
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
    </Screen>
  );
}
