import {setUpViews} from '../../support/renderView';

import {act, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import {usePeople} from '../../../src/views/hooks/usePeople';

const context = setUpViews();
const onRender = jest.fn();
let contactId;

const ContactName = () => {
  onRender();
  return <Text>{usePeople().getName(contactId)}</Text>;
};

beforeEach(async () => {
  contactId = await context.phone.addContact('Maya Okafor');
  await context.renderView(<ContactName />);
  onRender.mockClear();
});

test('a new nickname is rendered', async () => {
  await act(() =>
    context.phone.services.contacts.setNickname(contactId, 'May'),
  );

  expect(screen.getByText('May')).toBeOnTheScreen();
});

test('a change to another field of the contact causes no render', async () => {
  await act(() => context.phone.services.contacts.setVerified(contactId, true));

  expect(onRender).not.toHaveBeenCalled();
});
