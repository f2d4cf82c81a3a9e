import type {FlyerPage} from './pictures/flyerPages';
import {PALETTES} from './pictures/palettes';
import {pick} from './products';
import {storeIdsWhere} from './stores';

interface Sample {
  id: string;
  title: string;
  storeIds: string[];
  /** The first and the last day, counted from today. */
  days: [number, number];
  pages: FlyerPage[];
}

const HOME: FlyerPage = {
  palette: PALETTES.blue,
  japanese: '日用品・食品',
  english: 'Home & pantry',
  products: pick(
    'softener',
    'cleaner',
    'tissues',
    'handSoap',
    'bathSalts',
    'kitchen',
    'noodles',
    'water',
    'crisps',
    'lemonSoda',
    'crackers',
    'tea',
  ),
};
const BEAUTY: FlyerPage = {
  palette: PALETTES.pink,
  japanese: 'キレイ応援',
  english: 'Beauty & care',
  products: pick(
    'conditioner',
    'hairMask',
    'handCream',
    'serum',
    'lotion',
    'cream',
    'sunscreen',
    'bodySoap',
    'faceWash',
    'bathSalts',
    'toothpaste',
    'shampoo',
  ),
};
const HEALTH: FlyerPage = {
  palette: PALETTES.teal,
  japanese: '家族の健康',
  english: 'Family health',
  products: pick(
    'allergy',
    'eyeDrops',
    'vitamins',
    'masks',
    'coldRelief',
    'toothpaste',
    'iron',
    'handSoap',
    'lozenges',
    'water',
    'bathSalts',
    'handCream',
  ),
};

export const FLYERS: Sample[] = [
  {
    id: 'weekly',
    title: 'This week’s big sale',
    storeIds: storeIdsWhere(() => true),
    days: [-2, 4],
    pages: [
      {
        palette: PALETTES.red,
        japanese: '大特価市',
        english: 'THIS WEEK’S BIG SALE',
        products: pick(
          'detergent',
          'shampoo',
          'coldRelief',
          'tea',
          'tissues',
          'sunscreen',
          'noodles',
        ),
      },
      HOME,
      BEAUTY,
      HEALTH,
    ],
  },
  {
    id: 'beauty',
    title: 'Nazuna Drug beauty festival',
    storeIds: storeIdsWhere(store => store.brand === 'brandA'),
    days: [-3, 10],
    pages: [
      {
        palette: PALETTES.pink,
        japanese: 'コスメ祭',
        english: 'BEAUTY FESTIVAL',
        products: pick(
          'shampoo',
          'serum',
          'cream',
          'handCream',
          'faceWash',
          'lotion',
          'hairMask',
        ),
      },
      {...BEAUTY, palette: PALETTES.indigo},
    ],
  },
  {
    id: 'health',
    title: 'すずな薬局 健康フェア',
    storeIds: storeIdsWhere(store => store.brand === 'brandB'),
    days: [-5, 14],
    pages: [
      {
        palette: PALETTES.green,
        japanese: '健康フェア',
        english: 'HEALTH FAIR',
        products: pick(
          'vitamins',
          'coldRelief',
          'masks',
          'eyeDrops',
          'lozenges',
          'iron',
          'allergy',
        ),
      },
      HEALTH,
    ],
  },
  {
    id: 'tokyo',
    title: 'Tokyo members’ thank-you days',
    storeIds: storeIdsWhere(store => store.prefecture === '東京都'),
    days: [0, 6],
    pages: [
      {
        palette: PALETTES.blue,
        japanese: '会員感謝祭',
        english: 'TOKYO THANK-YOU DAYS',
        products: pick(
          'tea',
          'softener',
          'crisps',
          'kitchen',
          'bodySoap',
          'noodles',
          'bathSalts',
        ),
      },
      {...HOME, palette: PALETTES.orange},
    ],
  },
  {
    id: 'osaka',
    title: 'Osaka snack market',
    storeIds: storeIdsWhere(store => store.prefecture === '大阪府'),
    days: [-1, 7],
    pages: [
      {
        palette: PALETTES.orange,
        japanese: 'おやつ市',
        english: 'OSAKA SNACK MARKET',
        products: pick(
          'crisps',
          'noodles',
          'lemonSoda',
          'crackers',
          'tea',
          'lozenges',
          'water',
        ),
      },
      HOME,
    ],
  },
];
