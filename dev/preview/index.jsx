import './phoneFrame.css';
import { registerRootComponent } from 'expo';
import { View } from 'react-native';
import { createApp } from '../../app/createApp.jsx';
import { selectLanguageTag } from '../../locales/languages.js';
import { createBrowserServices } from './services/createBrowserServices.js';

// Browser tests set `window.previewSettings`, so that one export serves servers on any port.
const settings = window.previewSettings ?? {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  issuerUrl: process.env.EXPO_PUBLIC_ISSUER_URL,
};

// expo-video's web player drops the promise of play(), which rejects when the player closes early.
window.addEventListener('unhandledrejection', (event) => {
  if (event.reason?.message?.startsWith('The play() request was interrupted'))
    event.preventDefault();
});

createBrowserServices(settings).then((services) => {
  const App = createApp(services);
  const languageTag = selectLanguageTag(services.locale.getLanguageTags());
  document.documentElement.lang = languageTag;

  // react-native-web resolves `start` and `end` from the nearest `lang`; a phone does it natively.
  registerRootComponent(() => (
    <View role="main" lang={languageTag} style={{ flex: 1 }}>
      <App />
    </View>
  ));
});
