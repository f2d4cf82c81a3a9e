import {randomUUID} from 'node:crypto';
import {addDays, DAY, HOUR, japanDate} from '../../domain/time';

// Each builder gives what the console would send for a new record that is live now.

export function newsInput(changes = {}) {
  return {
    id: randomUUID(),
    title: 'Triple points',
    bodyHtml: '<p>This Saturday only.</p>',
    publishedAt: Date.now() - HOUR,
    ...changes,
  };
}

export function couponInput(changes = {}) {
  return {
    id: randomUUID(),
    title: 'Camellia shampoo',
    imageUrl: 'https://images.example/shampoo.png',
    discountText: '15% off',
    barcode: 'NZ-0001',
    startsAt: Date.now() - HOUR,
    endsAt: Date.now() + DAY,
    limitedFor: 'all',
    ...changes,
  };
}

export function flyerInput(changes = {}) {
  const today = japanDate(Date.now());
  return {
    id: randomUUID(),
    title: 'Weekly specials',
    pages: ['https://images.example/1.png'],
    storeIds: ['101'],
    validFrom: today,
    validTo: addDays(today, 6),
    ...changes,
  };
}

export function storeInput(changes = {}) {
  return {
    id: randomUUID(),
    brand: 'brandA',
    name: '桜台店',
    prefecture: '東京都',
    address: '東京都練馬区桜台1-2-3',
    phone: '03-5550-0101',
    lat: 35.7388,
    lng: 139.6624,
    hoursText: '9:00-21:00',
    hasPharmacy: true,
    active: true,
    ...changes,
  };
}
