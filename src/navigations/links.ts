import * as v from 'valibot';
import {idSchema} from '../../domain/fields';
import type {PushTarget} from '../../domain/push';
import type {DrawerRoutes} from './routes';

type Place = DrawerRoutes['Main'];

const LINK = /^nazuna:\/\/(\w+)\/?([^/?#]*)\/?(?:[?#].*)?$/i;

export function placeOfItem({kind, itemId}: PushTarget): Place {
  return kind === 'coupon'
    ? {screen: 'CouponDetail', params: {couponId: itemId}}
    : {screen: 'NewsDetail', params: {newsId: itemId}};
}

/** Anything after the id is dropped, so a link cannot carry a coupon's unlock key. */
export function placeOfLink(url: string): Place | null {
  const [, host = '', itemId = ''] = LINK.exec(url.trim()) ?? [];
  const hasId = v.is(idSchema, itemId);
  switch (host.toLowerCase()) {
    case 'card':
      return {screen: 'Tabs', params: {screen: 'Card'}, pop: true};
    case 'coupons':
      return hasId
        ? placeOfItem({kind: 'coupon', itemId})
        : {screen: 'Tabs', params: {screen: 'Coupons'}, pop: true};
    case 'news':
      return hasId ? placeOfItem({kind: 'news', itemId}) : {screen: 'News'};
    default:
      return null;
  }
}
