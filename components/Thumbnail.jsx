import { clsx } from 'clsx';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from './Badge.jsx';
import { Icon } from './Icon.jsx';

const BACKDROP_BLUR_RADIUS = 24;
const BACKDROP_STYLE = { flex: 1, opacity: 0.6 };

/**
 * `className` sets the size and radius. An icon shows until the image loads, or if it fails.
 * `isUncropped` fits the whole image, such as a portrait one, over a blurred copy.
 */
export function Thumbnail({ uri, qualityLabel, durationLabel, isUncropped = false, className }) {
  const [failedUri, setFailedUri] = useState(null);
  const hasImage = Boolean(uri) && uri !== failedUri;
  const imageProps = {
    accessibilityLabel: '',
    source: { uri },
    recyclingKey: uri,
    cachePolicy: 'memory',
    style: StyleSheet.absoluteFill,
    onError: () => setFailedUri(uri),
  };

  return (
    <View className={clsx('items-center justify-center overflow-hidden bg-tint', className)}>
      <Icon name="film" tone="accent" />
      {hasImage && isUncropped && (
        <View className="absolute inset-0 bg-black">
          <Image {...imageProps} blurRadius={BACKDROP_BLUR_RADIUS} style={BACKDROP_STYLE} />
        </View>
      )}
      {hasImage && <Image {...imageProps} contentFit={isUncropped ? 'contain' : 'cover'} />}
      {Boolean(qualityLabel) && <Badge label={qualityLabel} className="absolute start-1 top-1" />}
      {Boolean(durationLabel) && (
        <Badge label={durationLabel} className="absolute bottom-1 end-1" />
      )}
    </View>
  );
}
