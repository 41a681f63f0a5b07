import {
  connectCall,
  hangUp,
  initiateCall,
  missCall,
  ringPhone,
  waitForCall,
} from '../../__tests__/support/calls';
import {MINUTE_MS} from '../../src/durations';
import {RING_TIMEOUT_MS} from '../../src/services/calls/callState';
import {showSceneToCamera} from '../support/cameraScene';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {exchangeLinks} from '../support/phoneDriver';

test('unanswered calls', async ({openPhone, createNodePhone}) => {
  const sam = await openPhone('Sam Rivera');
  await sam.openTab('Calls');
  await captureScreen(sam, 'calls-empty');
  await sam.press('Start a call');
  await captureScreen(sam, 'new-call-empty');
  const maya = await createNodePhone('Maya Okafor');
  await exchangeLinks(sam, maya);
  await captureScreen(sam, 'new-call');

  await sam.press('Voice call Maya Okafor');
  await sam.getText('Ringing…').waitFor();
  await captureScreen(sam, 'call-outgoing');
  await sam.advanceClock(RING_TIMEOUT_MS);
  await captureScreen(sam, 'call-no-answer');
  await sam.press('Close');

  await sam.run(({platform}) =>
    platform.mediaCapture.unavailableKinds.add('audio'),
  );
  await initiateCall(sam, maya);
  await captureScreen(sam, 'call-failed');
  await sam.setPermission('microphone', 'denied');
  await sam.press('Call again');
  await captureScreen(sam, 'call-microphone-denied');
  await sam.pressInDialog('Not now');

  await ringPhone(maya, sam);
  await captureScreen(sam, 'call-incoming', {isMain: true});
  await sam.press('Decline');
  await waitForCall(maya, {state: 'declined'});
  await ringPhone(maya, sam, 'video');
  await sam.press('Accept');
  await captureScreen(sam, 'call-incoming-microphone-denied');
});

test('a connected call and the history', async ({
  openPhone,
  createNodePhone,
}) => {
  const sam = await openPhone('Sam Rivera');
  const jonas = await openPhone('Jonas Berg');
  const lena = await createNodePhone('Lena Costa');
  const maximiliana = await createNodePhone(
    'Maximiliana Wolfeschlegelsteinhausen',
  );
  for (const peer of [jonas, lena, maximiliana]) {
    await exchangeLinks(sam, peer);
  }
  await missCall(sam, maximiliana, 'video');
  await missCall(lena, sam);
  await showSceneToCamera(sam, ['#F7B07A', '#FBE0B5', '#A86F88', '#4F4468']);
  await showSceneToCamera(jonas, ['#34588F', '#A9C4E0', '#5C7F96', '#24414B']);
  await connectCall(sam, jonas, 'video');
  await jonas.toggleSwitch('Mute');
  await captureScreen(sam, 'call-video', {isMain: true});
  await jonas.toggleSwitch('Camera');
  await sam.getText('Their camera is off').waitFor();
  await captureScreen(sam, 'call-remote-camera-off', {isMain: true});
  await sam.toggleSwitch('Camera');
  await sam.setPermission('camera', 'denied');
  await sam.toggleSwitch('Camera');
  await captureScreen(sam, 'call-camera-denied');
  await sam.pressInDialog('Dismiss');

  await sam.advanceClock(3 * MINUTE_MS);
  await sam.press('Minimise call');
  await sam.openChat('Lena Costa');
  await captureScreen(sam, 'call-minimised', {isMain: true});
  await sam.press('Return to call with Jonas Berg');
  await jonas.setOnline(false);
  await hangUp(jonas);
  await sam.getText('Reconnecting…').waitFor();
  await captureScreen(sam, 'call-reconnecting');
  await sam.press('End call');
  await sam.press('Back');
  await sam.openTab('Calls');
  await captureScreen(sam, 'calls', {isMain: true});
  await sam.press(/^Jonas Berg, outgoing/);
  await captureScreen(sam, 'calls-menu');
});
