/** Everything on a phone that outlives the app's process. Tests read and change it directly. */
export function createDevice(platform) {
  return {
    platform,
    isForeground: true,
    network: { isOnline: true, isMetered: false },
    freeBytes: Infinity,

    storage: new Map(),
    credentials: null,
    /** By download id: `{length, version, isCorrupt}`. */
    temporaryFiles: new Map(),
    thumbnails: new Map(),
    galleryAssets: [],
    galleryPermission: 'undetermined',
    /** What the user does at a prompt. It may return a promise. */
    answerGalleryPrompt: () => 'granted',
    answerNotificationPrompt: () => 'granted',
    acceptsFileName: () => true,
    idToken: null,

    workNotification: null,
    notices: new Map(),

    isServerReachable: true,
    /** Each pattern loses the reply to the next request whose `METHOD /path` it matches. */
    lostReplyPatterns: [],
    /** By service method, such as `secrets.readCredentials`: the error that it throws. */
    serviceErrors: new Map(),
    /** Every service call, request and received chunk: `{name, argument, timeMs}`. */
    calls: [],
    onCall: () => {},
  };
}
