import { createNodeClient } from '../../scripts/nodeClient.mjs';

const failure = (details) => Object.assign(new Error(details.message), details);

/** Calls the API as one user, who signs in at the first call, or with no login as a stranger. */
export function createCaller(stack, login) {
  const sdk = createNodeClient(stack.API_URL, stack.PUBLISHABLE_KEY);
  let signingIn;

  async function client() {
    signingIn ??= login ? sdk.auth.signInWithPassword(login) : {};
    const { error } = await signingIn;
    if (error) throw error;
    return sdk;
  }

  return {
    client,
    async rpc(name, args) {
      const { data, error, status } = await (await client()).rpc(name, args);
      if (error) throw failure({ ...error, message: error.message, status });
      return data;
    },
    async invoke(name, body) {
      const { data, error, response } = await (await client()).functions.invoke(name, { body });
      if (!error) return data;
      throw response ? failure({ ...(await response.json()), status: response.status }) : error;
    },
  };
}
