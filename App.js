import {useEffect, useState} from 'react';

import RootNavigator from './src/navigation/RootNavigator';
import {connectStore, createStore} from './src/redux/store';
import AppProviders from './src/views/components/AppProviders';

/** `client` comes from the entry point, because on Android it outlives the screens. */
const App = ({platform, client}) => {
  const [store] = useState(() => createStore(client));

  useEffect(() => {
    client.start();
    return connectStore(store, client);
  }, [store, client]);

  return (
    <AppProviders platform={platform} store={store}>
      <RootNavigator />
    </AppProviders>
  );
};

export default App;
