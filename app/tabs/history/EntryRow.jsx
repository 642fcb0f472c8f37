import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RemovableVideoRow } from '../../../components/RemovableVideoRow.jsx';
import { useEngine, useFormatters } from '../../appContext.js';
import { useEntryRowProps } from '../useEntryRowProps.js';

export const EntryRow = memo(function EntryRowContent({ entry, isRevealed, setRevealedId }) {
  const { t } = useTranslation();
  const engine = useEngine();
  const { formatAddress } = useFormatters();
  const rowProps = useEntryRowProps(entry);

  function removeEntry() {
    setRevealedId(null);
    engine.history.removeEntry(entry.id);
  }

  return (
    <View className="px-4 pb-2">
      <RemovableVideoRow
        {...rowProps}
        itemId={entry.id}
        testID="history-row"
        details={[formatAddress(entry.site), ...rowProps.details]}
        removeLabel={t('history.remove')}
        onRemove={removeEntry}
        isRevealed={isRevealed}
        onRevealChange={(shouldReveal) => setRevealedId(shouldReveal ? entry.id : null)}
      />
    </View>
  );
});
