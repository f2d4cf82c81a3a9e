import * as v from 'valibot';
import type {Prefecture} from './prefectures';
import type {Gender, Profile} from './profile';
import {ageOn, type JapanDate} from './time';

/** What a reader gets: no targeting, and nothing about who edited it. */
export const newsItemSchema = v.object({
  id: v.string(),
  title: v.string(),
  summary: v.string(),
  bodyHtml: v.string(),
  imageUrl: v.nullish(v.string()),
  publishedAt: v.number(),
});
export type NewsItem = v.InferOutput<typeof newsItemSchema>;

export interface Targeting {
  targetPrefectures?: Prefecture[] | null;
  targetGender?: Gender | null;
  targetAgeMin?: number | null;
  targetAgeMax?: number | null;
}

export interface News extends Omit<NewsItem, 'summary'>, Targeting {
  /** The body's opening as plain text, made when the item is saved. */
  summary?: string;
  withdrawn?: boolean;
}

export type Reader = Pick<Profile, 'prefecture' | 'gender' | 'birthDate'>;

export function isTargeted(news: Targeting): boolean {
  return (
    Boolean(news.targetPrefectures?.length || news.targetGender) ||
    typeof (news.targetAgeMin ?? news.targetAgeMax) === 'number'
  );
}

/** A guest is `null`, and gets untargeted news only. */
export function isAimedAt(
  news: Targeting,
  reader: Reader | null,
  today: JapanDate,
): boolean {
  if (!reader) {
    return !isTargeted(news);
  }
  const prefectures = news.targetPrefectures ?? [];
  const age = ageOn(today, reader.birthDate);
  return (
    (prefectures.length === 0 || prefectures.includes(reader.prefecture)) &&
    (!news.targetGender || news.targetGender === reader.gender) &&
    age >= (news.targetAgeMin ?? 0) &&
    age <= (news.targetAgeMax ?? Infinity)
  );
}
