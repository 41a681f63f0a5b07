import {setUpViews} from '../../support/renderView';

import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {screen} from '@testing-library/react-native';

import {getImageQuery} from '../../../src/views/feed/postQueries';
import PostViewerScreen from '../../../src/views/feed/PostViewerScreen';

const context = setUpViews();

test("the viewer waits for a decrypted copy instead of using the grid's cached URI", async () => {
  const image = {blobId: 'blob'};
  const post = {
    id: 'post',
    authorId: context.phone.id,
    createdAt: 0,
    images: [image],
  };
  const queryClient = new QueryClient({
    defaultOptions: {queries: {gcTime: Infinity}},
  });
  queryClient.setQueryData(
    getImageQuery(null, post, image).queryKey,
    'file:///removed.jpg',
  );
  jest
    .spyOn(context.phone.services.feed, 'loadImageUri')
    .mockReturnValue(new Promise(() => {}));

  await context.renderView(
    <QueryClientProvider client={queryClient}>
      <PostViewerScreen route={{params: {post, index: 0}}} />
    </QueryClientProvider>,
  );

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});
