import AntDesign from '@expo/vector-icons/AntDesign';
import { Pressable } from 'react-native';
import { useTheme } from '../style/ThemeProvider.jsx';
import { AppText } from './AppText.jsx';
import { Spinner } from './Spinner.jsx';

/** `provider` is also the name of its logo. Feather has no brand logos. */
export function ProviderButton({ provider, label, isBusy, ...pressableProps }) {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      className="min-h-[52px] flex-row items-center justify-center gap-2 rounded-xl bg-ink px-4 py-2 active:opacity-70"
      {...pressableProps}
    >
      {isBusy ? (
        <Spinner tone="inverse" />
      ) : (
        <AntDesign aria-hidden name={provider} size={20} color={colors.inverse} />
      )}
      <AppText variant="strong" tone="inverse" className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
