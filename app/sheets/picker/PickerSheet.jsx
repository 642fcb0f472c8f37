import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Button } from '../../../components/Button.jsx';
import { SheetFrame } from '../../../components/SheetFrame.jsx';
import { useFormatters } from '../../appContext.js';
import { closeScreen } from '../../navigation/routes.js';
import { RequestNotice } from '../RequestNotice.jsx';
import { useDownloadRequest } from '../useDownloadRequest.js';
import { PickerFooter } from './PickerFooter.jsx';
import { PickerRow } from './PickerRow.jsx';

export function PickerSheet({ navigation, route }) {
  const { videoInfo } = route.params;
  const { t } = useTranslation();
  const { formatAddress, formatDetails } = useFormatters();
  const request = useDownloadRequest(videoInfo);
  const [selectedItems, setSelectedItems] = useState([]);
  const allItems = videoInfo.items.map(({ item }) => item);
  const isAllSelected = selectedItems.length === allItems.length;

  function toggleItem(item) {
    setSelectedItems((items) =>
      items.includes(item)
        ? items.filter((selectedItem) => selectedItem !== item)
        : [...items, item].sort((first, second) => first - second),
    );
  }

  return (
    <SheetFrame
      title={t('options.picker.title')}
      onClose={() => closeScreen(navigation)}
      footer={
        <PickerFooter videoInfo={videoInfo} selectedItems={selectedItems} request={request} />
      }
    >
      <View className="-mb-2 flex-row flex-wrap items-center justify-between">
        <AppText variant="secondary" tone="soft" className="max-w-full">
          {formatDetails([
            formatAddress(videoInfo.site),
            t('options.picker.videoCount', { count: allItems.length }),
          ])}
        </AppText>
        <Button
          isCompact
          variant="plain"
          label={t(isAllSelected ? 'options.picker.selectNone' : 'options.picker.selectAll')}
          className="-me-3"
          onPress={() => setSelectedItems(isAllSelected ? [] : allItems)}
        />
      </View>
      <RequestNotice request={request} />
      <View className="gap-2">
        {videoInfo.items.map((pageItem) => (
          <PickerRow
            key={pageItem.item}
            pageItem={pageItem}
            isSelected={selectedItems.includes(pageItem.item)}
            onPress={() => toggleItem(pageItem.item)}
          />
        ))}
      </View>
    </SheetFrame>
  );
}
