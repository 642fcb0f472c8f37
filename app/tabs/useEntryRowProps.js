import { useNavigation } from '@react-navigation/native';
import { useEngine, useFormatters } from '../appContext.js';

/** Returns the VideoRow props that show the history entry `entry` and open its Video detail. */
export function useEntryRowProps(entry) {
  const navigation = useNavigation();
  const engine = useEngine();
  const { formatDay, formatDetails, formatQuality, formatSize, formatVideoDuration } =
    useFormatters();
  return {
    title: entry.title,
    thumbnailUri: engine.history.getThumbnailUri(entry),
    qualityLabel: formatQuality(entry),
    durationLabel: formatVideoDuration(entry.durationSec),
    details: [formatDetails([formatSize(entry.sizeBytes), formatDay(entry.savedAt)])],
    onPress: () => navigation.navigate('VideoDetail', { entryId: entry.id }),
  };
}
