import {setUpViews} from '../../support/renderView';

import {act, fireEvent, screen} from '@testing-library/react-native';

import {useFeedback} from '../../../src/views/hooks/useFeedback';
import {pressButton} from '../../support/pressButton';

const QUESTION = {title: 'Delete Maya?', confirmLabel: 'Delete'};

const context = setUpViews();
const onRender = jest.fn();
let answer;

const FeedbackConsumer = () => {
  onRender(useFeedback());
  return null;
};

const confirmAction = question =>
  onRender.mock.lastCall[0].confirmAction(question);

beforeEach(async () => {
  await context.renderView(<FeedbackConsumer />);
  answer = confirmAction(QUESTION);
  await screen.findByText(QUESTION.title);
});

test('the confirm button resolves with true', async () => {
  await pressButton('Delete');

  expect(await answer).toBe(true);
});

test('a press during the closing transition does not change the answer', async () => {
  fireEvent.press(screen.getByLabelText('Cancel'));
  fireEvent.press(screen.getByLabelText('Delete'));

  expect(await answer).toBe(false);
});

test('a replaced question resolves with false', async () => {
  confirmAction({title: 'Discard this post?', confirmLabel: 'Discard'});

  expect(await answer).toBe(false);
});

test('a wipe removes the question', async () => {
  await act(() => context.phone.client.eraseStore());

  expect(screen.queryByText(QUESTION.title)).toBeNull();
});
