import { expect } from './fixtures';

export const deviceStorage = ({ page }) => page.evaluate(() => Object.values(localStorage).join());

export const expectSaved = (app, text) => expect.poll(() => deviceStorage(app)).toContain(text);
