import { Pressable } from 'react-native';
import { Icon } from './Icon.jsx';

export function IconButton({ icon, label, tone, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className="size-11 items-center justify-center rounded-full active:opacity-50"
      {...pressableProps}
    >
      <Icon name={icon} size={22} tone={tone} />
    </Pressable>
  );
}
