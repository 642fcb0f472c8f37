import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Button } from '../../../components/Button.jsx';
import { PillGroup } from '../../../components/PillGroup.jsx';
import { useEngine, useFormatters, useSettings } from '../../appContext.js';
import { useAnnouncement } from '../../useAnnouncement.js';
import { useQualityLabels } from '../../useQualityLabels.js';
import { SeeSizesButton } from './SeeSizesButton.jsx';

// Sizes are unknown here, so the picker does not start at the largest files.
const INITIAL_QUALITY = '720p';

export function PickerFooter({ videoInfo, selectedItems, request }) {
  const { t } = useTranslation();
  const { downloads } = useEngine();
  const { formatDetails } = useFormatters();
  const defaultQuality = useSettings((settings) => settings.defaultQuality);
  const [quality, setQuality] = useState(
    defaultQuality === 'ask' ? INITIAL_QUALITY : defaultQuality,
  );
  const qualityLabels = useQualityLabels();

  const { quota, blocker, isSubmitting, submitRequest } = request;
  const count = selectedItems.length;
  const isOverQuota = !blocker && !isSubmitting && count > quota.remaining;
  const overQuotaMessage =
    isOverQuota && t('options.picker.overQuota', { count: count - quota.remaining });
  useAnnouncement(overQuotaMessage);

  return (
    <>
      <PillGroup
        label={t('options.picker.quality')}
        labelsByValue={qualityLabels}
        selectedValue={quality}
        onSelect={setQuality}
      />
      <View className="flex-row flex-wrap gap-2">
        {count === 1 && <SeeSizesButton sourceUrl={videoInfo.sourceUrl} item={selectedItems[0]} />}
        <Button
          icon="arrow-down"
          label={count > 0 ? t('options.picker.save', { count }) : t('options.picker.saveNone')}
          isBusy={isSubmitting}
          disabled={count === 0 || isOverQuota || Boolean(blocker)}
          className="grow"
          onPress={() =>
            submitRequest(() => downloads.enqueueItems(videoInfo, selectedItems, quality))
          }
        />
      </View>
      {blocker !== 'quota' && (
        <AppText variant="detail" tone={isOverQuota ? 'danger' : 'soft'} className="text-center">
          {formatDetails([
            t('common.quotaLeft', { remaining: quota.remaining, limit: quota.limit }),
            overQuotaMessage,
          ])}
        </AppText>
      )}
    </>
  );
}
