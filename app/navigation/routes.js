/** Shows the tab named `screen`, closing any sheet or page above the tabs. */
export function openTab(navigation, screen) {
  navigation.navigate('Tabs', { screen }, { pop: true });
}

/** The second tap of a double tap must not close the screen below as well. */
export function closeScreen(navigation) {
  if (navigation.isFocused()) navigation.goBack();
}

export function hasSeveralVideos(videoInfo) {
  return videoInfo.items?.length > 1;
}

export function openVideoSheet(navigation, videoInfo) {
  navigation.navigate(hasSeveralVideos(videoInfo) ? 'Picker' : 'Options', { videoInfo });
}
