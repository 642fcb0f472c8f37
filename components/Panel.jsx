import { clsx } from 'clsx';
import { View } from 'react-native';

export function Panel({ className, ...viewProps }) {
  return (
    <View
      className={clsx('rounded-2xl border border-outline bg-panel', className)}
      {...viewProps}
    />
  );
}
