import { QUALITIES } from '@stowreel/contract';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Pill } from '../../../components/Pill.jsx';
import { SearchField } from '../../../components/SearchField.jsx';
import { listSites } from '../../../store/history/entrySearch.js';
import { useFormatters } from '../../appContext.js';

// The search field finds the less frequent sites.
const MAX_SITE_PILLS = 20;

export function FilterBar({ entries, filters, onChange }) {
  const { t } = useTranslation();
  const { formatAddress, formatQuality } = useFormatters();
  const sites = useMemo(() => listSites(entries).slice(0, MAX_SITE_PILLS), [entries]);

  function renderPill(field, value, label) {
    const isSelected = filters[field] === value;
    return (
      <Pill
        key={value}
        role="checkbox"
        label={label}
        isSelected={isSelected}
        onPress={() => onChange({ [field]: isSelected ? null : value })}
      />
    );
  }

  return (
    <View className="gap-3 pb-1">
      <View className="px-4">
        <SearchField
          label={t('history.search')}
          clearLabel={t('history.clearSearch')}
          value={filters.query}
          onChangeText={(query) => onChange({ query })}
        />
      </View>
      <ScrollView
        horizontal
        role="group"
        aria-label={t('history.filters')}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="items-center gap-2 px-4"
      >
        <Pill
          role="checkbox"
          label={t('history.allFilter')}
          isSelected={!filters.site && !filters.quality}
          onPress={() => onChange({ site: null, quality: null })}
        />
        {QUALITIES.map((quality) => renderPill('quality', quality, formatQuality({ quality })))}
        <View className="h-6 w-px bg-divider" />
        {sites.map((site) => renderPill('site', site, formatAddress(site)))}
      </ScrollView>
    </View>
  );
}
