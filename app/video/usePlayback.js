import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEngine } from '../appContext.js';
import { useAnnouncement } from '../useAnnouncement.js';

const FAILURE_KEYS = { missing: 'video.missingTitle', unreadable: 'video.unreadableTitle' };

/** Plays or shares the gallery file of `entry`. `fileStatus` is the result of the last attempt. */
export function usePlayback(entry) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const engine = useEngine();
  const [fileStatus, setFileStatus] = useState(null);
  const isCallingRef = useRef(false);
  const failureMessage = fileStatus in FAILURE_KEYS ? t(FAILURE_KEYS[fileStatus]) : null;
  useAnnouncement(failureMessage);

  async function callGallery(galleryAction) {
    // Android rejects a second player or share sheet, which a double tap would report as a failure.
    if (isCallingRef.current) return;
    isCallingRef.current = true;
    const { status, uri } = await galleryAction(entry.id);
    isCallingRef.current = false;
    setFileStatus(status);
    if (status === 'playable') navigation.navigate('Player', { uri, title: entry.title });
  }

  return {
    playVideo: () => callGallery(engine.history.playEntry),
    shareVideo: () => callGallery(engine.history.shareEntry),
    fileStatus,
    failureMessage,
  };
}
