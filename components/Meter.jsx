import { clsx } from 'clsx';
import { View } from 'react-native';

/** A bar filled to `fraction` (0 to 1). `isIdle` greys it while nothing is moving. */
export function Meter({ fraction, label, isIdle = false }) {
  const percent = Math.floor(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 flex-row overflow-hidden rounded-full bg-divider"
    >
      <View
        className={clsx('rounded-full', isIdle ? 'bg-soft' : 'bg-accent')}
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
