import type {NewsItem} from '../../domain/news';
import {useNewsInfiniteQuery} from '../services/newsApi';
import type {PagedLoadable} from '../utils/loadable';
import {usePagedLoadable} from './useLoadable';
import {useAppSelector} from './useRedux';

export function useNews(): PagedLoadable<NewsItem> {
  const saved = useAppSelector(state => state.news);
  return usePagedLoadable(saved, useNewsInfiniteQuery());
}
