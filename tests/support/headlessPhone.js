// The app's own session, queue and sender with no screens, on a device whose storage is in memory
// and whose link to the real server can fail.
import { PHOTO_BYTES } from './person';
import { stack } from './stack';

const realFetch = fetch;
const links = [];
const LINK_IN_URL = /\/link-(\d+)/;
const never = () => new Promise(() => {});

global.fetch = (url, options) => {
  const link = links[String(url).match(LINK_IN_URL)?.[1]];
  const send = () => realFetch(String(url).replace(LINK_IN_URL, ''), options);
  return link ? link(String(url), send) : send();
};

const fail = () => Promise.reject(new TypeError('Network request failed'));

/** Each takes the function that would really send the request. */
export const FAULTS = {
  none: (send) => send(),
  dropped: fail,
  replyLost: (send) => send().then(fail),
  badGateway: async () => new Response('<h1>Bad Gateway</h1>', { status: 502 }),
  lateBadGateway: (send) => send().then(FAULTS.badGateway),
  tooMany: async () => Response.json({ message: 'Slow down' }, { status: 429 }),
  tokenExpired: async () => Response.json({ code: 'PGRST303' }, { status: 401 }),
};

function mockDevice(disk, whileAlive, supabaseUrl) {
  const read = whileAlive(async (key) => disk.get(key) ?? null);
  const write = whileAlive(async (key, value) => disk.set(key, value));
  const remove = whileAlive(async (key) => disk.delete(key));

  function File(...path) {
    const name = path.join('/');
    return {
      name,
      exists: disk.has(name),
      copy: (target) => write(target.name, PHOTO_BYTES),
      arrayBuffer: () => read(name),
      delete: () => remove(name),
    };
  }
  const getAllKeys = async () => [...disk.keys()];
  const modules = {
    '@react-native-async-storage/async-storage': {
      getItem: read,
      setItem: write,
      removeItem: remove,
      getAllKeys,
    },
    'expo-secure-store': { getItemAsync: read, setItemAsync: write, deleteItemAsync: remove },
    'expo-file-system': { File, Paths: { document: 'documents' } },
    'expo-constants': {
      expoConfig: { extra: { supabaseUrl, supabaseKey: stack.PUBLISHABLE_KEY } },
    },
    'expo-notifications': {},
    'react-native': {},
    '@react-native-community/netinfo': {},
  };
  for (const [name, module] of Object.entries(modules)) jest.doMock(name, () => module);
}

/** `phone.nextFault` is asked before each data request. */
export async function startPhone(person, onApplied = () => {}) {
  const disk = new Map();
  const phone = { disk, nextFault: () => FAULTS.none };

  phone.restart = async () => {
    phone.kill?.();
    let isAlive = true;
    const whileAlive =
      (act) =>
      (...args) =>
        isAlive ? act(...args) : never();

    mockDevice(disk, whileAlive, `${stack.API_URL}/link-${links.length}`);
    links.push(
      whileAlive((url, send) => (url.includes('/auth/') ? send() : phone.nextFault(url)(send))),
    );
    jest.resetModules();

    const { signIn } = require('../../src/services/authService');
    const { createChangeQueue } = require('../../src/services/changeQueue');
    const { sendChange } = require('../../src/services/changeSender');
    const { keepPhoto } = require('../../src/services/photoFiles');
    const { createQueueStorage } = require('../../src/services/queueStorage');
    const { isActiveAccount, restoreSession } = require('../../src/services/session');

    const accountId = person.auth_subject;
    const storage = createQueueStorage(accountId);
    const send = (entry) => sendChange(entry, accountId);
    const queue = createChangeQueue({
      storage,
      send,
      onApplied,
      onRefused() {},
      retryDelay: () => 5,
    });

    phone.entries = storage.load;
    phone.tap = async (change) => {
      if (change.kind === 'photo') await keepPhoto(change.id, 'camera');
      await queue.add(change);
    };
    phone.kill = () => {
      isAlive = false;
      queue.stop();
    };

    await restoreSession();
    if (!isActiveAccount(accountId)) await signIn(person.email, person.password);
    queue.start();
  };

  await phone.restart();
  return phone;
}
