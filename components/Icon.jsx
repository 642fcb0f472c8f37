import Feather from '@expo/vector-icons/Feather';
import { useTheme } from '../style/ThemeProvider.jsx';

const DIRECTIONAL_NAME = /-(left|right)$|^log-(in|out)$|^external-link$/;
const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

/** A decorative Feather icon. `tone` is a palette role. Arrows mirror in right-to-left layouts. */
export function Icon({ name, size = 24, tone = 'ink' }) {
  const { colors, direction } = useTheme();
  const isMirrored = direction === 'rtl' && DIRECTIONAL_NAME.test(name);
  return (
    <Feather
      aria-hidden
      name={name}
      size={size}
      color={colors[tone]}
      style={isMirrored ? MIRRORED_STYLE : undefined}
    />
  );
}
