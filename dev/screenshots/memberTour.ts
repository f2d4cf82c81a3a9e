import type {Visitor} from './Visitor';

async function tabs(visitor: Visitor): Promise<void> {
  const {t, page} = visitor;
  await visitor.openTab(t('tabs.Home'));
  await visitor.shoot('home');
  await visitor.openTab(t('tabs.Card'));
  await visitor.shoot('card');
  await visitor.tap(t('card.charge'));
  await visitor.shoot('charge');
  await visitor.tap(t('common.close'));
  await visitor.openTab(t('tabs.Coupons'));
  await visitor.shoot('coupons');

  await visitor.openTab(t('tabs.Stores'));
  await visitor.shoot('stores');
  await visitor.tap(t('profile.prefecture'));
  await visitor.shoot('stores-prefecture');
  await visitor.tap(t('common.close'));
  await page
    .getByRole('button', {name: /\d m\b/})
    .first()
    .click();
  await visitor.shoot('store');
  await visitor.back();

  await visitor.openTab(t('tabs.Miles'));
  await visitor.shoot('miles');
  await page
    .getByText(t('checkIn.title'))
    .evaluate(title => title.scrollIntoView());
  await visitor.shoot('miles-check-in');
  await visitor.tap(t('miles.count', {count: 200}));
  await visitor.shoot('reward');
  await visitor.back();
}

async function drawer(visitor: Visitor): Promise<void> {
  const {t, page} = visitor;
  await visitor.openFromMenu(t('screens.News'));
  await visitor.shoot('news');
  await page
    .getByRole('button', {name: t('screens.News')})
    .first()
    .click();
  await visitor.shoot('news-item');
  await visitor.back();
  await visitor.back();

  await visitor.openFromMenu(t('screens.Flyers'));
  await visitor.shoot('flyers');
  await page.getByRole('button', {name: '·'}).first().click();
  await visitor.shoot('flyer');
  await visitor.tap(t('flyers.zoomIn'));
  await visitor.shoot('flyer-zoomed');
  await visitor.back();
  await visitor.back();

  await visitor.openFromMenu(t('screens.Points'));
  await visitor.shoot('points');
  await visitor.back();
  await visitor.openFromMenu(t('screens.MyStores'));
  await visitor.shoot('my-stores');
  await visitor.back();
}

async function settings(visitor: Visitor): Promise<void> {
  const {t} = visitor;
  await visitor.openFromMenu(t('screens.Preferences'));
  await visitor.shoot('settings');
  await visitor.tap(t('settings.editProfile'));
  await visitor.shoot('profile');
  await visitor.back();
  await visitor.tap(t('account.delete'));
  await visitor.shoot('delete-account');
  await visitor.tap(t('common.cancel'));
  await visitor.back();
}

async function lostSignIn(visitor: Visitor): Promise<void> {
  const {t, page} = visitor;
  await page.evaluate(() =>
    Object.keys(localStorage)
      .filter(key => key.startsWith('firebase:'))
      .forEach(key => localStorage.removeItem(key)),
  );
  await page.reload();
  await visitor.tap(t('home.getCard'));
  await visitor.shoot('card-signed-out');
}

/** The screens of a member with some history. It changes nothing, so it can be repeated. */
export async function memberTour(visitor: Visitor): Promise<void> {
  const {t} = visitor;
  await tabs(visitor);
  await drawer(visitor);
  await settings(visitor);
  await visitor.setPhone({connected: false});
  await visitor.openTab(t('tabs.Card'));
  await visitor.shoot('card-offline');
  await visitor.openMenu();
  await visitor.shoot('menu');
  await lostSignIn(visitor);
}
