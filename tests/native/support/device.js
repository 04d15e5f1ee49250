// Stand-ins for the phone's hardware and stores, shaped after each library's documented replies.
import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

Object.assign(global, global.realNetwork);
configure({ asyncUtilTimeout: 20_000 });

jest.mock('expo-constants', () => {
  const { API_URL, PUBLISHABLE_KEY } = JSON.parse(process.env.HAMPERLINE_STACK);
  const extra = { supabaseUrl: API_URL, supabaseKey: PUBLISHABLE_KEY };
  return { __esModule: true, default: { expoConfig: { version: 'test', extra } } };
});

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    keychain,
    getItemAsync: async (key) => keychain.get(key) ?? null,
    deleteItemAsync: async (key) => keychain.delete(key),
    async setItemAsync(key, value) {
      if (!/^[\w.-]+$/.test(key) || Buffer.byteLength(value) > 2048) throw new Error('Refused');
      keychain.set(key, value);
    },
  };
});

jest.mock('expo-file-system', () => {
  const files = new Map();
  class File {
    constructor(...path) {
      this.uri = path.join('/');
      this.exists = files.has(this.uri);
    }
    copy = async (target) => files.set(target.uri, files.get(this.uri));
    arrayBuffer = async () => new TextEncoder().encode(files.get(this.uri)).buffer;
    delete = () => files.delete(this.uri);
  }
  return { files, File, Paths: { document: 'file:///documents' } };
});

// A saved photo's bytes say where it came from and how it was resized.
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(source) {
      const size = { width: 4000, height: 3000 };
      async function saveAsync() {
        const uri = `file:///cache/${source}`;
        require('expo-file-system').files.set(uri, `${source}, ${size.width} wide`);
        return { uri };
      }
      return {
        resize: (smaller) => Object.assign(size, smaller),
        renderAsync: async () => ({ ...size, saveAsync }),
      };
    },
  },
}));

jest.mock('expo-image-picker', () => {
  const giving = (uri) => jest.fn(async () => ({ canceled: false, assets: [{ uri }] }));
  return {
    requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
    launchCameraAsync: giving('camera'),
    launchImageLibraryAsync: giving('library'),
  };
});

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: true }) },
  CameraView: class extends require('react').Component {
    componentDidMount = () => this.props.onCameraReady();
    takePictureAsync = async () => ({ uri: 'tag camera' });
    render = () => null;
  },
}));

jest.mock('expo-local-authentication', () => ({
  hasHardwareAsync: jest.fn(async () => false),
  isEnrolledAsync: async () => true,
  authenticateAsync: jest.fn(async () => ({ success: true })),
}));

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ status: 'denied' })),
  getDevicePushTokenAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(async () => {}),
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse: () => {},
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));
