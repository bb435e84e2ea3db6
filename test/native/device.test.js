import AsyncStorage from '@react-native-async-storage/async-storage';
import { convertFormDataAsync } from 'expo/src/winter/fetch/convertFormData';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { parseApiUrl } from '../../device/apiUrl.js';
import { createCipher } from '../../device/crypto.js';
import { files } from '../../device/files.js';
import { printer } from '../../device/printer.js';
import { storage } from '../../device/storage.js';
import { createUploadPart } from '../../device/uploadPart.js';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///Print/a.pdf', base64: 'AQID' })),
}));

// Decrypts every input to [1, 2, 3], followed by the zero bytes that Android 9 appends.
jest.mock('expo-crypto', () => ({
  randomUUID: () => 'random-id',
  AESEncryptionKey: { import: async () => 'key' },
  AESSealedData: { fromCombined: (bytes) => bytes },
  aesDecryptAsync: async () => Uint8Array.of(1, 2, 3, ...Array(16).fill(0)),
}));

const isIos = Platform.OS === 'ios';

test('an upload part passes through Expo’s multipart encoder', async () => {
  const part = createUploadPart({
    name: 'photo.jpg',
    type: 'image/jpeg',
    bytes: Buffer.from('JPEG'),
  });
  const { body } = await convertFormDataAsync(new Map([['file', part]]), 'boundary');
  expect(Buffer.from(body).toString()).toContain(
    'name="file"; filename="photo.jpg"\r\ncontent-type: image/jpeg\r\n\r\nJPEG\r\n',
  );
});

test('decryption drops the padding that old Android versions add', async () => {
  const cipher = await createCipher('00');
  expect([...(await cipher.decrypt(new Uint8Array(12 + 3 + 16)))]).toEqual([1, 2, 3]);
});

test('a short value is padded past the manifest limit on iOS alone', async () => {
  await storage.setValues([['key', 'value']]);
  expect((await AsyncStorage.getItem('key')).length).toBe(isIos ? 1025 : 5);
  expect(await storage.getValues(['absent', 'key'])).toEqual([null, 'value']);
});

test('page margins are set once: by option on iOS, by CSS on Android', async () => {
  await printer.createPdf('<head></head>', { width: 612, height: 792, margin: 42 });
  const [{ html, margins }] = printToFileAsync.mock.lastCall;
  expect([margins?.top, html.includes('@page')]).toEqual(isIos ? [42, false] : [undefined, true]);
});

test('a file is written into a new directory and read back', async () => {
  await files.writeFile('photos/visit/a.full', Uint8Array.of(1, 2, 3));
  expect([...(await files.readFile('photos/visit/a.full'))]).toEqual([1, 2, 3]);
});

test.each([undefined, 'http://api.example.com'])(
  'the release entry refuses the server address %s',
  (url) => {
    expect(() => parseApiUrl(url)).toThrow('EXPO_PUBLIC_API_URL must be an https:// URL');
  },
);
