import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TabButton } from '../../components/TabButton.jsx';
import { countUnfinishedDownloads, isFailedDownload } from '../../store/selectors.js';
import { useDownloads, useFormatters } from '../appContext.js';

const TABS = {
  Home: { icon: 'home', labelKey: 'common.tabs.home' },
  Downloads: { icon: 'download', labelKey: 'common.tabs.downloads' },
  History: { icon: 'clock', labelKey: 'common.tabs.history' },
  Settings: { icon: 'settings', labelKey: 'common.tabs.settings' },
};

/** Returns TabButton props that count the unfinished downloads or, without any, the failed ones. */
function useDownloadsBadge() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const unfinishedCount = useDownloads(({ items }) => countUnfinishedDownloads(items));
  const failedCount = useDownloads(({ items }) => items.filter(isFailedDownload).length);
  const isBadgeAlert = unfinishedCount === 0;
  const count = isBadgeAlert ? failedCount : unfinishedCount;
  if (count === 0) return null;
  return {
    badge: formatNumber(count),
    isBadgeAlert,
    'aria-label': t(isBadgeAlert ? 'common.downloadsTabFailed' : 'common.downloadsTab', { count }),
  };
}

export function TabBar({ state, navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const downloadsBadge = useDownloadsBadge();

  function selectTab({ key, name }) {
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      className="flex-row border-t border-divider bg-page"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          icon={TABS[route.name].icon}
          label={t(TABS[route.name].labelKey)}
          isSelected={index === state.index}
          onPress={() => selectTab(route)}
          {...(route.name === 'Downloads' && downloadsBadge)}
        />
      ))}
    </View>
  );
}
