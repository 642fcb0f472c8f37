import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.jsx';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { IconButton } from '../../../components/IconButton.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { ScreenHeader } from '../../../components/ScreenHeader.jsx';
import { useHistory } from '../../appContext.js';
import { useAnnouncement } from '../../useAnnouncement.js';
import { EntryList } from './EntryList.jsx';
import { ExportButton } from './ExportButton.jsx';
import { FilterBar } from './FilterBar.jsx';
import { HistoryLoadState } from './HistoryLoadState.jsx';
import { StorageNotices } from './StorageNotices.jsx';
import { UndoToast } from './UndoToast.jsx';
import { useEntryQuery } from './useEntryQuery.js';
import { useManualSync } from './useManualSync.js';

export function HistoryTab({ navigation }) {
  const { t } = useTranslation();
  const entries = useHistory((history) => history.entries);
  const isLoaded = useHistory((history) => history.isLoaded);
  const pendingRemovalId = useHistory((history) => history.pendingRemovalId);
  const entryQuery = useEntryQuery(entries);
  const { isSyncing, syncNow } = useManualSync();
  const { matches, filters, updateFilters, clearFilters } = entryQuery;
  const hasEntries = entries.length > 0;
  const hasMatches = matches.length > 0;
  useAnnouncement(hasEntries && !hasMatches && t('history.noMatchTitle'));

  function renderBody() {
    if (hasMatches) {
      return <EntryList entryQuery={entryQuery} isSyncing={isSyncing} onSync={syncNow} />;
    }
    if (hasEntries) {
      return (
        <EmptyState icon="search" title={t('history.noMatchTitle')} hint={t('history.noMatchHint')}>
          <Button variant="tinted" label={t('history.noMatchAction')} onPress={clearFilters} />
        </EmptyState>
      );
    }
    if (!isLoaded) return <HistoryLoadState />;
    return (
      <EmptyState icon="clock" title={t('history.emptyTitle')} hint={t('history.emptyHint')}>
        <Button
          variant="tinted"
          icon="link"
          label={t('history.emptyAction')}
          onPress={() => navigation.navigate('Home')}
        />
      </EmptyState>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('common.tabs.history')}>
        {syncNow && (
          <IconButton
            icon="refresh-cw"
            tone={isSyncing ? 'accent' : 'ink'}
            label={t('history.syncNow')}
            aria-busy={isSyncing}
            disabled={isSyncing}
            onPress={syncNow}
          />
        )}
        {hasMatches && <ExportButton entries={matches} />}
      </ScreenHeader>
      {hasEntries && <FilterBar entries={entries} filters={filters} onChange={updateFilters} />}
      {hasEntries && <StorageNotices />}
      {renderBody()}
      {pendingRemovalId && <UndoToast key={pendingRemovalId} />}
    </Screen>
  );
}
