import {StatusBar, View} from 'react-native';
import {ErrorBoundary} from 'react-error-boundary';
import {useSelector} from 'react-redux';

import {selectAccount} from '../redux/accountSlice';
import CallHost from '../views/calls/CallHost';
import FeedQueryProvider from '../views/feed/FeedQueryProvider';
import {usePlatform} from '../views/hooks/usePlatform';
import LanExplanationDialog from '../views/lan/LanExplanationDialog';
import CrashScreen from '../views/startup/CrashScreen';
import LaunchScreen from '../views/startup/LaunchScreen';
import UnreadableStoreScreen from '../views/startup/UnreadableStoreScreen';
import {createThemedStyles} from '../views/theme/themeContext';
import ContactLinkOpener from './ContactLinkOpener';
import NotificationOpener from './NotificationOpener';
import {SIGNED_IN_SCREENS, SIGNED_OUT_SCREENS} from './screens';
import ScreenStack from './ScreenStack';
import {usePendingLink} from './usePendingLink';

const RootNavigator = () => {
  const {status} = useSelector(selectAccount);
  const {reportError} = usePlatform();
  const [link, setLink] = usePendingLink();
  return (
    <View testID="app" style={useStyles().root}>
      <StatusBar barStyle="light-content" />
      <ErrorBoundary FallbackComponent={CrashScreen} onError={reportError}>
        {status === 'loading' && <LaunchScreen />}
        {status === 'unreadable' && <UnreadableStoreScreen />}
        {status === 'signedOut' && <ScreenStack screens={SIGNED_OUT_SCREENS} />}
        {status === 'signedIn' && (
          <FeedQueryProvider>
            <CallHost>
              <ScreenStack screens={SIGNED_IN_SCREENS}>
                <NotificationOpener />
                <LanExplanationDialog />
                {link && (
                  <ContactLinkOpener
                    link={link}
                    onOpened={() => setLink(null)}
                  />
                )}
              </ScreenStack>
            </CallHost>
          </FeedQueryProvider>
        )}
      </ErrorBoundary>
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  root: {flex: 1, backgroundColor: colors.background},
}));

export default RootNavigator;
