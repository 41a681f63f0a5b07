import {setUpViews} from '../../support/renderView';

import {act, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import FeedQueryProvider from '../../../src/views/feed/FeedQueryProvider';
import {usePosts} from '../../../src/views/feed/usePosts';

const context = setUpViews();
const onRender = jest.fn();
const getHookResult = () => onRender.mock.lastCall[0];

const PostIds = () => {
  const result = usePosts({visibility: 'public'});
  onRender(result);
  return <Text>{result.posts.map(({id}) => id).join(' ')}</Text>;
};

const createPage = (ids, nextCursor) => ({
  posts: ids.map(id => ({id, visibility: 'public', createdAt: 0})),
  nextCursor,
});

test('loading the next page during a refresh keeps the refreshed posts', async () => {
  let resolveRefresh;
  const refreshedPage = new Promise(resolve => {
    resolveRefresh = resolve;
  });
  jest
    .spyOn(context.phone.services.feed, 'loadPage')
    .mockResolvedValueOnce(createPage(['current'], 'cursor'))
    .mockReturnValueOnce(refreshedPage)
    .mockResolvedValueOnce(createPage(['older'], null));
  await context.renderView(
    <FeedQueryProvider>
      <PostIds />
    </FeedQueryProvider>,
  );
  await screen.findByText('current');
  act(() => {
    getHookResult().refreshPosts();
  });

  getHookResult().loadMorePosts();
  resolveRefresh(createPage(['newer', 'current'], 'cursor'));

  expect(await screen.findByText(/older/)).toHaveTextContent(
    'newer current older',
  );
});
