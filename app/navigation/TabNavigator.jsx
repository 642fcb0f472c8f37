import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DownloadAnnouncements } from '../tabs/downloads/DownloadAnnouncements.jsx';
import { DownloadsTab } from '../tabs/downloads/DownloadsTab.jsx';
import { RunningDownloadCard } from '../tabs/downloads/RunningDownloadCard.jsx';
import { HistoryTab } from '../tabs/history/HistoryTab.jsx';
import { HomeTab } from '../tabs/home/HomeTab.jsx';
import { SettingsTab } from '../tabs/settings/SettingsTab.jsx';
import { ToastOutlet } from '../ToastProvider.jsx';
import { ForeignEntriesNotice } from './ForeignEntriesNotice.jsx';
import { SessionExpiredNotice } from './SessionExpiredNotice.jsx';
import { TabBar } from './TabBar.jsx';

const Tab = createBottomTabNavigator();

/** The cards take their own space above the tab bar, so they never cover a tab's content. */
function renderBottomArea({ state, navigation }) {
  const isDownloadsFocused = state.routes[state.index].name === 'Downloads';
  return (
    <>
      <SessionExpiredNotice
        onSignIn={() => navigation.navigate('Account', { stepName: 'signIn' })}
      />
      <ForeignEntriesNotice />
      {!isDownloadsFocused && (
        <RunningDownloadCard onOpen={() => navigation.navigate('Downloads')} />
      )}
      <TabBar state={state} navigation={navigation} />
    </>
  );
}

const renderWithToast = ({ children }) => <ToastOutlet>{children}</ToastOutlet>;

export function TabNavigator() {
  return (
    <>
      <DownloadAnnouncements />
      <Tab.Navigator
        tabBar={renderBottomArea}
        screenLayout={renderWithToast}
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen name="Home" component={HomeTab} />
        <Tab.Screen name="Downloads" component={DownloadsTab} />
        <Tab.Screen name="History" component={HistoryTab} />
        <Tab.Screen name="Settings" component={SettingsTab} />
      </Tab.Navigator>
    </>
  );
}
