import { Platform } from 'react-native';

// VoiceOver has no trait for the tab role.
export const TAB_ROLE = Platform.select({ ios: 'button', default: 'tab' });
