import * as v from 'valibot';
import {wantsPush} from '../../domain/push';
import {
  canResume,
  pushProgress,
  sendPushSchema,
} from '../../domain/staff/pushes';
import {MINUTE} from '../../domain/time';

test('each toggle governs only its own kind of push', () => {
  const prefs = {prefsCoupon: true, prefsNews: false};

  expect([wantsPush(prefs, 'coupon'), wantsPush(prefs, 'news')]).toEqual([
    true,
    false,
  ]);
});

test.each([
  ['title', 0, false],
  ['title', 60, true],
  ['title', 61, false],
  ['body', 200, true],
  ['body', 201, false],
])(
  'a push %s of %i characters is accepted: %s',
  (field, length, isAccepted) => {
    const input = {
      pushId: 'p',
      kind: 'news',
      itemId: 'n',
      title: 'Sale',
      body: 'Today',
      [field]: 'あ'.repeat(length),
    };

    expect(v.safeParse(sendPushSchema, input).success).toBe(isAccepted);
  },
);

test.each([
  ['stopped', 0, true],
  ['sending', 2 * MINUTE, false],
  ['sending', 2 * MINUTE + 1, true],
  ['queued', 2 * MINUTE + 1, true],
  ['done', 60 * MINUTE, false],
])(
  'a %s push that has been quiet for %i ms can resume: %s',
  (status, now, resumes) => {
    expect(canResume({status, updatedAt: 0}, now)).toBe(resumes);
  },
);

describe('progress', () => {
  const counts = {sent: 4, skipped: 3, dead: 2, failed: 1};

  test('counts every device reached, sent to or not', () => {
    expect(pushProgress({status: 'sending', counts, deviceCount: 40})).toBe(
      0.25,
    );
  });

  test('stops at 1 when devices were added on the way', () => {
    expect(pushProgress({status: 'sending', counts, deviceCount: 8})).toBe(1);
  });
});
