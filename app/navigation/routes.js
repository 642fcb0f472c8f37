/** Shows the tab named `screen`, closing any sheet or page above the tabs. */
export function openTab(navigation, screen) {
  navigation.navigate('Tabs', { screen }, { pop: true });
}

export function hasSeveralVideos(videoInfo) {
  return videoInfo.items?.length > 1;
}

export function openVideoSheet(navigation, videoInfo) {
  navigation.navigate(hasSeveralVideos(videoInfo) ? 'Picker' : 'Options', { videoInfo });
}
