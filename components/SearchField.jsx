import { View } from 'react-native';
import { AppTextInput } from './AppTextInput.jsx';
import { Icon } from './Icon.jsx';
import { IconButton } from './IconButton.jsx';

export function SearchField({ label, clearLabel, value, onChangeText }) {
  return (
    <View className="flex-row items-center rounded-full bg-tile ps-4">
      <Icon name="search" size={18} tone="soft" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        className="min-h-11 rounded-full"
      />
      {value !== '' && (
        <IconButton icon="x" tone="soft" label={clearLabel} onPress={() => onChangeText('')} />
      )}
    </View>
  );
}
