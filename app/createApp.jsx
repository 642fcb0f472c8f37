import '../style/global.css';
import { createNavigationContainerRef } from '@react-navigation/native';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { createEngine } from '../engine/createEngine.js';
import { createI18n } from '../locales/createI18n.js';
import { selectLanguageTag } from '../locales/languages.js';
import { createStores } from '../store/createStores.js';
import { AppContext } from './appContext.js';
import { AppRoot } from './AppRoot.jsx';
import { createStartupStore } from './createStartupStore.js';
import { routeIncomingEvents } from './navigation/routeIncomingEvents.js';
import { createLinkFormStore } from './tabs/home/createLinkFormStore.js';

/** Starts the engine, which outlives React's tree in the background, and returns the root view. */
export function createApp(services) {
  preventAutoHideAsync();

  const i18n = createI18n(services.locale.getLanguageTags());
  // Android keeps the process alive when the user changes the language.
  services.lifecycle.subscribe(() => {
    const languageTag = selectLanguageTag(services.locale.getLanguageTags());
    if (languageTag !== i18n.language) i18n.changeLanguage(languageTag);
  });

  const engineStores = createStores(services);
  const engine = createEngine({ services, stores: engineStores, translate: i18n.t });
  const stores = {
    ...engineStores,
    startup: createStartupStore(engine),
    linkForm: createLinkFormStore(engine),
  };
  const context = { services, stores, engine };

  const navigationRef = createNavigationContainerRef();
  routeIncomingEvents({ ...context, navigationRef });
  stores.startup.getState().startEngine();

  return function App() {
    return (
      <AppContext value={context}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <AppRoot navigationRef={navigationRef} />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </AppContext>
    );
  };
}
