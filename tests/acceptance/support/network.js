import { stack } from '../../support/stack';

const SERVER = `${stack.API_URL}/**`;

export const setOffline = ({ page }, isOffline) => page.context().setOffline(isOffline);

/** The phone keeps its network, and can reload the app, but cannot reach the server. */
export const cutOffServer = ({ page }) => page.route(SERVER, (route) => route.abort());
export const hangServer = ({ page }) => page.route(SERVER, () => {});
export const restoreServer = ({ page }) => page.route(SERVER, (route) => route.continue());

export function loseNextReply({ page }, name) {
  const deliverOnly = (route) => route.fetch().then(() => route.abort());
  return page.route(`${SERVER}/${name}`, deliverOnly, { times: 1 });
}

/** Ages the stored access token, and lays `changes` over the rest of the session. */
export function expireToken({ page }, changes) {
  return page.evaluate((more) => {
    const key = Object.keys(localStorage).find((name) => name.endsWith('-auth-token'));
    localStorage[key] = JSON.stringify({
      ...JSON.parse(localStorage[key]),
      expires_at: 1,
      ...more,
    });
  }, changes);
}

export const endSession = (app) => expireToken(app, { refresh_token: 'revoked' });
