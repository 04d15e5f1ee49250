import { test as base, expect } from '@playwright/test';
import { driveApp } from '../../../dev/local/appDriver.mjs';
import { openLaundry } from '../../support/laundry';
import { stack } from '../../support/stack';

const baseURL = process.env.HAMPERLINE_APP_URL;
// No test business is in this zone, so any use of the phone's own would show.
const PHONE = { baseURL, viewport: { width: 390, height: 844 }, timezoneId: 'Asia/Kathmandu' };

function watchForFaults(page, faults) {
  page.on('pageerror', (error) => faults.push(error.message));
  page.on('console', (message) => {
    // The browser itself logs every refusal and lost connection.
    const isOwn = !message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && isOwn) faults.push(message.text());
  });
  page.on('request', (request) => {
    const { origin, protocol } = new URL(request.url());
    const isOwn = protocol === 'data:' || [baseURL, stack.API_URL].includes(origin);
    if (!isOwn) faults.push(`Called another host: ${request.url()}`);
  });
}

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright needs a pattern here, even an empty one.
  laundry: async ({}, provide) => provide(await openLaundry()),

  /** Opens the app on a new phone. A console error or a call to another host fails the test. */
  async phone({ browser }, provide) {
    const phones = [];
    await provide(async (person, path = '/') => {
      const page = await (await browser.newContext(PHONE)).newPage();
      const app = { ...driveApp(page), faults: [] };
      phones.push(app);
      watchForFaults(page, app.faults);

      await page.goto(path);
      if (person) await app.signIn(person);
      return app;
    });

    await Promise.all(phones.map(({ page }) => page.context().close()));
    expect(phones.flatMap(({ faults }) => faults)).toEqual([]);
  },
});

export { expect };
export const pathOf = (order) => `/orders/${order.id}`;
export const expectStatus = (app, label) =>
  expect(app.page.getByRole('banner')).toContainText(label);
