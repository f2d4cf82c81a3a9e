import {db} from './admin';

/** Sets the counters that a limit has started, in place of hundreds of calls. */
export async function setTurnsTaken(limitName: string, count: number) {
  const counters = await db.collection('rateLimits').listDocuments();
  await Promise.all(
    counters
      .filter(counter => counter.id.startsWith(limitName))
      .map(counter => counter.update({count})),
  );
}
