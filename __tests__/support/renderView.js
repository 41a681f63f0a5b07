// Import this file before any view, so that its module mocks apply.
import {
  NavigationContainer,
  StackRouter,
  createNavigatorFactory,
  useNavigationBuilder,
} from '@react-navigation/native';
import {
  cleanupAsync,
  configure,
  renderAsync,
} from '@testing-library/react-native';

import FakeSafeAreaProvider from '../../dev/browser/FakeSafeAreaProvider';
import {connectStore, createStore} from '../../src/redux/store';
import AppProviders from '../../src/views/components/AppProviders';
import {setUpOfflinePhone} from './offlinePhone';

// The Node platform needs the adapter that axios's React Native build lacks.
jest.mock('axios', () => require('axios/dist/node/axios.cjs'));

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// The preset's Modal never calls `onDismiss`, which runs a sheet's chosen action.
jest.mock('react-native/Libraries/Modal/Modal', () => require('./FakeModal'));

// Overlays close in real time, and the default of one second is too short on a loaded machine.
configure({asyncUtilTimeout: 30_000});

// The app's stack navigator animates on timers, which would update it outside `act`.
const UnanimatedNavigator = props => {
  const {state, descriptors, NavigationContent} = useNavigationBuilder(
    StackRouter,
    props,
  );
  const {key} = state.routes[state.index];
  return <NavigationContent>{descriptors[key].render()}</NavigationContent>;
};

const Stack = createNavigatorFactory(UnanimatedNavigator)();

const createFakeClipboard = () => {
  let clipboardText = '';
  return {
    getText: async () => clipboardText,
    setText: text => {
      clipboardText = text;
    },
  };
};

/**
 * Gives each test `context.phone` (see offlinePhone.js) and functions that render
 * in the app's providers. A navigation to another screen is not performed: its
 * `{name, params}` is appended to `context.navigations`.
 */
export const setUpViews = (getOverrides = () => ({})) => {
  // The views follow a real client and real timers, so updates also arrive outside `act`.
  beforeEach(() => {
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  });
  // Registered first, so that the views unmount before their client stops.
  afterEach(cleanupAsync);
  const context = setUpOfflinePhone(() => ({
    clipboard: createFakeClipboard(),
    views: {SafeAreaProvider: FakeSafeAreaProvider},
    ...getOverrides(),
  }));

  context.renderScreen = (component, params) => {
    const {client, platform} = context.phone;
    context.navigations = [];
    context.store = createStore(client);
    connectStore(context.store, client);
    return renderAsync(
      <AppProviders platform={platform} store={context.store}>
        <NavigationContainer
          onUnhandledAction={({type, payload}) =>
            context.navigations.push(payload ?? {type})
          }>
          <Stack.Navigator>
            <Stack.Screen
              name="Subject"
              component={component}
              initialParams={params}
            />
          </Stack.Navigator>
        </NavigationContainer>
      </AppProviders>,
    );
  };
  context.renderView = element => context.renderScreen(() => element);
  return context;
};
