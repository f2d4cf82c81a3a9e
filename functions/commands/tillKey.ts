import * as v from 'valibot';
import {idSchema} from '../../domain/fields';
import {db} from '../src/core';
import {issueTillKey, revokeTillKey} from '../src/till/keys';
import {run} from './run';

async function isStore(id: string): Promise<boolean> {
  return v.is(idSchema, id) && (await db.doc(`stores/${id}`).get()).exists;
}

run('npm run till-key -- issue|revoke <store id>', {
  async issue(storeId) {
    if (!(await isStore(storeId))) {
      throw new Error(`No store has the id ${storeId}.`);
    }
    const key = await issueTillKey(storeId);
    return `The till key of store ${storeId}, shown only this once:\n${key}`;
  },

  async revoke(storeId) {
    if (!(await revokeTillKey(storeId))) {
      throw new Error(`Store ${storeId} has no till key.`);
    }
    return `The till key of store ${storeId} is revoked.`;
  },
});
