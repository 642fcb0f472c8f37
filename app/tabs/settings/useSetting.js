import { useServices, useSettings } from '../../appContext.js';

/** Returns `[value, setValue]` for the saved setting `name`. */
export function useSetting(name) {
  const { haptics } = useServices();
  const value = useSettings((settings) => settings[name]);
  const updateSettings = useSettings((settings) => settings.updateSettings);

  function setValue(nextValue) {
    haptics.signalSelection();
    updateSettings({ [name]: nextValue });
  }

  return [value, setValue];
}
