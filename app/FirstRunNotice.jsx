import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText.jsx';
import { BrandMark } from '../components/BrandMark.jsx';
import { BRAND_BACKGROUND, BRAND_GRADIENT } from '../style/theme.js';
import { ThemeProvider, useTheme } from '../style/ThemeProvider.jsx';
import { useEngine } from './appContext.js';

// The title is already twice the body size; any larger and one word exceeds a small screen.
const MAX_TITLE_FONT_SCALE = 1.4;

function BrandGradient({ opacity = 1 }) {
  return (
    <LinearGradient
      colors={BRAND_GRADIENT}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { opacity }]}
    />
  );
}

export function FirstRunNotice() {
  const { t } = useTranslation();
  const engine = useEngine();
  const insets = useSafeAreaInsets();
  const { direction } = useTheme();

  return (
    <ThemeProvider scheme="dark" accent="magenta" direction={direction}>
      <StatusBar style="light" />
      <View
        role="dialog"
        aria-modal
        aria-label={t('firstRun.title')}
        className="flex-1"
        style={{
          backgroundColor: BRAND_BACKGROUND,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
        }}
      >
        <BrandGradient opacity={0.15} />
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerClassName="w-full max-w-[440px] grow gap-4 self-center p-6"
        >
          <View className="grow justify-center gap-2">
            <View className="mb-6 size-40 items-center justify-center self-center rounded-full bg-white/10">
              <BrandMark size={88} tone="ink" />
            </View>
            <AppText variant="heading" tone="accent" className="text-center">
              {t('firstRun.eyebrow')}
            </AppText>
            <AppText
              role="heading"
              variant="display"
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
              className="text-center"
            >
              {t('firstRun.title')}
            </AppText>
            <AppText className="mt-2 w-full max-w-[320px] self-center text-center opacity-80">
              {t('common.responsibleUse')}
            </AppText>
          </View>
          <AppText variant="secondary" className="text-center opacity-80">
            {t('firstRun.promise')}
          </AppText>
          <Pressable
            role="button"
            className="min-h-14 justify-center overflow-hidden rounded-[30px] px-6 py-3 active:opacity-70"
            onPress={() => engine.acceptNotice()}
          >
            <BrandGradient />
            <AppText variant="strong" tone="inverse" className="text-center">
              {t('firstRun.accept')}
            </AppText>
          </Pressable>
        </ScrollView>
      </View>
    </ThemeProvider>
  );
}
