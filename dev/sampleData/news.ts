import type {Targeting} from '../../domain/news';
import type {Banner} from './pictures/banners';
import {PALETTES} from './pictures/palettes';
import {pick} from './products';

interface Sample extends Targeting {
  id: string;
  title: string;
  /** The first paragraph. */
  summary: string;
  restHtml?: string;
  /** Negative for an item that is still scheduled. */
  hoursAgo: number;
  banner?: Banner;
}

export const NEWS: Sample[] = [
  {
    id: 'triple-points',
    title: 'Triple points this weekend',
    hoursAgo: 2,
    summary:
      'Show your member card on Saturday or Sunday and earn three points for every ¥100, at every store.',
    restHtml:
      '<h2>How it works</h2><ol><li>Open the <strong>Card</strong> tab.</li><li>Let the cashier scan it before you pay.</li><li>Your points arrive the same day.</li></ol><p>Prescriptions and gift cards earn no points.</p>',
    banner: {
      palette: PALETTES.red,
      products: pick('shampoo', 'detergent', 'vitamins', 'tea', 'tissues'),
      words: [
        '土日はポイント3倍',
        'Triple points',
        'Saturday and Sunday, at every store',
      ],
    },
  },
  {
    id: 'skin-care-fair',
    title: 'The skin care fair has begun',
    hoursAgo: 20,
    summary:
      'Lotions, serums and creams are 20% off with the app coupon, and our advisers offer a free skin check.',
    restHtml:
      '<h2>Our picks</h2><ul><li><strong>Komeka rice-water lotion</strong>, ¥648</li><li><strong>Hikaru vitamin C serum</strong>, ¥1,480</li><li><strong>Tenoka sakura hand cream</strong>, ¥328</li></ul><p>Prices are before tax.</p>',
    banner: {
      palette: PALETTES.pink,
      products: pick('handCream', 'lotion', 'cream', 'serum', 'faceWash'),
      words: [
        'うるおいフェア',
        'Skin care fair',
        '20% off with the app coupon',
      ],
    },
  },
  {
    id: 'prescriptions',
    title: '処方せんは、お買い物の間にご用意します',
    hoursAgo: 44,
    summary:
      'すずな薬局では、どの医療機関の処方せんも受け付けています。待ち時間は店内でのお買い物にどうぞ。',
    restHtml:
      '<h2>お持ちいただくもの</h2><ul><li>処方せん</li><li>マイナ保険証または資格確認書</li><li>お薬手帳（アプリでも使えます）</li></ul>',
    banner: {
      palette: PALETTES.teal,
      products: pick('masks', 'coldRelief', 'eyeDrops', 'allergy'),
      words: [
        'すずな薬局',
        '処方せん受付中',
        'お薬のことは薬剤師にご相談ください',
      ],
    },
  },
  {
    id: 'walk-for-miles',
    title: 'Walk your way to a free drink',
    hoursAgo: 70,
    summary:
      'Every 2,000 steps earn a mile, up to five a day. Fifty miles buy a drink of your choice.',
    restHtml:
      '<p>Scratch the daily card and check in at a store to get there sooner.</p>',
    banner: {
      palette: PALETTES.green,
      products: pick('tea', 'water', 'tote', 'lemonSoda', 'bathSalts'),
      words: ['歩いてマイル', 'Walk and earn', '2,000 steps = 1 mile'],
    },
  },
  {
    id: 'shibuya-reopens',
    title: 'Shibuya Crossing has a new beauty floor',
    hoursAgo: 96,
    targetPrefectures: ['東京都', '神奈川県'],
    summary:
      'Our second floor is open again, with twice the hair care and a counter for trying things out.',
    restHtml:
      '<p>Star the store in the app to get <strong>25% off</strong> Tsuyaka hair care.</p>',
    banner: {
      palette: PALETTES.indigo,
      products: pick(
        'shampoo',
        'conditioner',
        'hairMask',
        'bodySoap',
        'sunscreen',
      ),
      words: [
        'リニューアルオープン',
        'New in Shibuya',
        'A whole floor of beauty',
      ],
    },
  },
  {
    id: 'medicine-box',
    title: 'Time to check your medicine box',
    hoursAgo: 130,
    summary:
      'Medicines expire too. Look at the dates twice a year, and ask our pharmacists what to replace.',
    banner: {
      palette: PALETTES.orange,
      products: pick('lozenges', 'coldRelief', 'vitamins', 'masks'),
      words: [
        '常備薬チェック',
        'Ready for a cold?',
        'Our pharmacists are here to help',
      ],
    },
  },
  {
    id: 'iron',
    title: 'A free iron check at our pharmacies',
    hoursAgo: 170,
    targetGender: 'female',
    targetAgeMin: 20,
    targetAgeMax: 49,
    summary:
      'It takes a minute and needs no needle. Ask at any pharmacy counter this month.',
  },
  {
    id: 'charge-your-card',
    title: 'Charge your card and leave the coins at home',
    hoursAgo: 220,
    summary:
      'Your member card holds up to ¥50,000. Top it up at any till, then pay and earn points with one scan.',
  },
  {
    id: 'refills',
    title: 'Refills use less plastic, and cost less',
    hoursAgo: 290,
    summary:
      'Bring your empty refill pouches to the box by the door, and we will have them recycled.',
    banner: {
      palette: PALETTES.blue,
      products: pick('detergent', 'cleaner', 'softener', 'handSoap'),
      words: [
        'つめかえでエコ',
        'Refill and save',
        'We recycle your empty pouches',
      ],
    },
  },
  {
    id: 'senior-day',
    title: 'Over 60? Save 5% on the 15th',
    hoursAgo: 340,
    targetAgeMin: 60,
    summary:
      'Show your member card on the 15th of any month for 5% off your shopping.',
  },
  {
    id: 'false-mail',
    title: 'なずなを装ったメールにご注意ください',
    hoursAgo: 410,
    summary:
      '当社がお電話やメールで確認コードをお尋ねすることはありません。コードは誰にも教えないでください。',
  },
  {
    id: 'naha-opens',
    title: 'Our first store in Okinawa',
    hoursAgo: 500,
    summary: 'Nazuna Drug Naha Kokusai-dori is now open every day.',
  },
  {
    id: 'welcome',
    title: 'Welcome to the Nazuna app',
    hoursAgo: 720,
    summary:
      'Your card, coupons and flyers are now in one place, and the card works with no signal.',
  },
  {
    id: 'next-sale',
    title: 'The tissue and mask sale starts today',
    hoursAgo: -72,
    summary: 'Yawane lotion tissues are ¥40 off with the app coupon.',
  },
];
