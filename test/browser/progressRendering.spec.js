import { startHeldDownload, startSlowTransfer } from './support/downloads.js';
import { expect, test } from './support/fixtures.js';

/**
 * Runs in the page. Through the hook that React DevTools uses, it records the outermost components
 * that each commit rendered: by the title of their `download` prop, or else by name.
 */
function recordRenders() {
  const PERFORMED_WORK_FLAG = 1;
  window.renderedViews = new Set();

  function visitFiber(fiber) {
    if (fiber.flags & PERFORMED_WORK_FLAG) {
      window.renderedViews.add(fiber.memoizedProps.download?.title ?? fiber.type.name);
    } else if (fiber.child !== fiber.alternate?.child) {
      for (let child = fiber.child; child; child = child.sibling) visitFiber(child);
    }
  }

  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_rendererId, root) => visitFiber(root.current),
  };
}

test('a progress tick redraws only the views of its own download', async ({
  phone,
  page,
  site,
}) => {
  await page.addInitScript(recordRenders);
  await page.reload();
  await startHeldDownload(phone, site);
  const { row } = await startSlowTransfer(phone, site);
  const meter = row.getByRole('progressbar');

  await page.evaluate(() => window.renderedViews.clear());
  await expect(meter).not.toHaveAttribute(
    'aria-valuenow',
    await meter.getAttribute('aria-valuenow'),
  );

  const renderedViews = await page.evaluate(() => [...window.renderedViews]);
  expect(renderedViews).toEqual([await row.getAttribute('aria-label')]);
});
