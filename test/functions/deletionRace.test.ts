import {documentsOf} from '../support/admin';
import {call, refusalOf} from '../support/backend';
import {addStore, SHIBUYA} from '../support/content';
import {makeMember} from '../support/people';

// An earlier deletion starts that function's worker, so that the one under test is prompt.
beforeAll(async () => call('deleteAccount', {}, await makeMember()));

test('check-ins that are in flight during a deletion leave no position behind', async () => {
  const member = await makeMember();
  const {id: storeId} = await addStore();
  const racing = Array.from({length: 4}, () =>
    refusalOf(call('checkIn', {storeId, ...SHIBUYA, accuracy: 10}, member)),
  );

  // When the first has answered, those that lost to it are waiting to try again.
  await Promise.race(racing);
  await Promise.all([call('deleteAccount', {}, member), ...racing]);

  expect(await documentsOf('checkIns', member.uid)).toEqual([]);
});
