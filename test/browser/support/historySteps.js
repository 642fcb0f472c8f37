import { expect } from '@playwright/test';

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

/** Finds visible `text`, leaving out the copy in the screen reader's live region. */
export function getScreenText(page, text) {
  return page.getByRole('main').getByText(text);
}

export function getHistoryRows(page) {
  return page.getByTestId('history-row');
}

/** FlashList reuses elements, so their document order is not their order on screen. */
export async function expectHistoryTitles(page, expectedTitles) {
  const readRowTexts = () =>
    getHistoryRows(page).evaluateAll((rows) =>
      rows
        .sort(
          (first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top,
        )
        .map((row) => row.textContent),
    );
  await expect
    .poll(readRowTexts)
    .toEqual(expectedTitles.map((title) => expect.stringContaining(title)));
}

export async function expectLoadedThumbnailCount(page, expectedCount) {
  const countThumbnails = () =>
    getHistoryRows(page)
      .locator('img')
      .evaluateAll((images) => images.filter((image) => image.naturalWidth > 0).length);
  await expect.poll(countThumbnails).toBe(expectedCount);
}

/** Drags `row` horizontally by `distance` pixels from its center. */
export async function swipeRow(row, distance = -140) {
  const { mouse } = row.page();
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await mouse.down();
  await mouse.move(x + width / 2 + distance, y + height / 2, { steps: 8 });
  await mouse.up();
}

export async function openVideoDetail(phone, title) {
  await phone.openTab('History');
  await getHistoryRows(phone.page).filter({ hasText: title }).click();
  await expect(phone.page.getByRole('heading', { name: 'Video details' })).toBeVisible();
}

export async function syncHistory(phone) {
  await phone.openTab('History');
  await getButton(phone.page, 'Sync now').click();
  await expect(getScreenText(phone.page, 'History is up to date')).toBeVisible();
}
