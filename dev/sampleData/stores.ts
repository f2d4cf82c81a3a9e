import type {Prefecture} from '../../domain/prefectures';
import {BRAND_NAMES, type Brand, type Store} from '../../domain/stores';

type Row = [
  id: string,
  brand: Brand,
  branch: string,
  prefecture: Prefecture,
  address: string,
  areaCode: string,
  lat: number,
  lng: number,
];

// The stores are invented. The places are real.
// prettier-ignore
const ROWS: Row[] = [
  ['shibuya', 'brandA', 'Shibuya Crossing', '東京都', '2-1 Dogenzaka, Shibuya, Tokyo', '03', 35.6595, 139.7005],
  ['miyamasuzaka', 'brandB', 'Miyamasuzaka', '東京都', '1-12 Shibuya, Shibuya, Tokyo', '03', 35.6601, 139.7046],
  ['harajuku', 'brandA', 'Harajuku', '東京都', '1-8 Jingumae, Shibuya, Tokyo', '03', 35.6706, 139.7056],
  ['ebisu', 'brandB', 'Ebisu', '東京都', '1-8 Ebisu-nishi, Shibuya, Tokyo', '03', 35.6474, 139.7085],
  ['nakameguro', 'brandA', 'Nakameguro', '東京都', '2-1 Kamimeguro, Meguro, Tokyo', '03', 35.6436, 139.6987],
  ['shimokitazawa', 'brandA', '下北沢店', '東京都', '東京都世田谷区北沢2-19', '03', 35.6611, 139.6676],
  ['sangenjaya', 'brandB', '三軒茶屋店', '東京都', '東京都世田谷区太子堂4-23', '03', 35.6441, 139.6706],
  ['shinjuku', 'brandA', 'Shinjuku East', '東京都', '3-25 Shinjuku, Shinjuku, Tokyo', '03', 35.6921, 139.7019],
  ['ikebukuro', 'brandA', 'Ikebukuro', '東京都', '1-12 Higashi-ikebukuro, Toshima, Tokyo', '03', 35.7303, 139.7146],
  ['ginza', 'brandB', 'Ginza', '東京都', '5-7 Ginza, Chuo, Tokyo', '03', 35.6709, 139.7644],
  ['ueno', 'brandA', 'Ueno Ameyoko', '東京都', '4-7 Ueno, Taito, Tokyo', '03', 35.7099, 139.7745],
  ['kichijoji', 'brandA', 'Kichijoji', '東京都', '1-8 Kichijoji-honcho, Musashino, Tokyo', '0422', 35.7046, 139.5797],
  ['yokohama', 'brandA', 'Yokohama West', '神奈川県', '1-5 Minamisaiwai, Nishi, Yokohama', '045', 35.4657, 139.6194],
  ['kawasaki', 'brandB', 'Kawasaki', '神奈川県', '7 Ekimae-honcho, Kawasaki', '044', 35.5313, 139.7002],
  ['kamakura', 'brandB', '鎌倉小町店', '神奈川県', '神奈川県鎌倉市小町1-6', '0467', 35.3201, 139.5513],
  ['omiya', 'brandA', 'Omiya', '埼玉県', '1-20 Daimoncho, Omiya, Saitama', '048', 35.9066, 139.6259],
  ['kawagoe', 'brandB', 'Kawagoe', '埼玉県', '2-10 Shintomicho, Kawagoe', '049', 35.9131, 139.4829],
  ['chiba', 'brandA', 'Chiba Central', '千葉県', '2-3 Fujimi, Chuo, Chiba', '043', 35.6113, 140.1171],
  ['funabashi', 'brandB', 'Funabashi', '千葉県', '1-3 Honcho, Funabashi', '047', 35.7005, 139.9851],
  ['sapporo', 'brandA', 'Sapporo Tanukikoji', '北海道', 'Minami 2 Nishi 4, Chuo, Sapporo', '011', 43.0573, 141.3525],
  ['hakodate', 'brandB', 'Hakodate Goryokaku', '北海道', '24 Honcho, Hakodate', '0138', 41.7896, 140.7521],
  ['morioka', 'brandB', 'Morioka', '岩手県', '2-3 Odori, Morioka', '019', 39.7031, 141.1462],
  ['sendai', 'brandA', 'Sendai Ichibancho', '宮城県', '3-5 Ichibancho, Aoba, Sendai', '022', 38.2611, 140.8718],
  ['utsunomiya', 'brandA', 'Utsunomiya', '栃木県', '2-3 Babadori, Utsunomiya', '028', 36.5602, 139.8861],
  ['niigata', 'brandA', 'Niigata Bandai', '新潟県', '1-5 Bandai, Chuo, Niigata', '025', 37.9171, 139.0552],
  ['kanazawa', 'brandB', 'Kanazawa Korinbo', '石川県', '2-1 Korinbo, Kanazawa', '076', 36.5626, 136.6531],
  ['matsumoto', 'brandB', 'Matsumoto', '長野県', '1-10 Chuo, Matsumoto', '0263', 36.2329, 137.9681],
  ['shizuoka', 'brandA', 'Shizuoka Gofukucho', '静岡県', '2-4 Gofukucho, Aoi, Shizuoka', '054', 34.9741, 138.3835],
  ['nagoya', 'brandA', 'Nagoya Sakae', '愛知県', '3-4 Sakae, Naka, Nagoya', '052', 35.1682, 136.9066],
  ['kyoto', 'brandB', 'Kyoto Shijo', '京都府', 'Shijo Kawaramachi, Shimogyo, Kyoto', '075', 35.0037, 135.7689],
  ['umeda', 'brandA', 'Umeda', '大阪府', '1-1 Shibata, Kita, Osaka', '06', 34.7052, 135.4981],
  ['shinsaibashi', 'brandA', '心斎橋店', '大阪府', '大阪府大阪市中央区心斎橋筋2-3', '06', 34.6707, 135.5013],
  ['tennoji', 'brandB', 'Tennoji', '大阪府', '1-5 Abenosuji, Abeno, Osaka', '06', 34.6458, 135.5121],
  ['kobe', 'brandA', 'Kobe Sannomiya', '兵庫県', '1-6 Sannomiyacho, Chuo, Kobe', '078', 34.6915, 135.1928],
  ['nara', 'brandB', 'ならまち店', '奈良県', '奈良県奈良市橋本町3', '0742', 34.6817, 135.8289],
  ['hiroshima', 'brandA', 'Hiroshima Hondori', '広島県', '5 Hondori, Naka, Hiroshima', '082', 34.3934, 132.4587],
  ['takamatsu', 'brandB', 'Takamatsu', '香川県', '7 Marugamemachi, Takamatsu', '087', 34.3431, 134.0503],
  ['tenjin', 'brandA', 'Fukuoka Tenjin', '福岡県', '2-8 Tenjin, Chuo, Fukuoka', '092', 33.5895, 130.3976],
  ['kumamoto', 'brandB', 'Kumamoto', '熊本県', '1-3 Shimotori, Chuo, Kumamoto', '096', 32.8013, 130.7094],
  ['naha', 'brandA', 'Naha Kokusai-dori', '沖縄県', '2-8 Matsuo, Naha', '098', 26.2151, 127.6865],
];

const HOURS = [
  '9:00–23:00',
  '9:00–20:00',
  '10:00–22:00',
  '9:30–21:00',
  '8:00–22:00',
];

export const STORES: Store[] = ROWS.map(
  ([id, brand, branch, prefecture, address, areaCode, lat, lng], index) => ({
    id,
    brand,
    name: `${BRAND_NAMES[brand][branch.endsWith('店') ? 'ja' : 'en']} ${branch}`,
    prefecture,
    address,
    // No real exchange starts with 0, so these numbers ring nowhere.
    phone: `${areaCode}-${'0'.repeat(6 - areaCode.length)}-${1001 + index}`,
    lat,
    lng,
    hoursText: HOURS[index % HOURS.length],
    hasPharmacy: brand === 'brandB' || index % 4 === 0,
    active: true,
  }),
);

export function storeIdsWhere(matches: (store: Store) => boolean): string[] {
  return STORES.filter(matches).map(store => store.id);
}
