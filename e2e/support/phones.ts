import { expect, type Locator, type Page } from '@playwright/test';

export const PHONES = {
  tall: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  small: { width: 375, height: 667, insets: { top: 20 } },
  narrow: { width: 360, height: 640, insets: { top: 24, bottom: 24 } },
  landscape: { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
};

export async function emulatePhone(page: Page, { width, height, insets }) {
  await page.setViewportSize({ width, height });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Also fails if an element is clipped by its scroll view. */
export async function expectAllInView(locator: Locator) {
  await expect(locator.first()).toBeVisible();
  for (const element of await locator.all()) await expect(element).toBeInViewport({ ratio: 0.99 });
}
