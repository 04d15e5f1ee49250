const PhoneEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** The presets replace fetch with a stub. This keeps Node's own, so tests can reach Supabase. */
module.exports = class extends PhoneEnvironment {
  constructor(...args) {
    super(...args);
    this.global.realNetwork = { fetch, Headers, Request, Response, FormData, AbortController };
  }
};
