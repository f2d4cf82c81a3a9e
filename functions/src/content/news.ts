import {
  isAimedAt,
  type News,
  type NewsItem,
  type Reader,
} from '../../../domain/news';
import {japanDate, type Instant} from '../../../domain/time';
import {db, openCall, refuse, toRecordOrNull, toTimestamp} from '../core';
import {fullPage} from './fullPage';

const PAGE_SIZE = 10;

export const listNews = openCall('listNews', async ({cursor}, {uid, now}) => {
  const reader = await readReader(uid);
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
});

export const getNews = openCall('getNews', async ({newsId}, {uid, now}) => {
  const [reader, news] = await Promise.all([readReader(uid), readNews(newsId)]);
  return news && isShownTo(news, reader, now)
    ? toNewsItem(news)
    : refuse('notFound');
});

export async function readNews(id: string): Promise<News | null> {
  return toRecordOrNull<News>(await db.doc(`news/${id}`).get());
}

export function isPublished(news: News, now: Instant): boolean {
  return !news.withdrawn && news.publishedAt <= now;
}

function isShownTo(news: News, reader: Reader | null, now: Instant): boolean {
  return isPublished(news, now) && isAimedAt(news, reader, japanDate(now));
}

/** Someone who has signed in but not registered reads as a guest. */
async function readReader(uid: string | null): Promise<Reader | null> {
  return uid
    ? toRecordOrNull<Reader>(await db.doc(`profiles/${uid}`).get())
    : null;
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
