import { useNavigation } from '@react-navigation/native';
import { VideoRow } from '../../components/VideoRow.jsx';
import { useEngine, useFormatters } from '../appContext.js';

/** A short form of a history entry, which opens its Video detail. */
export function SavedVideoRow({ entry }) {
  const navigation = useNavigation();
  const engine = useEngine();
  const { formatDay, formatDetails, formatQuality, formatSize, formatVideoDuration } =
    useFormatters();
  return (
    <VideoRow
      title={entry.title}
      thumbnailUri={engine.history.getThumbnailUri(entry)}
      qualityLabel={formatQuality(entry)}
      durationLabel={formatVideoDuration(entry.durationSec)}
      details={[formatDetails([formatSize(entry.sizeBytes), formatDay(entry.savedAt)])]}
      onPress={() => navigation.navigate('VideoDetail', { entryId: entry.id })}
    />
  );
}
