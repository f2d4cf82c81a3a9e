import {randomInt} from 'node:crypto';
import {TEST_PUSHES} from '../sampleData/pushes';
import type {Visitor} from './Visitor';

export async function passOnboarding(visitor: Visitor): Promise<void> {
  const {t} = visitor;
  await visitor.button(t('onboarding.start')).waitFor();
  await visitor.shoot('onboarding');
  await visitor.tap(t('onboarding.start'));
  for (const permission of ['push', 'location', 'health']) {
    await visitor.shoot(`onboarding-${permission}`);
    await visitor.tap(t('onboarding.continue'));
  }
}

async function join(visitor: Visitor): Promise<void> {
  const {t, page} = visitor;
  await visitor.shoot('home-guest');
  await visitor.openTab(t('tabs.Card'));
  await visitor.shoot('sign-in-prompt');
  await visitor.tap(t('join.SignIn.action'));
  await visitor.shoot('sign-in');
  await visitor.askForCode(`shopper${randomInt(1e6)}@example.test`);
  await visitor.shoot('sign-in-code');
  await visitor.tap(t('signIn.verify'));

  await visitor.fill(t('profile.familyName'), '山田');
  await visitor.fill(t('profile.givenName'), '花子');
  await visitor.fill(t('profile.postcode'), '150-0001');
  await page.locator('input[value="渋谷区"]').waitFor();
  await visitor.shoot('register');
  await visitor.tap(t('profile.register'));
  await visitor.shoot('register-errors');
  await visitor.fill(t('profile.street'), '神宮前1-2-3');
  await visitor.fill(t('profile.phone'), '090-1234-5678');
  await visitor.fill(t('profile.birthDate'), '19900415');
  await page.getByRole('radio', {name: t('profile.genders.female')}).click();
  await visitor.tap(t('profile.register'));
  await visitor.button(t('card.charge')).waitFor();
  await visitor.shoot('card-new');
}

async function scratch(visitor: Visitor): Promise<void> {
  const {t, page} = visitor;
  await visitor.openTab(t('tabs.Miles'));
  await visitor.tap(t('scratch.today'));
  await visitor.shoot('scratch');
  await page.mouse.move(70, 130);
  await page.mouse.down();
  await page.mouse.move(250, 150, {steps: 10});
  await page.mouse.move(90, 230, {steps: 10});
  await page.mouse.up();
  await visitor.shoot('scratch-half-way');
  await visitor.tap(t('scratch.reveal'));
  await visitor.shoot('scratch-result');
  await visitor.back();
  await visitor.tap(t('checkIn.actionAt', {name: ''}));
  await page.getByRole('alert').waitFor();
  await visitor.shoot('checked-in');
  await visitor.tap(t('common.dismiss'));
}

async function spendCoupon(visitor: Visitor): Promise<void> {
  const {t, page} = visitor;
  await visitor.openTab(t('tabs.Coupons'));
  await page
    .getByRole('button', {name: /\d\d:\d\d/})
    .first()
    .click();
  await visitor.shoot('coupon');
  await visitor.tap(t('coupons.get'));
  await page.getByRole('button', {name: t('coupons.use'), exact: true}).click();
  await visitor.shoot('coupon-use');
  await visitor.tap(t('coupons.confirmUse'));
  await visitor.shoot('coupon-used');
  await visitor.back();
}

/** What a person sees only once: joining, today's scratch and using a coupon. */
export async function newcomerTour(visitor: Visitor): Promise<void> {
  await passOnboarding(visitor);
  await join(visitor);
  await scratch(visitor);
  await spendCoupon(visitor);
  await visitor.openFromMenu(visitor.t('screens.MyStores'));
  await visitor.shoot('my-stores-empty');
  await visitor.back();
  await visitor.setPhone({connected: false});
  await visitor.openFromMenu(visitor.t('screens.Flyers'));
  await visitor.shoot('flyers-failed');
  await visitor.back();
  await visitor.page.evaluate(
    message => window.standIns?.push.emitReceive(message),
    TEST_PUSHES[0],
  );
  await visitor.shoot('push-banner');
}
