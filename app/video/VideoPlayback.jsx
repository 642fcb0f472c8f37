import { useEvent } from 'expo';
import { StatusBar } from 'expo-status-bar';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/EmptyState.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { Screen } from '../../components/Screen.jsx';
import { TitleText } from '../../components/TitleText.jsx';
import { ThemeProvider, useTheme } from '../../style/ThemeProvider.jsx';
import { useSettings } from '../appContext.js';
import { closeScreen } from '../navigation/routes.js';
import { useAnnouncement } from '../useAnnouncement.js';

function VideoSurface({ uri }) {
  const { t } = useTranslation();
  const player = useVideoPlayer(uri);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const failureTitle = status === 'error' ? t('video.playbackFailedTitle') : null;
  useAnnouncement(failureTitle);

  useEffect(() => {
    player.play();
  }, [player]);

  if (failureTitle) {
    return (
      <EmptyState icon="video-off" title={failureTitle} hint={t('video.playbackFailedHint')} />
    );
  }
  return <VideoView nativeControls player={player} contentFit="contain" style={styles.video} />;
}

/** The in-app player. It is dark in both themes. */
export function VideoPlayback({ navigation, route }) {
  const { uri, title } = route.params;
  const { t } = useTranslation();
  const { direction } = useTheme();
  const insets = useSafeAreaInsets();
  const accent = useSettings((settings) => settings.accent);

  return (
    <ThemeProvider scheme="dark" accent={accent} direction={direction}>
      <StatusBar style="light" />
      <Screen>
        <View className="min-h-[60px] flex-row items-center gap-1 py-2 pe-4 ps-2.5">
          <IconButton
            icon="arrow-left"
            tone="accent"
            label={t('common.back')}
            onPress={() => closeScreen(navigation)}
          />
          <TitleText role="heading" numberOfLines={2} className="flex-1">
            {title}
          </TitleText>
        </View>
        <View className="flex-1" style={{ marginBottom: insets.bottom }}>
          <VideoSurface uri={uri} />
        </View>
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
