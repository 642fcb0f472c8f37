import { AppError } from '@stowreel/contract';
import { ignoreFailure } from '../ignoreFailure.js';

/** Prompts appear at a tap, once for all the downloads that the tap starts. */
export function createPermissions({ services: { gallery, notifications }, stores }) {
  const { recordGalleryPermission } = stores.session.getState();
  let pendingGalleryRequest = null;
  let pendingPrompts = null;

  async function readGalleryPermission() {
    const status = await gallery.getPermission();
    recordGalleryPermission(status);
    return status;
  }

  async function showGalleryPrompt() {
    if ((await readGalleryPermission()) === 'granted') return 'granted';
    const status = await gallery.requestPermission();
    recordGalleryPermission(status);
    return status;
  }

  function requestGalleryPermission() {
    pendingGalleryRequest ??= showGalleryPrompt().finally(() => {
      pendingGalleryRequest = null;
    });
    return pendingGalleryRequest;
  }

  async function showPrompts() {
    if ((await requestGalleryPermission()) === 'granted') await notifications.requestPermission();
  }

  function requestPermissions() {
    pendingPrompts ??= ignoreFailure(showPrompts()).finally(() => {
      pendingPrompts = null;
    });
  }

  /** Waits for the gallery prompt only, so an unanswered notification prompt delays nothing. */
  async function assertGalleryAccess() {
    let status = await (pendingGalleryRequest ?? readGalleryPermission());
    // The app was killed while the prompt was showing.
    if (status === 'undetermined') status = await requestGalleryPermission();
    if (status !== 'granted') {
      throw new AppError('permission_denied', `The gallery permission is ${status}.`);
    }
  }

  const waitForGalleryPrompt = () => Promise.allSettled([pendingGalleryRequest]);

  return { readGalleryPermission, requestPermissions, assertGalleryAccess, waitForGalleryPrompt };
}
