import {screen} from '@testing-library/react-native';

import {setUpViews} from '../../support/renderView';
import ChatsBanner from '../../../src/views/chats/ChatsBanner';
import {pressButton} from '../../support/pressButton';

const PROMPT_TEXT = 'Get message and call alerts';
const LAN_TEXT = 'No contacts found on this network';
const context = setUpViews();

const renderAfterEmptySearch = ({isRelayUnreachable}) => {
  const {lan} = context.phone.services;
  const state = {
    ...lan.getState(),
    status: 'noContactsFound',
    hasContacts: true,
    isRelayUnreachable,
  };
  jest.spyOn(lan, 'getState').mockReturnValue(state);
  return context.renderView(<ChatsBanner hasChats />);
};

test('a LAN warning hides the notification prompt', async () => {
  await renderAfterEmptySearch({isRelayUnreachable: true});

  expect(screen.getByText(LAN_TEXT)).toBeOnTheScreen();
  expect(screen.queryByText(PROMPT_TEXT)).toBeNull();
});

test('the notification prompt hides the quiet LAN notice', async () => {
  await renderAfterEmptySearch({isRelayUnreachable: false});

  expect(await screen.findByText(PROMPT_TEXT)).toBeOnTheScreen();
  expect(screen.queryByText(LAN_TEXT)).toBeNull();
});

test('the quiet LAN notice follows a dismissed prompt', async () => {
  await renderAfterEmptySearch({isRelayUnreachable: false});

  await pressButton('Dismiss');

  expect(await screen.findByText(LAN_TEXT)).toBeOnTheScreen();
});
