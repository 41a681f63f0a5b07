import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {Provider as StoreProvider} from 'react-redux';

import {PlatformContext} from '../hooks/usePlatform';
import ThemeProvider from '../theme/ThemeProvider';
import FeedbackProvider from './FeedbackProvider';
import PermissionProvider from './PermissionProvider';

const AppProviders = ({platform, store, children}) => {
  const {SafeAreaProvider} = platform.views;
  return (
    <PlatformContext value={platform}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider>
                <PermissionProvider>
                  <FeedbackProvider>{children}</FeedbackProvider>
                </PermissionProvider>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </PlatformContext>
  );
};

export default AppProviders;
