import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { useTheme } from '../../../style/ThemeProvider.jsx';
import { EntryRow } from './EntryRow.jsx';
import { SortButton } from './SortButton.jsx';

// Lets the last row scroll clear of the Undo toast.
const CONTENT_STYLE = { paddingBottom: 72 };

const getEntryId = (entry) => entry.id;

export function EntryList({ entryQuery, isSyncing, onSync }) {
  const { matches, filters, sortOrder, setSortOrder } = entryQuery;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const listRef = useRef(null);
  const [revealedId, setRevealedId] = useState(null);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current.scrollToTop({ animated: false });
  }, [filters, sortOrder]);

  const renderEntry = useCallback(
    ({ item }) => (
      <EntryRow entry={item} isRevealed={item.id === revealedId} setRevealedId={setRevealedId} />
    ),
    [revealedId],
  );

  return (
    <FlashList
      ref={listRef}
      data={matches}
      keyExtractor={getEntryId}
      renderItem={renderEntry}
      // Otherwise a new or restored first row is inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      onScrollBeginDrag={() => setRevealedId(null)}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_STYLE}
      ListHeaderComponent={
        <View className="flex-row flex-wrap items-center justify-between pe-2 ps-5">
          <AppText testID="history-count" aria-live="polite" variant="secondary" tone="soft">
            {t('history.videoCount', { count: matches.length })}
          </AppText>
          <SortButton sortOrder={sortOrder} onChange={setSortOrder} />
        </View>
      }
      refreshControl={
        onSync && (
          <RefreshControl
            refreshing={isSyncing}
            onRefresh={onSync}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.panel}
          />
        )
      }
    />
  );
}
