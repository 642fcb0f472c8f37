import { clsx } from 'clsx';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from './Badge.jsx';
import { Icon } from './Icon.jsx';

/** `className` sets the size and radius. An icon shows until the image loads, or if it fails. */
export function Thumbnail({ uri, qualityLabel, durationLabel, className }) {
  const [failedUri, setFailedUri] = useState(null);
  return (
    <View className={clsx('items-center justify-center overflow-hidden bg-tint', className)}>
      <Icon name="film" tone="accent" />
      {Boolean(uri) && uri !== failedUri && (
        <Image
          accessibilityLabel=""
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
          onError={() => setFailedUri(uri)}
        />
      )}
      {Boolean(qualityLabel) && <Badge label={qualityLabel} className="absolute start-1 top-1" />}
      {Boolean(durationLabel) && (
        <Badge label={durationLabel} className="absolute bottom-1 end-1" />
      )}
    </View>
  );
}
