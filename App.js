import {useEffect, useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {Provider as StoreProvider} from 'react-redux';

import RootNavigator from './src/navigation/RootNavigator';
import {connectStore, createStore} from './src/redux/store';
import FeedbackProvider from './src/views/components/FeedbackProvider';
import {PlatformContext} from './src/views/hooks/usePlatform';
import ThemeProvider from './src/views/theme/ThemeProvider';

/** `client` comes from the entry point, because on Android it outlives the screens. */
const App = ({platform, client}) => {
  const {SafeAreaProvider} = platform.views;
  const [store] = useState(() => createStore(client));

  useEffect(() => {
    client.start();
    return connectStore(store, client);
  }, [store, client]);

  return (
    <PlatformContext value={platform}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider>
                <FeedbackProvider>
                  <RootNavigator />
                </FeedbackProvider>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </PlatformContext>
  );
};

export default App;
