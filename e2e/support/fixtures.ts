import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './appDriver';

export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await provide(new AppDriver(page));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
