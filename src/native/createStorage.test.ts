import { createStorage } from './createStorage';

// Without its native module, mmkv uses its own in-memory store under Jest.
jest.mock('react-native-nitro-modules', () => ({}));

it('reads back a stored string', () => {
  const storage = createStorage('test');
  storage.setString('key', 'value');

  expect(storage.getString('key')).toBe('value');
});
