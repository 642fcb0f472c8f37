/** What a step receives: the queue's parts, an abort `signal`, and access to the download `id`. */
export function createTask(context) {
  const { id, stores } = context;
  const { getDownload, updateDownload, flush } = stores.downloads.getState();
  const { updateProgress } = stores.progress.getState();

  return {
    ...context,
    getDownload: () => getDownload(id),
    updateDownload: (patch) => updateDownload(id, patch),
    updateProgress: (patch) => updateProgress(id, patch),

    /** Resolves once `patch` is in storage, so that it survives the app being killed. */
    saveCheckpoint(patch) {
      updateDownload(id, patch);
      return flush();
    },
  };
}
