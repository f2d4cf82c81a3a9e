import {createSecureStorage} from '../../src/device/secureStorage.service';
import {memoryStorage} from './memoryStorage';

const mockKeychain = new Map();
jest.mock('react-native-sensitive-info', () => ({
  getItem: async key => mockKeychain.get(key) ?? null,
  setItem: async (key, value, options) =>
    mockKeychain.set(key, {value, options}),
  clearService: async () => mockKeychain.clear(),
}));

let install;
beforeEach(async () => {
  install = memoryStorage();
  await createSecureStorage(install).setItem('user', 'hanako');
});

test('the sign-in survives a restart', async () => {
  expect(await createSecureStorage(install).getItem('user')).toBe('hanako');
});

test("a new install's very first read finds no earlier sign-in", async () => {
  expect(await createSecureStorage(memoryStorage()).getItem('user')).toBeNull();
});

test('unreadable ordinary storage does not cost the sign-in', async () => {
  install.getItem = () => Promise.reject(new Error('Disk error'));
  expect(await createSecureStorage(install).getItem('user')).toBe('hanako');
});

test('the sign-in is saved without a biometric lock', () => {
  expect(mockKeychain.get('user').options.accessControl).toBe('none');
});

test('a keychain that cannot be read holds no sign-in', async () => {
  jest.spyOn(mockKeychain, 'get').mockRejectedValueOnce(new Error('Locked'));
  expect(await createSecureStorage(install).getItem('user')).toBeNull();
});
