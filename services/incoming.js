import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
} from 'expo-notifications';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { AppState } from 'react-native';

export const DOWNLOADS_LINK = 'stowreel://downloads';
const SAVE_LINK_PATTERN = /^stowreel:\/\/save\/?\?(.*)$/i;
const UNENCODED_URL_PARAMETER = /^url=(https?:\/\/.*)$/i;

// `parse` of expo-linking is not used: it decodes twice, which breaks links that contain escapes.
function readUrlParameter(query) {
  // In a link that was appended without encoding, every "&" belongs to that link.
  return query.match(UNENCODED_URL_PARAMETER)?.[1] ?? new URLSearchParams(query).get('url');
}

function takeLinkEvent() {
  const appLink = getLinkingURL();
  if (!appLink) return null;
  clearInitialURL();
  if (appLink === DOWNLOADS_LINK) return { type: 'open', target: { screen: 'downloads' } };
  const text = readUrlParameter(appLink.match(SAVE_LINK_PATTERN)?.[1] ?? '');
  return text ? { type: 'link', text } : null;
}

// The "resolved" payloads are not used: resolving requests the shared link from the phone.
function takeShareEvent() {
  const payloads = getSharedPayloads();
  if (payloads.length === 0) return null;
  clearSharedPayloads();
  // iOS apps share a link and its caption separately, and a caption can contain other links.
  const linkPayload = payloads.find(({ shareType }) => shareType === 'url');
  const text = linkPayload?.value ?? payloads.map(({ value }) => value).join('\n');
  return { type: 'share', text };
}

function takeNotificationEvent() {
  const response = getLastNotificationResponse();
  if (!response) return null;
  clearLastNotificationResponse();
  return { type: 'open', target: response.notification.request.content.data };
}

/** Native code holds each event until it is cleared, so cold and warm starts read it alike. */
export const incoming = {
  subscribe(listener) {
    function deliverPendingEvents() {
      for (const event of [takeLinkEvent(), takeShareEvent(), takeNotificationEvent()]) {
        if (event) listener(event);
      }
    }

    const subscriptions = [
      addEventListener('url', deliverPendingEvents),
      addNotificationResponseReceivedListener(deliverPendingEvents),
      // Android sends no 'url' event when an intent recreates the activity of a running process.
      AppState.addEventListener('change', deliverPendingEvents),
    ];
    deliverPendingEvents();
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
