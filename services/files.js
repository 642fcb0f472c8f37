import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const files = {
  // The file stays in the cache: on Android the receiving app reads it after the sheet closes.
  async shareTextFile({ fileName, mimeType, text }) {
    const file = new File(Paths.cache, fileName);
    file.write(new TextEncoder().encode(text));
    await shareAsync(file.uri, { mimeType });
  },
};
