import { Pressable, View } from 'react-native';
import { getTextBasisStyle } from '../style/textBasis.js';
import { AppText } from './AppText.jsx';
import { Thumbnail } from './Thumbnail.jsx';
import { TitleText } from './TitleText.jsx';

const TILE_CLASSES = 'gap-3 rounded-xl bg-tile p-3';

/**
 * `details` are the lines under the title, `trailing` sits at the end and `children` below.
 * With `onPress` the row is one button, so it must not contain another control.
 */
export function VideoRow({
  title,
  thumbnailUri,
  fallbackThumbnailUri,
  qualityLabel,
  durationLabel,
  details = [],
  trailing,
  children,
  ...containerProps
}) {
  const content = (
    <>
      <View className="flex-row flex-wrap items-center gap-3">
        <Thumbnail
          uri={thumbnailUri}
          fallbackUri={fallbackThumbnailUri}
          qualityLabel={qualityLabel}
          durationLabel={durationLabel}
          className="h-16 w-24 rounded-lg"
        />
        <View className="gap-0.5" style={getTextBasisStyle(100)}>
          <TitleText numberOfLines={2}>{title}</TitleText>
          {details.map((detail, index) => (
            <AppText key={index} variant="detail" tone="soft">
              {detail}
            </AppText>
          ))}
        </View>
        {trailing}
      </View>
      {children}
    </>
  );

  return containerProps.onPress ? (
    <Pressable role="button" className={`${TILE_CLASSES} active:opacity-70`} {...containerProps}>
      {content}
    </Pressable>
  ) : (
    <View className={TILE_CLASSES} {...containerProps}>
      {content}
    </View>
  );
}
