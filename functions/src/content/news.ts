import {
  isAimedAt,
  type News,
  type NewsItem,
  type Reader,
} from '../../../domain/news';
import {japanDate, type Instant} from '../../../domain/time';
import {db, refuse, toRecordOrNull, toTimestamp} from '../core';
import {asVisitor} from '../core/askers';
import {shopperCallFor} from '../core/calls';
import {fullPage} from './fullPage';

const PAGE_SIZE = 10;

/** An open call that reads the profile alongside the account. Whoever has none reads as a guest. */
const readerCall = shopperCallFor(async request => {
  const [, profile] = await Promise.all([
    asVisitor(request),
    request.auth && db.doc(`profiles/${request.auth.uid}`).get(),
  ]);
  return {reader: profile ? toRecordOrNull<Reader>(profile) : null};
});

export const listNews = readerCall(
  'listNews',
  async ({cursor}, {reader, now}) => {
    const collection = db.collection('news');
    const page = await fullPage<News>({
      collection,
      query: collection
        .where('publishedAt', '<=', toTimestamp(now))
        .orderBy('publishedAt', 'desc'),
      pageSize: PAGE_SIZE,
      cursor,
      shows: news => isShownTo(news, reader, now),
    });
    return {...page, items: page.items.map(toNewsItem)};
  },
);

export const getNews = readerCall(
  'getNews',
  async ({newsId}, {reader, now}) => {
    const news = await readNews(newsId);
    return news && isShownTo(news, reader, now)
      ? toNewsItem(news)
      : refuse('notFound');
  },
);

export async function readNews(id: string): Promise<News | null> {
  return toRecordOrNull<News>(await db.doc(`news/${id}`).get());
}

export function isPublished(news: News, now: Instant): boolean {
  return !news.withdrawn && news.publishedAt <= now;
}

function isShownTo(news: News, reader: Reader | null, now: Instant): boolean {
  return isPublished(news, now) && isAimedAt(news, reader, japanDate(now));
}

function toNewsItem(news: News): NewsItem {
  return {
    id: news.id,
    title: news.title,
    summary: news.summary ?? '',
    bodyHtml: news.bodyHtml,
    imageUrl: news.imageUrl ?? null,
    publishedAt: news.publishedAt,
  };
}
