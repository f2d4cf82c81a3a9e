import {checkPortsAreFree, checkPrerequisites} from '../../dev/backend/checks';
import {backend} from '../support/backend';

afterEach(() => jest.restoreAllMocks());

test('a busy port is named, with what needs it', async () => {
  const {firestore} = backend.ports;

  await expect(checkPortsAreFree({firestore})).rejects.toThrow(
    `Port ${firestore} (firestore) is in use.`,
  );
});

test('a missing prerequisite is named', async () => {
  jest.replaceProperty(process, 'env', {PATH: __dirname});

  await expect(checkPrerequisites()).rejects.toThrow('Java is not on PATH.');
});
