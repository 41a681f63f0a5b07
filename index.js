import 'react-native-get-random-values';

import {AppRegistry} from 'react-native';

import App from './App';
import {name as appName} from './app.json';
import {createNativePlatform} from './src/native/createNativePlatform';
import {createClient} from './src/services/createClient';

const platform = createNativePlatform('http://localhost:8080');
const client = createClient(platform);

const Root = () => <App platform={platform} client={client} />;

AppRegistry.registerComponent(appName, () => Root);
