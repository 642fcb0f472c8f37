import { clsx } from 'clsx';
import { AppText } from './AppText.jsx';

export function SectionHeading({ className, children }) {
  return (
    <AppText
      role="heading"
      variant="caption"
      tone="accent"
      className={clsx('uppercase', className)}
    >
      {children}
    </AppText>
  );
}
