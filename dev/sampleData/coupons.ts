import type {Coupon} from '../../domain/coupons';
import type {Banner} from './pictures/banners';
import {PALETTES} from './pictures/palettes';
import {pick} from './products';

type Sample = Pick<Coupon, 'id' | 'title' | 'discountText'> &
  Partial<Pick<Coupon, 'terms' | 'limitedFor' | 'storeIds' | 'milesCost'>> &
  Banner & {
    /** The first and the last day, counted from today. */
    days: [number, number];
  };

export const USUAL_TERMS =
  'One item per member. Cannot be combined with another coupon for the same item. While stocks last.';
const REWARD_TERMS =
  'Show this coupon at the till of any store. One per member. Miles are not returned once exchanged.';

export const COUPONS: Sample[] = [
  {
    id: 'any-item',
    title: 'Any one item of your choice',
    discountText: '15% off',
    terms:
      'Applies to the highest-priced item in one purchase. Prescriptions, baby formula, alcohol and gift cards are excluded.',
    days: [0, 6],
    palette: PALETTES.red,
    products: pick('shampoo', 'vitamins', 'detergent'),
    words: ['お好きな1品', '15%', 'OFF'],
  },
  {
    id: 'laundry',
    title: 'Araiya and Fuwaka laundry refills',
    discountText: '¥100 off',
    days: [-1, 9],
    palette: PALETTES.blue,
    products: pick('detergent', 'softener'),
    words: ['まとめ買い応援', '¥100', 'OFF'],
  },
  {
    id: 'skin-care',
    title: 'Komeka and Hikaru skin care',
    discountText: '20% off',
    days: [-2, 12],
    palette: PALETTES.pink,
    products: pick('serum', 'lotion', 'cream'),
    words: ['うるおい特集', '20%', 'OFF'],
  },
  {
    id: 'green-tea',
    title: '茶の香 緑茶 525mL',
    discountText: '20円引き',
    terms: 'おひとり様1本限り。他のクーポンとの併用はできません。',
    days: [-3, 1],
    palette: PALETTES.green,
    products: pick('tea'),
    words: ['ほっと一息', '20円', '引き'],
  },
  {
    id: 'vitamins',
    title: 'Mainichi vitamins and supplements',
    discountText: '¥200 off',
    days: [-4, 16],
    palette: PALETTES.orange,
    products: pick('vitamins', 'iron', 'lozenges'),
    words: ['毎日の元気に', '¥200', 'OFF'],
  },
  {
    id: 'toothpaste',
    title: 'Shiroha mint toothpaste',
    discountText: '¥50 off',
    days: [-5, 8],
    palette: PALETTES.teal,
    products: pick('toothpaste'),
    words: ['白い歯キラリ', '¥50', 'OFF'],
  },
  {
    id: 'shibuya-hair-care',
    title: 'Shibuya stores: Tsuyaka hair care',
    discountText: '25% off',
    limitedFor: 'myStore',
    storeIds: ['shibuya', 'miyamasuzaka', 'harajuku'],
    days: [-1, 13],
    palette: PALETTES.orange,
    products: pick('shampoo', 'conditioner', 'hairMask'),
    words: ['渋谷エリア限定', '25%', 'OFF'],
  },
  {
    id: 'osaka-snacks',
    title: 'Osaka stores: snacks and noodles',
    discountText: '10% off',
    limitedFor: 'myStore',
    storeIds: ['umeda', 'shinsaibashi', 'tennoji'],
    days: [-1, 13],
    palette: PALETTES.red,
    products: pick('noodles', 'crisps', 'crackers'),
    words: ['大阪エリア限定', '10%', 'OFF'],
  },
  {
    id: 'secret-sale',
    title: 'Secret sale: sun and hand care',
    discountText: '30% off',
    limitedFor: 'pushOnly',
    days: [0, 5],
    palette: PALETTES.indigo,
    products: pick('sunscreen', 'handCream', 'faceWash'),
    words: ['通知限定', '30%', 'OFF'],
  },
  {
    id: 'reward-drink',
    title: 'A drink of your choice',
    discountText: 'Free drink',
    terms: REWARD_TERMS,
    milesCost: 50,
    days: [-20, 70],
    palette: PALETTES.teal,
    products: pick('lemonSoda', 'tea', 'water'),
    words: ['マイルで交換', 'FREE', 'DRINK'],
  },
  {
    id: 'reward-bath-salts',
    title: 'Yunoka hinoki bath salts',
    discountText: 'Free jar',
    terms: REWARD_TERMS,
    milesCost: 200,
    days: [-21, 70],
    palette: PALETTES.green,
    products: pick('bathSalts'),
    words: ['マイルで交換', 'FREE', 'BATH SALTS'],
  },
  {
    id: 'reward-tote',
    title: 'The Nazuna cotton tote bag',
    discountText: 'Free bag',
    terms: REWARD_TERMS,
    milesCost: 400,
    days: [-22, 70],
    palette: PALETTES.indigo,
    products: pick('tote'),
    words: ['マイルで交換', 'FREE', 'TOTE BAG'],
  },
  {
    id: 'cleaning',
    title: 'Pikaru cleaning sprays',
    discountText: '¥30 off',
    days: [-12, -2],
    palette: PALETTES.green,
    products: pick('cleaner', 'kitchen'),
    words: ['おそうじ応援', '¥30', 'OFF'],
  },
  {
    id: 'tissues',
    title: 'Yawane lotion tissues',
    discountText: '¥40 off',
    days: [3, 10],
    palette: PALETTES.blue,
    products: pick('tissues', 'masks'),
    words: ['鼻にやさしい', '¥40', 'OFF'],
  },
];
