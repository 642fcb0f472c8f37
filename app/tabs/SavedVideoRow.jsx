import { VideoRow } from '../../components/VideoRow.jsx';
import { useEntryRowProps } from './useEntryRowProps.js';

/** A history entry outside the History tab: without its site, and not removable. */
export function SavedVideoRow({ entry }) {
  const rowProps = useEntryRowProps(entry);
  return <VideoRow {...rowProps} />;
}
