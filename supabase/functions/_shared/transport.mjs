const LOCAL_NAME = /^(localhost|\[::1\]|.+\.(localhost|local|internal))$/;
const LOCAL_ADDRESS = /^((127|10)\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$/;

/** Personal data travels over https, or over plain http that never leaves the local network. */
export function isSafeAddress(address) {
  if (!URL.canParse(address)) return false;
  const { protocol, hostname } = new URL(address);
  const isLocal = LOCAL_NAME.test(hostname) || LOCAL_ADDRESS.test(hostname);
  return protocol === 'https:' || (protocol === 'http:' && isLocal);
}
