import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {BackHandler, Platform} from 'react-native';

import {jumpToMessage} from '../../redux/messagesSlice';
import {useMessageSearch} from '../hooks/useMessageSearch';
import {useRunAction} from '../hooks/useRunAction';

/** Searches one chat, and moves the list to the selected result. Index 0 is the newest. */
export const useChatSearch = (conversationId, isSearching) => {
  const navigation = useNavigation();
  const runAction = useRunAction();
  const [query, setQuery] = useState('');
  const [requestedIndex, setRequestedIndex] = useState(0);
  const search = useMessageSearch(query, conversationId);
  const index = Math.min(requestedIndex, search.results.length - 1);
  const selectedId = search.results[index]?.id;

  const changeQuery = text => {
    setQuery(text);
    setRequestedIndex(0);
  };

  const selectResult = nextIndex => {
    setRequestedIndex(nextIndex);
    if (nextIndex === search.results.length - 1) {
      search.loadMore();
    }
  };

  const closeSearch = () => {
    changeQuery('');
    navigation.setParams({isSearching: false});
  };

  useEffect(() => {
    if (selectedId) {
      runAction(jumpToMessage(conversationId, selectedId));
    }
  }, [conversationId, selectedId, runAction]);

  const handleBackPress = useEffectEvent(() => {
    if (navigation.isFocused()) {
      closeSearch();
    }
    return navigation.isFocused();
  });

  useEffect(() => {
    if (isSearching && Platform.OS === 'android') {
      return BackHandler.addEventListener('hardwareBackPress', handleBackPress)
        .remove;
    }
  }, [isSearching]);

  return {...search, query, index, changeQuery, selectResult, closeSearch};
};
