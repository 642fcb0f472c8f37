import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { SectionHeading } from '../../../components/SectionHeading.jsx';
import { useHistory } from '../../appContext.js';
import { SavedVideoRow } from '../SavedVideoRow.jsx';

export function NoDownloads() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const latestEntry = useHistory((history) => history.entries[0]);

  return (
    <EmptyState icon="download" title={t('downloads.emptyTitle')} hint={t('downloads.emptyHint')}>
      <Button
        icon="plus"
        label={t('downloads.addLink')}
        onPress={() => navigation.navigate('Home')}
      />
      {latestEntry && (
        <View className="-mx-2 gap-2 self-stretch pt-4">
          <SectionHeading>{t('downloads.lastSaved')}</SectionHeading>
          <SavedVideoRow entry={latestEntry} />
        </View>
      )}
    </EmptyState>
  );
}
