import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {storeIdOfKey} from '../../functions/src/till/keys';
import {call, clearBackend, refusalOf} from '../support/backend';
import {addStore} from '../support/content';
import {makeStaff, signIn} from '../support/people';

beforeEach(clearBackend);

/** Resolves to the last line that the command printed. */
async function npmRun(script: string, args: string[], env = {}) {
  const {stdout} = await promisify(execFile)(
    'npm',
    ['run', '--silent', '--no-update-notifier', script, '--', ...args],
    {env: {...process.env, ...env}},
  );
  return stdout.trim().split('\n').at(-1);
}

test('the staff role can be granted before the first sign-in', async () => {
  await npmRun('staff', ['grant', 'Editor@Example.com']);

  const editor = await signIn('editor@example.com');
  expect(await call('checkStaff', {}, editor)).toEqual({email: editor.email});
});

test('removing the staff role takes effect on the token in hand', async () => {
  const editor = await makeStaff();

  await npmRun('staff', ['remove', editor.email]);

  expect(await refusalOf(call('checkStaff', {}, editor))).toBe('notStaff');
});

test('a till key names its store until it is revoked', async () => {
  await addStore({id: 's1'});

  const key = await npmRun('till-key', ['issue', 's1']);
  expect(await storeIdOfKey(key)).toBe('s1');

  await npmRun('till-key', ['revoke', 's1']);
  expect(await storeIdOfKey(key)).toBeUndefined();
});

test.each([
  ['staff', ['remove', 'typo@example.com'], 'is not staff'],
  ['staff', ['promote'], 'Usage:'],
  ['till-key', ['issue', 'nowhere'], 'No store has the id nowhere'],
])('%s %j fails with "%s"', async (script, args, message) => {
  await expect(npmRun(script, args)).rejects.toThrow(message);
});

test('a command does not guess the project', async () => {
  const run = npmRun('staff', ['grant', 'a@example.com'], {GCLOUD_PROJECT: ''});

  await expect(run).rejects.toThrow('Set GCLOUD_PROJECT');
});
