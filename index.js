import 'react-native-get-random-values';

import {AppRegistry} from 'react-native';

import App from './App';
import {name as appName} from './app.json';
import {createNativePlatform} from './src/native/createNativePlatform';
import {createClient} from './src/services/createClient';

// Babel inlines the variable, and fails a release build unless it is an https:// URL.
const serverUrl = process.env.LANYARD_SERVER_URL ?? 'http://localhost:8080';
const platform = createNativePlatform(serverUrl.replace(/\/$/, ''));
const client = createClient(platform);
// Android also runs this file with no screen, for a notification action.
client.start();

const Root = () => <App platform={platform} client={client} />;

AppRegistry.registerComponent(appName, () => Root);
