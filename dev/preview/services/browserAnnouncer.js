/** react-native-web does not implement announcements, so they go to a hidden live region. */
export function createBrowserAnnouncer() {
  const liveRegion = document.createElement('div');
  liveRegion.id = 'announcer';
  liveRegion.ariaLive = 'polite';
  liveRegion.style.cssText = 'position: fixed; top: 0; clip-path: inset(50%)';
  document.body.append(liveRegion);

  return {
    announce(text) {
      liveRegion.textContent = text;
    },
  };
}
