import { clsx } from 'clsx';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon.jsx';
import { VideoRow } from '../../../components/VideoRow.jsx';
import { useFormatters } from '../../appContext.js';

export function PickerRow({ pageItem, isSelected, onPress }) {
  const { formatVideoDuration } = useFormatters();
  const checkMark = (
    <View
      className={clsx(
        'size-6 items-center justify-center rounded-full border-2',
        isSelected ? 'border-accent bg-accent' : 'border-soft bg-transparent',
      )}
    >
      {isSelected && <Icon name="check" size={16} tone="inverse" />}
    </View>
  );

  return (
    <VideoRow
      role="checkbox"
      aria-checked={isSelected}
      title={pageItem.title}
      thumbnailUri={pageItem.thumbnailUrl}
      durationLabel={formatVideoDuration(pageItem.durationSec)}
      trailing={checkMark}
      onPress={onPress}
    />
  );
}
