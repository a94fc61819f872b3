import type { Page } from '@playwright/test';

const REGULAR_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
// The last variant is the one that the page starts in.
const VARIANTS = [
  { ...REGULAR_PHONE, colorScheme: 'dark' },
  { ...SMALL_PHONE, colorScheme: 'dark' },
  { ...SMALL_PHONE, colorScheme: 'light' },
  { ...REGULAR_PHONE, colorScheme: 'light' },
] as const;
const LAYOUT_DELAY_MS = 400;

/** Writes screenshots/`name`.png: the current screen on two phone sizes, light and dark. */
export async function captureScreen(page: Page, name: string) {
  const devtools = await page.context().newCDPSession(page);
  const images: string[] = [];

  for (const { viewport, insets, colorScheme } of VARIANTS) {
    await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    if (await page.getByRole('dialog').count()) {
      // A sheet reads the insets only when its container is resized, so they must apply first.
      await page.setViewportSize({ ...viewport, height: viewport.height + 1 });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
    }
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    for (const dialog of await page.getByRole('dialog').elementHandles()) {
      await dialog.waitForElementState('stable');
    }
    const png = (await page.screenshot({ scale: 'css' })).toString('base64');
    images.unshift(`<img width="${viewport.width}" src="data:image/png;base64,${png}">`);
  }

  const sheet = await page
    .context()
    .browser()
    .newPage({ viewport: { width: 1470, height: 864 }, deviceScaleFactor: 1 });
  await sheet.setContent(
    `<body style="display:flex;align-items:start;gap:10px;margin:10px;background:#777">${images.join('')}`,
  );
  await sheet.screenshot({ path: `screenshots/${name}.png` });
  await sheet.close();
}
