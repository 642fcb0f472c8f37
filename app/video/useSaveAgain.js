import { useNavigation } from '@react-navigation/native';
import { useEngine } from '../appContext.js';
import { useAsyncAction } from '../useAsyncAction.js';

/** Analyses the link of `entry` again and opens the Options sheet for the same video. */
export function useSaveAgain(entry) {
  const navigation = useNavigation();
  const engine = useEngine();

  return useAsyncAction(async () => {
    const videoInfo = await engine.analyseEntry(entry);
    if (navigation.isFocused()) navigation.navigate('Options', { videoInfo });
  });
}
