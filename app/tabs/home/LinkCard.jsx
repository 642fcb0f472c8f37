import { useNavigation } from '@react-navigation/native';
import { extractLink } from '@stowreel/contract';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../../components/Button.jsx';
import { Field } from '../../../components/Field.jsx';
import { IconButton } from '../../../components/IconButton.jsx';
import { NoticeBox } from '../../../components/NoticeBox.jsx';
import { Panel } from '../../../components/Panel.jsx';
import { describeError } from '../../../locales/describeError.js';
import { useServices, useSession, useStores } from '../../appContext.js';
import { openVideoSheet } from '../../navigation/routes.js';
import { useToast } from '../../ToastProvider.jsx';
import { useAnnouncement } from '../../useAnnouncement.js';
import { LinkCardBanner } from './LinkCardBanner.jsx';

export function LinkCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { clipboard } = useServices();
  const isOnline = useSession((session) => session.isOnline);
  const { text, isAnalysing, error, setText, analyseText } = useStore(useStores().linkForm);

  // The offline notice reports a `network` error, which no longer holds once the phone is online.
  const errorMessage = error && error.code !== 'network' && describeError(t, error);
  useAnnouncement(isAnalysing && t('home.analysing'));
  useAnnouncement(isOnline ? errorMessage : t('common.offline'));

  async function pasteLink() {
    // An unreadable clipboard is reported like an empty one.
    const clipboardText = (await clipboard.readText().catch(() => '')).trim();
    if (clipboardText) setText(extractLink(clipboardText) ?? clipboardText);
    else showToast(t('home.clipboardEmpty'));
  }

  async function submitLink() {
    if (!isOnline) return;
    Keyboard.dismiss();
    const videoInfo = await analyseText();
    if (videoInfo) openVideoSheet(navigation, videoInfo);
  }

  const clearButton = (
    <IconButton icon="x" tone="soft" label={t('home.clear')} onPress={() => setText('')} />
  );

  return (
    <View>
      <LinkCardBanner />
      <Panel className="gap-3 p-4">
        <Field
          label={t('home.linkLabel')}
          placeholder={t('home.linkPlaceholder')}
          icon="link"
          value={text}
          isInvalid={error?.code === 'invalid_url'}
          trailing={text ? clearButton : null}
          inputMode="url"
          enterKeyHint="go"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          onChangeText={setText}
          onSubmitEditing={submitLink}
        />
        {isOnline && errorMessage && <NoticeBox message={errorMessage} />}
        {!isOnline && (
          <NoticeBox
            tone="soft"
            icon="wifi-off"
            title={t('common.offline')}
            message={t('home.offlineHint')}
          />
        )}
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="tinted"
            icon="clipboard"
            label={t('home.paste')}
            className="grow"
            onPress={pasteLink}
          />
          <Button
            icon="search"
            label={t('home.analyse')}
            isBusy={isAnalysing}
            disabled={!isOnline}
            className="grow-[3]"
            onPress={submitLink}
          />
        </View>
      </Panel>
    </View>
  );
}
