import {db} from '../support/admin';
import {call} from '../support/backend';
import {day, empty, mileDeltas} from '../support/content';
import {makeMember} from '../support/people';

let member;
beforeAll(async () => {
  member = await makeMember();
});
beforeEach(() => empty('scratchPlays', 'mileEntries', 'mileBalances'));

const play = () => call('playScratch', {}, member);

const addPlay = (date, prize) =>
  db
    .doc(`scratchPlays/${member.uid}_${date}`)
    .set({userId: member.uid, date, prize});

/** The draw is the server's own, so this starts afresh until it goes the wanted way. Half of all draws win. */
async function playUntil(isWanted) {
  for (;;) {
    const reply = await play();
    if (isWanted(reply.prize)) {
      return reply;
    }
    await empty('scratchPlays', 'mileEntries', 'mileBalances');
  }
}

test('a win is credited for today in Japan', async () => {
  const {prize, miles} = await playUntil(drawn => drawn > 0);

  expect(miles).toMatchObject({
    balance: prize,
    entries: [{source: 'scratch', delta: prize, refDate: day(0)}],
  });
});

test('a replay shows the earlier win and credits nothing', async () => {
  const {prize} = await playUntil(drawn => drawn > 0);

  expect(await play()).toEqual({
    date: day(0),
    prize,
    miles: {balance: prize, entries: []},
  });
});

test('a prize of 0 is still a play', async () => {
  await playUntil(drawn => drawn === 0);

  expect((await call('getMiles', {}, member)).scratchPrize).toBe(0);
});

test("yesterday's play leaves today's card unplayed", async () => {
  await addPlay(day(-1), 3);

  expect((await call('getMiles', {}, member)).scratchPrize).toBeNull();
});

test('racing plays show one prize, and pay it once', async () => {
  const replies = await Promise.all(Array.from({length: 5}, play));
  const [prize, ...otherPrizes] = new Set(replies.map(reply => reply.prize));

  expect(otherPrizes).toEqual([]);
  expect(await mileDeltas(member.uid)).toEqual(prize > 0 ? [prize] : []);
});
