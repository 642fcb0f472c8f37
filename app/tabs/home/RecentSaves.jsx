import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '../../../components/Button.jsx';
import { SectionHeading } from '../../../components/SectionHeading.jsx';
import { useHistory } from '../../appContext.js';
import { SavedVideoRow } from '../SavedVideoRow.jsx';

const RECENT_ENTRY_COUNT = 3;

export function RecentSaves() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = useHistory(useShallow((history) => history.entries.slice(0, RECENT_ENTRY_COUNT)));

  return (
    <View className="-mt-2">
      <View className="flex-row flex-wrap items-center justify-between">
        <SectionHeading>{t('home.recentHeading')}</SectionHeading>
        <Button
          isCompact
          variant="plain"
          label={t('home.seeAll')}
          className="-me-3"
          onPress={() => navigation.navigate('History')}
        />
      </View>
      <View className="gap-2">
        {entries.map((entry) => (
          <SavedVideoRow key={entry.id} entry={entry} />
        ))}
      </View>
    </View>
  );
}
