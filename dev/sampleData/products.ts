import type {Packaging} from './pictures/packages';

export interface Product extends Packaging {
  name: string;
  size: string;
  /** Before tax. */
  yen: number;
  taxPercent: number;
}

function taxedAt(taxPercent: number) {
  return (
    name: string,
    size: string,
    yen: number,
    brand: string,
    japanese: string,
    shape: Packaging['shape'],
    emblem: Packaging['emblem'],
    colour: string,
  ): Product => ({
    name,
    size,
    yen,
    taxPercent,
    brand,
    japanese,
    shape,
    emblem,
    colour,
  });
}
const goods = taxedAt(10);
const food = taxedAt(8);

// prettier-ignore
const PRODUCTS = {
  shampoo: goods('Camellia shampoo', '480 mL', 598, 'Tsuyaka', 'シャンプー', 'pump', 'flower', '#C8102E'),
  conditioner: goods('Camellia conditioner', '480 mL', 598, 'Tsuyaka', 'リンス', 'pump', 'flower', '#B7791F'),
  hairMask: goods('Repair hair mask', '180 g', 798, 'Tsuyaka', 'ヘアマスク', 'jar', 'flower', '#9F1239'),
  lotion: goods('Rice-water lotion', '500 mL', 648, 'Komeka', '化粧水', 'bottle', 'drop', '#2B8AC9'),
  serum: goods('Vitamin C serum', '30 mL', 1480, 'Hikaru', '美容液', 'dropper', 'citrus', '#EA7A0C'),
  cream: goods('Moisture cream', '90 g', 980, 'Komeka', '保湿クリーム', 'jar', 'drop', '#2554B8'),
  sunscreen: goods('Sunscreen SPF 50+', '80 g', 698, 'Hiyoke', '日焼け止め', 'tube', 'sun', '#0891B2'),
  handCream: goods('Sakura hand cream', '50 g', 328, 'Tenoka', 'ハンドケア', 'tube', 'flower', '#E0478C'),
  faceWash: goods('Matcha face wash', '120 g', 398, 'Awacha', '洗顔料', 'tube', 'leaf', '#4D8B31'),
  bodySoap: goods('Foaming body soap', '550 mL', 448, 'Mokoa', 'ボディ用', 'pump', 'bubbles', '#8B5CF6'),
  coldRelief: goods('Cold relief capsules', '24 capsules', 1280, 'Kazenon', '総合かぜ薬', 'box', 'cross', '#D9411E'),
  allergy: goods('Allergy relief', '28 capsules', 1380, 'Hanasuki', '鼻炎薬', 'box', 'leaf', '#6D3FC4'),
  eyeDrops: goods('Cool eye drops', '15 mL', 398, 'Mesumi', '目薬', 'dropper', 'drop', '#0E8FD0'),
  vitamins: food('Multivitamin', '120 tablets', 880, 'Mainichi', 'ビタミン', 'pills', 'citrus', '#E0620D'),
  iron: food('Iron & folate', '60 tablets', 598, 'Mainichi', '鉄・葉酸', 'pills', 'star', '#C2255C'),
  masks: goods('Soft-fit masks', '30 masks', 398, 'Fuwafit', '不織布マスク', 'bag', 'cross', '#0D9488'),
  toothpaste: goods('Mint toothpaste', '130 g', 198, 'Shiroha', 'ハミガキ', 'tube', 'star', '#1D4ED8'),
  lozenges: food('Yuzu throat drops', '90 g', 168, 'Yuzuno', 'のど飴', 'bag', 'citrus', '#D98506'),
  detergent: goods('Laundry gel refill', '1,200 g', 498, 'Araiya', '洗濯洗剤', 'pouch', 'bubbles', '#1668D6'),
  softener: goods('Softener refill', '1,100 mL', 458, 'Fuwaka', '柔軟剤', 'pouch', 'flower', '#E0559A'),
  cleaner: goods('Bath cleaner', '400 mL', 228, 'Pikaru', 'おふろ用', 'spray', 'bubbles', '#15A04A'),
  kitchen: goods('Kitchen spray', '400 mL', 248, 'Pikaru', 'キッチン用', 'spray', 'citrus', '#EE6A12'),
  tissues: goods('Lotion tissues', '5 boxes', 328, 'Yawane', 'ティッシュ', 'tissues', 'flower', '#3B9BDB'),
  bathSalts: goods('Hinoki bath salts', '600 g', 498, 'Yunoka', '入浴剤', 'jar', 'leaf', '#15803D'),
  handSoap: goods('Hand soap', '250 mL', 218, 'Mokoa', '手洗い用', 'pump', 'drop', '#0EA5A0'),
  tea: food('Green tea', '525 mL', 78, 'Chanoka', '緑茶', 'bottle', 'leaf', '#3F8F1E'),
  water: food('Mineral water', '550 mL', 58, 'Mineno', '天然水', 'bottle', 'drop', '#1C8FE0'),
  lemonSoda: food('Lemon soda', '500 mL', 88, 'Shuwan', 'レモン', 'bottle', 'citrus', '#D9A106'),
  noodles: food('Soy sauce ramen', '78 g', 128, 'Menmaru', 'しょうゆ味', 'cup', 'sun', '#D4201F'),
  crisps: food('Seaweed crisps', '60 g', 98, 'Paritto', 'のり塩', 'bag', 'star', '#1F8A43'),
  crackers: food('Rice crackers', '16 pieces', 158, 'Komaru', 'せんべい', 'bag', 'sun', '#B4451A'),
  tote: goods('Nazuna tote bag', 'Cotton', 900, 'Nazuna', 'なずな', 'tote', 'flower', '#4F46E5'),
};

export function pick(...names: (keyof typeof PRODUCTS)[]): Product[] {
  return names.map(name => PRODUCTS[name]);
}
