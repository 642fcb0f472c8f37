import { clsx } from 'clsx';
import { Pressable } from 'react-native';
import { AppText } from './AppText.jsx';

/** A selectable choice. With the default `role`, its parent needs the `radiogroup` role. */
export function Pill({ label, isSelected, className, ...pressableProps }) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      className={clsx(
        'min-h-11 min-w-11 max-w-full items-center justify-center rounded-full px-4 py-1 active:opacity-70',
        isSelected ? 'bg-accent' : 'bg-tile',
        className,
      )}
      {...pressableProps}
    >
      <AppText variant="label" tone={isSelected ? 'inverse' : 'ink'}>
        {label}
      </AppText>
    </Pressable>
  );
}
