import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { getTextBasisStyle } from '../../../style/textBasis.js';
import { useFormatters } from '../../appContext.js';

const BLOCKER_KEYS = { quota: 'options.noQuotaReason', permission: 'options.noPermissionReason' };

function useOptionText(option, blocker) {
  const { t } = useTranslation();
  const { formatDetails, formatQuality, formatSize } = useFormatters();
  const { quality, height, sizeBytes, available, needsConversion } = option;
  const qualityName = formatQuality({ quality });
  if (!available) return { name: qualityName, size: t('options.notAvailable') };

  const heightLabel = formatQuality(option);
  const isBest = quality === 'best';
  const notes = [
    !isBest && heightLabel !== quality && t('options.lowerHeight', { height: heightLabel }),
    needsConversion && t('options.needsConversion'),
  ];
  return {
    name: isBest && height ? t('options.bestWithHeight', { height: heightLabel }) : qualityName,
    size: sizeBytes ? formatSize(sizeBytes) : t('options.sizeUnknown'),
    note: blocker ? t(BLOCKER_KEYS[blocker]) : formatDetails(notes),
  };
}

export function QualityRow({ option, blocker, onPress }) {
  const { t } = useTranslation();
  const { formatDetails } = useFormatters();
  const { name, size, note } = useOptionText(option, blocker);
  const isEnabled = option.available && !blocker;
  const textTone = isEnabled ? 'ink' : 'soft';

  return (
    <Pressable
      role="button"
      aria-label={t('options.download', { details: formatDetails([name, size, note]) })}
      disabled={!isEnabled}
      className="min-h-[60px] flex-row items-center gap-3 py-2.5 active:opacity-60"
      onPress={onPress}
    >
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <View style={getTextBasisStyle(100)}>
          <AppText variant="strong" tone={textTone}>
            {name}
          </AppText>
          {Boolean(note) && (
            <AppText variant="detail" tone="soft">
              {note}
            </AppText>
          )}
        </View>
        <AppText variant="secondary" tone={textTone}>
          {size}
        </AppText>
      </View>
      <View
        className={clsx(
          'size-9 items-center justify-center rounded-full',
          isEnabled ? 'bg-accent' : 'bg-divider',
        )}
      >
        <Icon
          name={option.available ? 'arrow-down' : 'minus'}
          size={20}
          tone={isEnabled ? 'inverse' : 'soft'}
        />
      </View>
    </Pressable>
  );
}
