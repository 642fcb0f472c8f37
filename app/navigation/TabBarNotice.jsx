import { ScrollView } from 'react-native';
import { NoticeBox } from '../../components/NoticeBox.jsx';
import { useAnnouncement } from '../useAnnouncement.js';

/** A NoticeBox above the tab bar. With large text it scrolls within half of the screen. */
export function TabBarNotice(noticeProps) {
  useAnnouncement(noticeProps.title);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      className="max-h-[50%] grow-0"
      contentContainerClassName="px-4 py-2"
    >
      <NoticeBox tone="accent" {...noticeProps} />
    </ScrollView>
  );
}
