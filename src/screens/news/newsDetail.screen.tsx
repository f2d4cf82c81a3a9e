import type {ReactNode} from 'react';
import {JoinPrompt} from '../../components/JoinPrompt';
import {NotLoaded} from '../../components/NotLoaded';
import {Page} from '../../components/Page';
import {selectMembership} from '../../features/memberSlice';
import {useLoadable} from '../../hooks/useLoadable';
import {useNews} from '../../hooks/useNews';
import {useAppSelector} from '../../hooks/useRedux';
import {useRouteParams} from '../../hooks/useRouteParams';
import {useNewsItemQuery} from '../../services/newsApi';
import {Article} from './components/Article';

export function NewsDetailScreen(): ReactNode {
  const {newsId} = useRouteParams<'NewsDetail'>();
  const membership = useAppSelector(selectMembership);
  const listed = useNews().data?.find(item => item.id === newsId);
  // A push or a link can name an item that the list has not reached.
  const query = useNewsItemQuery(newsId, {skip: listed !== undefined});
  const source = useLoadable(
    {data: listed ?? query.currentData ?? null, syncedAt: null},
    query,
  );

  if (source.data) {
    return <Article item={source.data} />;
  }
  if (source.failure === 'notFound' && membership === 'guest') {
    return <JoinPrompt step="SignIn" />;
  }
  return (
    <Page>
      <NotLoaded source={source} shape="cards" />
    </Page>
  );
}
