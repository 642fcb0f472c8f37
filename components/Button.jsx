import { clsx } from 'clsx';
import { Pressable } from 'react-native';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { Spinner } from './Spinner.jsx';

const VARIANTS = {
  primary: { fillClass: 'bg-accent', tone: 'inverse' },
  tinted: { fillClass: 'border border-outline bg-tint', tone: 'accent' },
  neutral: { fillClass: 'border border-outline bg-tile', tone: 'ink' },
  raised: { fillClass: 'bg-page', tone: 'ink' },
  plain: { fillClass: 'bg-transparent', tone: 'accent' },
  danger: { fillClass: 'bg-danger', tone: 'inverse' },
  dangerTinted: { fillClass: 'border border-outline bg-danger-tint', tone: 'danger' },
};
const DISABLED_VARIANT = { fillClass: 'bg-divider', tone: 'soft' };

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  disabled = false,
  className,
  ...pressableProps
}) {
  const { fillClass, tone } = disabled ? DISABLED_VARIANT : VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      className={clsx(
        'max-w-full flex-row items-center justify-center gap-2 rounded-xl py-2 active:opacity-70',
        isCompact ? 'min-h-11 px-3' : 'min-h-[52px] px-4',
        fillClass,
        className,
      )}
      {...pressableProps}
    >
      {isBusy && <Spinner tone={tone} />}
      {!isBusy && icon && <Icon name={icon} size={isCompact ? 16 : 20} tone={tone} />}
      <AppText variant={isCompact ? 'label' : 'strong'} tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
