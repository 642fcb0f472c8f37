import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useServices, useSession, useStores } from '../appContext.js';
import { openTab } from '../navigation/routes.js';
import { useAvailableQuota } from '../useAvailableQuota.js';

function getBlocker({ quota, galleryPermission }) {
  if (galleryPermission === 'denied') return 'permission';
  return quota.remaining === 0 ? 'quota' : null;
}

/** The rules that the Options and Picker sheets share. `blocker` says why saving is disabled. */
export function useDownloadRequest(videoInfo) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { linkForm } = useStores();
  const quota = useAvailableQuota();
  const galleryPermission = useSession((session) => session.galleryPermission);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [error, setError] = useState(null);

  async function submitRequest(enqueue) {
    haptics.signalSelection();
    setIsSubmitting(true);
    try {
      await enqueue();
      linkForm.getState().clearQueuedLink(videoInfo.sourceUrl);
      openTab(navigation, 'Downloads');
    } catch (enqueueError) {
      setIsSubmitting(false);
      setError(enqueueError);
    }
  }

  // Taking the day's last download must not show the quota notice in the closing sheet.
  const blocker = isSubmitting ? null : getBlocker({ quota, galleryPermission });
  return { quota, blocker, isSubmitting, error, submitRequest };
}
