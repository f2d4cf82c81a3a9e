import type {PushMessage} from '../../src/device';

/** Seeded as already sent, so that `FakePushService` can emit them and the key really unlocks. */
export const TEST_PUSHES: PushMessage[] = [
  {
    title: 'A secret sale, just for you',
    body: '30% off sun and hand care.',
    target: {
      kind: 'coupon',
      itemId: 'secret-sale',
      unlockKey: 'sample-unlock-key',
    },
  },
  {
    title: 'Triple points this weekend',
    body: 'Show your card on Saturday or Sunday.',
    target: {kind: 'news', itemId: 'triple-points'},
  },
];
