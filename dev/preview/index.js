// The preview's entry point: the real app on a platform of browser fakes.
import {AppRegistry} from 'react-native';
import {enableScreens} from 'react-native-screens';

import App from '../../App';
import {name as appName} from '../../app.json';
import {createClient} from '../../src/services/createClient';
import {createBrowserPlatform} from '../browser/createBrowserPlatform';
import {restoreSnapshot} from '../browser/restoreSnapshot';
import {signInWithEmailedCode} from '../signIn';

const fetchJson = async url => (await fetch(url)).json();

const mailSink = {
  getLatestCode: async email =>
    (await fetchJson('/mail')).findLast(({to}) => to === email).code,
};

const startPhone = async () => {
  const parameters = new URLSearchParams(location.search);
  const phoneId = parameters.get('phone');
  const {serverUrl} = await fetchJson('/config');
  const platform = await createBrowserPlatform({
    phoneId,
    serverUrl,
    isDirectEnabled: parameters.has('direct'),
  });
  if (parameters.has('wifi')) {
    platform.wifi.join(await fetchJson('/wifi'));
  }
  const client = createClient(platform);
  await client.start();

  // The page around the frame, and the end-to-end tests, control the phone through this.
  window.phone = {
    platform,
    client,
    signIn: login => signInWithEmailedCode({client, mailSink, ...login}),
    restoreSnapshot: snapshot => restoreSnapshot({client, platform}, snapshot),
  };
  window.frameElement?.dispatchEvent(new Event('phoneready'));

  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
    initialProps: {platform, client},
  });
};

// Detaches inactive screens, which is the default on a phone.
enableScreens();
startPhone();
