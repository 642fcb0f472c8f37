const listeners = new Set();

export function sendIncomingEvent(event) {
  listeners.forEach((listener) => listener(event));
}

/** `?share=TEXT` stands in for a launch from the Share sheet, `?link=URL` for stowreel://save. */
function takeLaunchEvent() {
  const parameters = new URLSearchParams(window.location.search);
  const type = ['share', 'link'].find((name) => parameters.has(name));
  if (!type) return null;
  window.history.replaceState(null, '', window.location.pathname);
  return { type, text: parameters.get(type) };
}

export const browserIncoming = {
  subscribe(listener) {
    listeners.add(listener);
    const launchEvent = takeLaunchEvent();
    if (launchEvent) listener(launchEvent);
    return () => listeners.delete(listener);
  },
};
