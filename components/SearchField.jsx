import { TextInput, View } from 'react-native';
import { useTheme } from '../style/ThemeProvider.jsx';
import { Icon } from './Icon.jsx';
import { IconButton } from './IconButton.jsx';

export function SearchField({ label, clearLabel, value, onChangeText }) {
  const { colors } = useTheme();
  return (
    <View className="flex-row items-center rounded-full bg-tile ps-4">
      <Icon name="search" size={18} tone="soft" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.soft}
        cursorColor={colors.accent}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        className="min-h-11 min-w-0 flex-1 rounded-full px-3 py-2 font-inter text-[16px] text-ink"
      />
      {value !== '' && (
        <IconButton icon="x" tone="soft" label={clearLabel} onPress={() => onChangeText('')} />
      )}
    </View>
  );
}
