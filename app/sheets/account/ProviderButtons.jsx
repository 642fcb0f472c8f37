import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { NoticeBox } from '../../../components/NoticeBox.jsx';
import { ProviderButton } from '../../../components/ProviderButton.jsx';
import { describeError } from '../../../locales/describeError.js';
import { useEngine, useServices, useSession } from '../../appContext.js';
import { useToast } from '../../ToastProvider.jsx';
import { useAnnouncement } from '../../useAnnouncement.js';

const LABEL_KEYS = { google: 'account.providers.google', apple: 'account.providers.apple' };

/** Returns the providers that both the server and this phone support. */
function useProviders() {
  const { signIn } = useServices();
  const serverProviders = useSession((session) => session.serverConfig?.providers);
  const [phoneProviders, setPhoneProviders] = useState([]);

  useEffect(() => {
    signIn.getSupportedProviders().then(setPhoneProviders);
  }, [signIn]);

  return phoneProviders.filter((provider) => serverProviders?.includes(provider));
}

export function ProviderButtons() {
  const { t } = useTranslation();
  const engine = useEngine();
  const showToast = useToast();
  const providers = useProviders();
  const [busyProvider, setBusyProvider] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);
  useAnnouncement(errorMessage);
  if (providers.length === 0) return null;

  async function signInWithProvider(provider) {
    setBusyProvider(provider);
    setErrorMessage(null);
    try {
      const isSignedIn = await engine.account.signInWithProvider(provider);
      if (isSignedIn) showToast(t('account.signedIn'));
    } catch (error) {
      // The usual message for this code is about a password.
      const isRejected = error.code === 'invalid_credentials';
      setErrorMessage(isRejected ? t('account.providerFailed') : describeError(t, error));
    }
    setBusyProvider(null);
  }

  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="h-px flex-1 bg-divider" />
        <AppText variant="secondary" tone="soft">
          {t('account.or')}
        </AppText>
        <View className="h-px flex-1 bg-divider" />
      </View>
      {errorMessage && <NoticeBox message={errorMessage} />}
      {providers.map((provider) => (
        <ProviderButton
          key={provider}
          provider={provider}
          label={t(LABEL_KEYS[provider])}
          isBusy={provider === busyProvider}
          disabled={busyProvider !== null}
          onPress={() => signInWithProvider(provider)}
        />
      ))}
    </View>
  );
}
