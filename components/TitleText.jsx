import { useTheme } from '../style/ThemeProvider.jsx';
import { AppText } from './AppText.jsx';
import { detectTextDirection } from './textDirection.js';

/** A video title, written in the direction of its own script. */
export function TitleText({ children, ...textProps }) {
  const { direction } = useTheme();
  const writingDirection = detectTextDirection(children) ?? direction;
  // React Native resolves 'left' to the start of the layout direction, and 'right' to its end.
  const textAlign = writingDirection === 'rtl' && direction === 'ltr' ? 'right' : 'left';
  return (
    <AppText variant="strong" style={{ writingDirection, textAlign }} {...textProps}>
      {children}
    </AppText>
  );
}
