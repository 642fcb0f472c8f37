import { expect } from '@playwright/test';

/** What a user does with the app that is open in `page`. */
export function createPhone(page) {
  const optionsSheet = page.getByRole('dialog', { name: 'Choose a quality' });
  const linkField = page.getByRole('textbox', { name: 'Video link' });
  const analyseButton = page.getByRole('button', { name: 'Analyse' });

  const getTab = (name) => page.getByRole('tab', { name });
  const getDownloadRow = (title) => page.getByRole('group', { name: title, exact: true });
  const getQualityRow = (quality) =>
    optionsSheet.getByRole('button', { name: `Download ${quality}` });

  /** Calls a method of `window.previewDevice`, which acts outside the app. */
  function callDevice(methodName, argument) {
    return page.evaluate(
      ([name, value]) => window.previewDevice[name](value),
      [methodName, argument],
    );
  }

  async function acceptNotice() {
    await page.getByRole('dialog').getByRole('button').click();
    await expect(page.getByRole('tablist', { includeHidden: true })).toBeVisible();
  }

  async function analyseLink(link) {
    await getTab('Home').click();
    await linkField.fill(link);
    await analyseButton.click();
  }

  async function startDownload(link, quality = '720p') {
    await analyseLink(link);
    await getQualityRow(quality).click();
    await expect(getTab('Downloads')).toHaveAttribute('aria-selected', 'true');
  }

  /** Resolves to the gallery's videos once it holds `count` and no download is unfinished. */
  async function waitForSavedVideos(count) {
    await expect
      .poll(() => callDevice('listGalleryVideos'), { intervals: [100] })
      .toHaveLength(count);
    await expect(getTab('Downloads')).not.toHaveAccessibleName(/in progress/);
    return callDevice('listGalleryVideos');
  }

  /** Resolves to the new gallery video. */
  async function saveVideo(link, quality) {
    const previousVideos = await callDevice('listGalleryVideos');
    await startDownload(link, quality);
    return (await waitForSavedVideos(previousVideos.length + 1)).at(-1);
  }

  /** Resolves to the session's tokens, once the app has created one. */
  async function readCredentials() {
    const handle = await page.waitForFunction(() => localStorage.getItem('preview.credentials'));
    return JSON.parse(await handle.jsonValue());
  }

  return {
    page,
    optionsSheet,
    linkField,
    analyseButton,
    announcer: page.locator('#announcer'),
    getTab,
    getDownloadRow,
    getQualityRow,
    openTab: (name) => getTab(name).click(),
    setOffline: (isOffline) => page.context().setOffline(isOffline),
    callDevice,
    acceptNotice,
    analyseLink,
    startDownload,
    waitForSavedVideos,
    saveVideo,
    readCredentials,
  };
}
