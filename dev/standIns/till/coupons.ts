import {hashTillKey} from '../../../functions/src/till/keyHash';
import {EMULATOR_ADMIN, type Addresses} from '../../backend/addresses';
import {postJson} from '../../backend/client';

/** Gives the store a test key, beside any that `npm run till-key` issued. */
async function testKeyOf(
  storeId: string,
  addresses: Addresses,
): Promise<string> {
  const key = `test-till-key-${storeId}`;
  await postJson(
    `${addresses.documents}/tillKeys?documentId=${hashTillKey(key)}`,
    {fields: {storeId: {stringValue: storeId}}},
    EMULATOR_ADMIN,
  );
  return key;
}

/** Asks the real till function, as a till in that store would. */
export async function askTillFunction(
  addresses: Addresses,
  path: string,
  {storeId, ...body}: {storeId: string},
): Promise<Response> {
  const key = await testKeyOf(storeId, addresses);
  return postJson(`${addresses.functions}/till${path}`, body, key);
}
