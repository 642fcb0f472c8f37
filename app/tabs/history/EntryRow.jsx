import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RemovableVideoRow } from '../../../components/RemovableVideoRow.jsx';
import { useEngine, useFormatters } from '../../appContext.js';

export const EntryRow = memo(function EntryRowContent({ entry, isRevealed, setRevealedId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const engine = useEngine();
  const {
    formatAddress,
    formatDay,
    formatDetails,
    formatQuality,
    formatSize,
    formatVideoDuration,
  } = useFormatters();

  function removeEntry() {
    setRevealedId(null);
    engine.history.removeEntry(entry.id);
  }

  return (
    <View className="px-4 pb-2">
      <RemovableVideoRow
        itemId={entry.id}
        testID="history-row"
        title={entry.title}
        thumbnailUri={engine.history.getThumbnailUri(entry)}
        qualityLabel={formatQuality(entry)}
        durationLabel={formatVideoDuration(entry.durationSec)}
        details={[
          formatAddress(entry.site),
          formatDetails([formatSize(entry.sizeBytes), formatDay(entry.savedAt)]),
        ]}
        removeLabel={t('history.remove')}
        onRemove={removeEntry}
        isRevealed={isRevealed}
        onRevealChange={(shouldReveal) => setRevealedId(shouldReveal ? entry.id : null)}
        onPress={() => navigation.navigate('VideoDetail', { entryId: entry.id })}
      />
    </View>
  );
});
