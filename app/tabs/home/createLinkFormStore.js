import { createStore } from 'zustand/vanilla';

/** The link card's state. It lives outside React because shares and deep links fill it too. */
export function createLinkFormStore(engine) {
  let abortController = null;
  let analysedUrl = null;

  return createStore((set, get) => ({
    text: '',
    isAnalysing: false,
    error: null,

    setText(text) {
      abortController?.abort();
      analysedUrl = null;
      set({ text, isAnalysing: false, error: null });
    },

    /** Empties the field once its link is queued. "Save again" leaves unrelated text in place. */
    clearQueuedLink(sourceUrl) {
      if (sourceUrl === analysedUrl) get().setText('');
    },

    /** Resolves to the VideoInfo, or to null after a failure or a change of the text. */
    async analyseText() {
      abortController?.abort();
      abortController = new AbortController();
      const { signal } = abortController;
      set({ isAnalysing: true, error: null });
      try {
        const videoInfo = await engine.analyseLink(get().text, { signal });
        if (signal.aborted) return null;
        analysedUrl = videoInfo.sourceUrl;
        set({ isAnalysing: false });
        return videoInfo;
      } catch (error) {
        if (!signal.aborted) set({ isAnalysing: false, error });
        return null;
      }
    },
  }));
}
