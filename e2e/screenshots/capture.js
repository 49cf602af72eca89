import { expect, test as journeyTest, waitForAnimations } from '../support/test';

const THEME_CHANGE_MS = 200;
const CAPTURE_TIMEOUT_MS = 5000;

const PHONES = [
  { viewport: { width: 320, height: 640 }, insets: { top: 20, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
];

/** Adds `captureScreen(name)`, which writes output/screenshots/<name>-<width>-<theme>.png. */
export const test = journeyTest.extend({
  captureScreen: async ({ page }, provideFixture) => {
    const devToolsSession = await page.context().newCDPSession(page);

    await provideFixture(async (name) => {
      for (const { viewport, insets } of PHONES) {
        await page.setViewportSize(viewport);
        await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await waitForAnimations(page);
        for (const colorScheme of ['dark', 'light']) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(THEME_CHANGE_MS);
          const path = `output/screenshots/${name}-${viewport.width}-${colorScheme}.png`;
          // Chromium sometimes never answers a capture that follows a resize; a second one succeeds.
          await expect(() => page.screenshot({ path, timeout: CAPTURE_TIMEOUT_MS })).toPass();
        }
      }
    });
  },
});
