import {CommonActions} from '@react-navigation/native';

/** A stack action that opens a conversation directly above the tabs, so that Back leads to them. */
export const openConversation = (conversationId, params) => state =>
  CommonActions.reset({
    index: 1,
    routes: [
      state.routes[0],
      {name: 'Conversation', params: {conversationId, ...params}},
    ],
  });
