import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {selectIsRelayConnected} from '../../redux/connectionSlice';
import {
  selectActiveContacts,
  selectBlockedContacts,
} from '../../redux/contactsSlice';
import {watchPostChanges, watchPostKeys} from '../../redux/feedSlice';
import {applyChangeToQueries, refetchPrivatePosts} from './postQueries';

// The services report `offline` themselves, and every error state offers a retry.
const DEFAULT_OPTIONS = {
  queries: {networkMode: 'always', retry: false},
  mutations: {networkMode: 'always'},
};

/** Holds the query cache while an account is signed in, and discards it on sign-out. */
const FeedQueryProvider = ({children}) => {
  const dispatch = useDispatch();
  const [queryClient] = useState(
    () => new QueryClient({defaultOptions: DEFAULT_OPTIONS}),
  );
  const isRelayConnected = useSelector(selectIsRelayConnected);
  const contactCount = useSelector(state => selectActiveContacts(state).length);
  const blockedCount = useSelector(
    state => selectBlockedContacts(state).length,
  );

  useEffect(() => () => queryClient.clear(), [queryClient]);
  useEffect(
    () =>
      dispatch(
        watchPostChanges(change => applyChangeToQueries(queryClient, change)),
      ),
    [dispatch, queryClient],
  );
  useEffect(
    () => dispatch(watchPostKeys(() => refetchPrivatePosts(queryClient))),
    [dispatch, queryClient],
  );
  useEffect(() => {
    if (isRelayConnected) {
      queryClient.invalidateQueries();
    }
  }, [queryClient, isRelayConnected, contactCount, blockedCount]);

  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
};

export default FeedQueryProvider;
