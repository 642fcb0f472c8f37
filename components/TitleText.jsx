import { useTheme } from '../style/ThemeProvider.jsx';
import { AppText } from './AppText.jsx';
import { detectTextDirection } from './textDirection.js';

/** A video title, written in the direction of its own script. */
export function TitleText({ children, ...textProps }) {
  const { direction } = useTheme();
  const writingDirection = detectTextDirection(children) ?? direction;
  // React Native resolves textAlign 'right' to the end of the layout direction.
  const textAlign = writingDirection === direction ? undefined : 'right';
  return (
    <AppText variant="strong" style={{ writingDirection, textAlign }} {...textProps}>
      {children}
    </AppText>
  );
}
