import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {HOUR} from '../../domain/time';
import {
  goOffline,
  launch,
  launchAs,
  launchAsGuest,
  leaveApp,
  network,
  openFromMenu,
  returnToApp,
  scrollToText,
  tap,
  untilSaved,
} from '../support/app';
import {addNews} from '../support/content';
import {makeMember} from '../support/people';

function addItems(count: number) {
  return Promise.all(
    Array.from({length: count}, (_, index) =>
      addNews({
        title: `Item ${index + 1}`,
        publishedAt: Date.now() - (index + 1) * HOUR,
      }),
    ),
  );
}

async function openArticle(changes = {}) {
  const {title} = await addNews(changes);
  const {phone} = await launchAsGuest();
  await tap(title);
  return {phone, article: await screen.findByRole('document')};
}

test('Home shows the three newest items', async () => {
  await addItems(4);
  await launchAsGuest();
  const titles = await screen.findAllByText(/^Item \d$/);
  expect(titles.map(title => title.props.children)).toEqual([
    'Item 1',
    'Item 2',
    'Item 3',
  ]);
});

test('the list goes on to its next page', async () => {
  await addItems(11);
  await launchAsGuest();
  await openFromMenu('News');
  await tap('Show more');
  expect(await scrollToText('Item 11')).toBeOnTheScreen();
});

test('signing in brings the news that is aimed at the member', async () => {
  const news = await addNews({targetPrefectures: ['東京都']});
  await launchAs(await makeMember({prefecture: '東京都'}));
  expect(await screen.findByText(news.title)).toBeOnTheScreen();
});

test('the list refreshes on return to the app', async () => {
  await launchAsGuest();
  await screen.findByText(/No news yet/);
  leaveApp();
  const news = await addNews();
  returnToApp();
  expect(await screen.findByText(news.title)).toBeOnTheScreen();
});

test('a list that failed can be retried', async () => {
  const news = await addNews();
  network.drop();
  await launchAsGuest();
  await screen.findByText(/Could not connect/);
  network.reset();
  await tap('Retry');
  expect(await screen.findByText(news.title)).toBeOnTheScreen();
});

test('the app finds by itself that a silent server answers again', async () => {
  const news = await addNews();
  network.drop();
  await launchAsGuest();
  await screen.findByText(/Could not connect/);
  network.reset();
  expect(await screen.findByText(news.title)).toBeOnTheScreen();
});

test('a saved item can be read offline after a restart', async () => {
  const news = await addNews();
  const handset = await launchAsGuest();
  await untilSaved(handset, news.title);
  goOffline(handset);
  await launch(handset);
  await tap(news.title);
  expect((await screen.findByRole('document')).props.html).toContain(
    news.bodyHtml,
  );
});

test('a title stays text in the article', async () => {
  const {article} = await openArticle({title: '<img src=x> & more'});
  expect(article.props.html).toContain('&lt;img src=x&gt; &amp; more');
});

test('of an article’s links, only ordinary ones open', async () => {
  const {phone, article} = await openArticle();
  phone.set({hasMedicationApp: true});
  fireEvent(article, 'linkPress', 'intent://other-app');
  fireEvent(article, 'linkPress', 'https://nazuna.example/sale');
  await waitFor(() =>
    expect(phone.opened).toEqual(['https://nazuna.example/sale']),
  );
});
