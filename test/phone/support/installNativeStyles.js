import { execFileSync } from 'node:child_process';
import { StyleSheet } from 'nativewind';
import 'react-native-css-interop/dist/runtime/components';
import { Platform } from 'react-native';

/** NativeWind ignores `className` under Jest until its components and styles are registered. */
export function installNativeStyles() {
  const styleJson = execFileSync(process.execPath, [require.resolve('./compileNativeStyles.cjs')], {
    env: { NATIVEWIND_OS: Platform.OS },
  });
  StyleSheet.registerCompiled(JSON.parse(styleJson));
}
