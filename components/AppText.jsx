import { clsx } from 'clsx';
import { Text } from 'react-native';
import { useTheme } from '../style/ThemeProvider.jsx';

const VARIANT_CLASSES = {
  display: 'font-inter-bold text-32',
  screenTitle: 'font-inter-bold text-22',
  dialogTitle: 'font-inter-bold text-20',
  heading: 'font-inter-semibold text-18',
  strong: 'font-inter-semibold text-16',
  row: 'font-inter-medium text-16',
  body: 'font-inter text-16',
  label: 'font-inter-semibold text-14',
  secondary: 'font-inter text-14',
  caption: 'font-inter-semibold text-12',
  detail: 'font-inter text-12',
  badge: 'font-inter-bold text-10',
};

const TONE_CLASSES = {
  ink: 'text-ink',
  soft: 'text-soft',
  accent: 'text-accent',
  danger: 'text-danger',
  inverse: 'text-inverse',
  white: 'text-white',
};

// These scripts are taller than Latin, and Urdu's Nastaliq style is the tallest.
const LINE_HEIGHT_CLASSES = { ar: 'leading-relaxed', hi: 'leading-relaxed', ur: 'leading-loose' };

export function AppText({ variant = 'body', tone = 'ink', className, style, ...textProps }) {
  const { direction, language } = useTheme();
  const lineHeightClass = variant !== 'badge' && LINE_HEIGHT_CLASSES[language];
  return (
    <Text
      className={clsx(VARIANT_CLASSES[variant], TONE_CLASSES[tone], lineHeightClass, className)}
      style={[{ writingDirection: direction }, style]}
      {...textProps}
    />
  );
}
