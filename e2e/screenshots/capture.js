import { test as journeyTest, waitForAnimations } from '../support/test';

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
          // React applies the new theme in the frame after the media query changes.
          await page.evaluate(
            () =>
              new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve))),
          );
          await page.screenshot({
            path: `output/screenshots/${name}-${viewport.width}-${colorScheme}.png`,
          });
        }
      }
    });
  },
});
