import {Router} from 'express';
import {addDays, japanDate} from '../../domain/time';
import {COUPONS} from './coupons';
import {FLYERS} from './flyers';
import {NEWS} from './news';
import {drawCoupon, drawNews} from './pictures/banners';
import {drawFrontPage, drawInnerPage} from './pictures/flyerPages';

const flyerDate = new Intl.DateTimeFormat('ja', {
  month: 'numeric',
  day: 'numeric',
  weekday: 'short',
  timeZone: 'UTC',
});

function printedDates(days: number[]): string {
  const today = japanDate(Date.now());
  return days
    .map(offset => flyerDate.format(new Date(addDays(today, offset))))
    .join(' 〜 ');
}

/** Serves the pictures of the sample records under /images/. */
export const sampleImages = Router();

function serve(name: string, svg: string): void {
  sampleImages.get(`/images/${name}.svg`, (_request, response) => {
    response.type('svg').send(svg);
  });
}

for (const coupon of COUPONS) {
  serve(`coupons/${coupon.id}`, drawCoupon(coupon));
}
for (const {id, banner} of NEWS) {
  if (banner) {
    serve(`news/${id}`, drawNews(banner));
  }
}
for (const {id, days, pages} of FLYERS) {
  pages.forEach((page, index) => {
    const draw = index === 0 ? drawFrontPage : drawInnerPage;
    serve(`flyers/${id}-${index + 1}`, draw(page, printedDates(days)));
  });
}
