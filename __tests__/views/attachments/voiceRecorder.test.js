import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';

import {setUpViews} from '../../support/renderView';
import {SECOND_MS} from '../../../src/durations';
import Composer from '../../../src/views/conversation/Composer';
import {listMessages} from '../../support/phones';
import {pressButton} from '../../support/pressButton';

const context = setUpViews();
let conversationId;

beforeEach(async () => {
  const {platform, services} = context.phone;
  const startRecording = jest.spyOn(services.voiceRecorder, 'startRecording');
  platform.permissions.setStatus('microphone', 'granted');
  conversationId = await context.phone.addContact('Maya Okafor');
  await context.renderView(<Composer conversationId={conversationId} />);
  await fireEventAsync(
    screen.getByLabelText('Record voice message'),
    'accessibilityAction',
  );
  await act(() => startRecording.mock.results[0].value);
  await act(async () => platform.clock.advance(SECOND_MS));
});

test('a hands-free recording is sent as a voice message', async () => {
  await pressButton('Send voice message');

  await screen.findByLabelText('Record voice message');
  expect(await listMessages(context.phone, conversationId)).toMatchObject([
    {kind: 'voice'},
  ]);
});

test('the covered field takes no text during a hands-free recording', () => {
  expect(screen.getByLabelText('Message')).toHaveProp('readOnly', true);
});

test('a recording whose file is unreadable can still be discarded', async () => {
  const {platform, reportedErrors} = context.phone;
  jest
    .spyOn(platform.fileSystem, 'getSize')
    .mockRejectedValueOnce(new Error('file not found'));
  await pressButton('Send voice message');
  await waitFor(() => expect(reportedErrors.splice(0)).toHaveLength(1));

  await pressButton('Discard recording');

  expect(
    await screen.findByLabelText('Record voice message'),
  ).toBeOnTheScreen();
});
