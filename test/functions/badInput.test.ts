import path from 'node:path';
import fc from 'fast-check';
import * as v from 'valibot';
import {callInputs} from '../../domain/calls';
import {staffCallInputs} from '../../domain/staff/calls';
import {backend, call, clearBackend, refusalOf} from '../support/backend';
import {addCoupon, addNews, addStore} from '../support/content';
import {EVERY_CALL, goodInput} from '../support/everyCall';
import {makeStaff, PROFILE, signIn} from '../support/people';

const SEED = 20270107;

const junk = fc.oneof(
  fc.constantFrom(undefined, null, true, [], {}, [[]], [null]),
  fc.constantFrom(
    '',
    ' ',
    'a/b',
    'a/b/c',
    '/',
    '..',
    '__id__',
    '\0',
    '\ud800',
    'constructor',
  ),
  fc.constantFrom(-1, 0, 0.5, 2 ** 53, 1e308, -1e308),
  fc.constantFrom(
    '9'.repeat(150),
    'あ'.repeat(500),
    'x'.repeat(100_000),
    Array(10_000).fill('x'),
  ),
  fc.string({unit: 'binary'}),
  fc.jsonValue({maxDepth: 2}),
);

/** Copies of `value`, each with another of its parts replaced by junk. */
function spoilings(value: unknown): fc.Arbitrary<unknown>[] {
  if (value === null || typeof value !== 'object') {
    return [junk];
  }
  const withPart = (key, part) =>
    Object.assign(Array.isArray(value) ? [] : {}, value, {[key]: part});
  const deeper = Object.entries(value).flatMap(([key, part]) =>
    spoilings(part).map(spoilt => spoilt.map(bad => withPart(key, bad))),
  );
  return [junk, ...deeper];
}

// Between them, these two get past every call's check of who is asking.
let staffMember;
let newcomer;

beforeAll(async () => {
  await clearBackend();
  newcomer = await signIn();
  staffMember = await makeStaff();
  await call('registerMember', {profile: PROFILE}, staffMember);
  await Promise.all([
    addStore({id: 's1'}),
    addCoupon({id: 'c1'}),
    addNews({id: 'n1'}),
  ]);
});
afterAll(clearBackend);

test('every callable that deploys has a contract, and so is tried here', () => {
  const deployed = require(path.join(backend.logFile, '../functions'));

  const callables = Object.keys(deployed).filter(
    name => deployed[name].__endpoint.callableTrigger,
  );
  expect(callables.sort()).toEqual([...EVERY_CALL].sort());
});

test('every input is well formed before it is spoilt', () => {
  const schemas = {...callInputs, ...staffCallInputs};

  expect(
    EVERY_CALL.filter(name => !v.is(schemas[name], goodInput(name))),
  ).toEqual([]);
});

test.each(EVERY_CALL)(
  '%s meets spoilt input with an answer or a coded refusal',
  async name => {
    const asker = ['registerMember', 'deleteAccount'].includes(name)
      ? newcomer
      : staffMember;
    const inputs = spoilings(goodInput(name));

    await fc.assert(
      fc.asyncProperty(fc.oneof(...inputs), async input => {
        expect(await refusalOf(call(name, input, asker))).not.toBe(
          'serverFault',
        );
      }),
      {seed: SEED, numRuns: 5 * inputs.length, endOnFailure: true},
    );
  },
);
