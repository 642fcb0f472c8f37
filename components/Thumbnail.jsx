import { clsx } from 'clsx';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from './Badge.jsx';
import { Icon } from './Icon.jsx';

const BACKDROP_BLUR_RADIUS = 24;
const BACKDROP_STYLE = { flex: 1, opacity: 0.6 };

/**
 * `className` sets the size and radius. An icon shows until `uri` or `fallbackUri` loads.
 * `isUncropped` fits the whole image, such as a portrait one, over a blurred copy.
 */
export function Thumbnail({
  uri,
  fallbackUri,
  qualityLabel,
  durationLabel,
  isUncropped = false,
  className,
}) {
  const [failedUris, setFailedUris] = useState([]);
  const shownUri = [uri, fallbackUri].find((candidate) => !failedUris.includes(candidate));
  const hasImage = Boolean(shownUri);
  const imageProps = {
    accessibilityLabel: '',
    source: { uri: shownUri },
    recyclingKey: shownUri,
    cachePolicy: 'memory',
    style: StyleSheet.absoluteFill,
    onError: () => setFailedUris([uri, shownUri]),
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
