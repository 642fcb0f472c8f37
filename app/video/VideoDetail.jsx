import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText.jsx';
import { Button } from '../../components/Button.jsx';
import { EmptyState } from '../../components/EmptyState.jsx';
import { Screen } from '../../components/Screen.jsx';
import { ScreenHeader } from '../../components/ScreenHeader.jsx';
import { Thumbnail } from '../../components/Thumbnail.jsx';
import { TitleText } from '../../components/TitleText.jsx';
import { useEngine, useFormatters, useHistory } from '../appContext.js';
import { closeScreen, openTab } from '../navigation/routes.js';
import { HistoryLoadState } from '../tabs/history/HistoryLoadState.jsx';
import { EntryActions } from './EntryActions.jsx';
import { EntryFacts } from './EntryFacts.jsx';

// A longer title gets smaller type, so that Play stays near the top.
const MAX_LARGE_TITLE_LENGTH = 80;

function EntryContent({ entry, onRemove }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const engine = useEngine();
  const { formatVideoDuration } = useFormatters();

  return (
    <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
      <View className="gap-4 px-4 pb-6">
        <Thumbnail
          isUncropped
          uri={engine.history.getThumbnailUri(entry)}
          durationLabel={formatVideoDuration(entry.durationSec)}
          className="aspect-video w-full rounded-xl"
        />
        <TitleText
          selectable
          variant={entry.title.length > MAX_LARGE_TITLE_LENGTH ? 'strong' : 'dialogTitle'}
        >
          {entry.title}
        </TitleText>
        <EntryActions entry={entry} />
        <EntryFacts entry={entry} />
        <View className="gap-2">
          <Button
            variant="dangerTinted"
            icon="trash-2"
            label={t('video.remove')}
            onPress={onRemove}
          />
          <AppText variant="detail" tone="soft" className="text-center">
            {t('video.removeHint')}
          </AppText>
        </View>
      </View>
    </ScrollView>
  );
}

export function VideoDetail({ navigation, route }) {
  const { entryId } = route.params;
  const { t } = useTranslation();
  const engine = useEngine();
  const entry = useHistory((history) => history.getEntry(entryId));
  const isLoaded = useHistory((history) => history.isLoaded);

  function removeEntry() {
    engine.history.removeEntry(entryId);
    // Undo is on the History tab, and a notification can open this screen above any tab.
    openTab(navigation, 'History');
  }

  function renderBody() {
    if (entry) return <EntryContent key={entryId} entry={entry} onRemove={removeEntry} />;
    if (!isLoaded) return <HistoryLoadState />;
    return <EmptyState icon="film" title={t('video.removedTitle')} hint={t('video.removedHint')} />;
  }

  return (
    <Screen>
      <ScreenHeader title={t('video.title')} onBack={() => closeScreen(navigation)} />
      {renderBody()}
    </Screen>
  );
}
