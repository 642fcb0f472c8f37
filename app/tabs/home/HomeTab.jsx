import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { Screen } from '../../../components/Screen.jsx';
import { ScreenHeader } from '../../../components/ScreenHeader.jsx';
import { useHistory, useStores } from '../../appContext.js';
import { LinkCard } from './LinkCard.jsx';
import { QuickGuide } from './QuickGuide.jsx';
import { QuotaCard } from './QuotaCard.jsx';
import { RecentSaves } from './RecentSaves.jsx';

export function HomeTab() {
  const { t } = useTranslation();
  const isHistoryLoaded = useHistory((history) => history.isLoaded);
  const hasSavedVideos = useHistory((history) => history.entries.length > 0);
  const isAnalysing = useStore(useStores().linkForm, (linkForm) => linkForm.isAnalysing);
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);

  // A share can arrive while the link card is scrolled out of view.
  useEffect(() => {
    if (isAnalysing) scrollRef.current.scrollTo({ y: 0, animated: false });
  }, [isAnalysing]);

  return (
    <Screen>
      <ScreenHeader title={t('common.appName')} />
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-4 px-4 pb-6 pt-1"
        >
          <LinkCard />
          <QuotaCard />
          {isHistoryLoaded && (hasSavedVideos ? <RecentSaves /> : <QuickGuide />)}
        </ScrollView>
      </KeyboardAvoidingView>
    </Screen>
  );
}
