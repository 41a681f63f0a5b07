// The page around the phones: their switches and the mail sink's inbox.

import {createNotificationTray} from './notificationTray.js';

// Each names its phone's storage and its test login.
const PHONE_IDS = ['sam', 'maya'];
const MAIL_POLL_INTERVAL_MS = 1000;

const createPermissionSwitch = name => (platform, isOn) =>
  platform.permissions.setStatus(name, isOn ? 'granted' : 'denied');

const SWITCHES = {
  Internet: (platform, isOnline) => platform.network.setState({isOnline}),
  'Wi-Fi': (platform, hasWifi) => platform.network.setState({hasWifi}),
  Direct: (platform, isOn) => platform.webrtc.setDirectEnabled(isOn),
  'Local network': createPermissionSwitch('localNetwork'),
  Camera: createPermissionSwitch('camera'),
  Microphone: createPermissionSwitch('microphone'),
  Notifications: createPermissionSwitch('notifications'),
};

const createElement = (tagName, properties) =>
  Object.assign(document.createElement(tagName), properties);

/** Resolves with the frame's `phone` object once the app has started. */
const addPhone = phoneId => {
  const section = document.getElementById('phone').content.cloneNode(true);
  const frame = Object.assign(section.querySelector('iframe'), {
    title: `${phoneId} phone`,
    src: `/phone.html?phone=${phoneId}&direct&wifi`,
  });
  const scanButton = section.querySelector('button');
  scanButton.onclick = () => {
    const other = [...document.querySelectorAll('iframe')].find(
      candidate => candidate !== frame,
    );
    frame.contentWindow.phone.platform.camera.showCode(
      other.contentWindow.phone.client.services.contacts.getOwnLink(),
    );
  };
  for (const [name, applySwitch] of Object.entries(SWITCHES)) {
    const label = createElement('label');
    label.append(
      createElement('input', {
        type: 'checkbox',
        checked: true,
        onchange: event =>
          applySwitch(frame.contentWindow.phone.platform, event.target.checked),
      }),
      name,
    );
    scanButton.before(label);
  }
  section.querySelector('form').after(createNotificationTray(frame));
  document.getElementById('phones').append(section);
  return new Promise(resolve =>
    frame.addEventListener('phoneready', () =>
      resolve(frame.contentWindow.phone),
    ),
  );
};

const refreshMail = async () => {
  const messages = await (await fetch('/mail')).json();
  const list = document.getElementById('mail');
  for (const {to, code} of messages.slice(list.childElementCount)) {
    list.prepend(createElement('li', {textContent: `${to}: ${code}`}));
  }
};

setInterval(refreshMail, MAIL_POLL_INTERVAL_MS);
const phones = await Promise.all(PHONE_IDS.map(addPhone));

// The switches start on, so the permissions start granted.
for (const {platform} of phones) {
  ['Camera', 'Microphone', 'Notifications'].forEach(name =>
    SWITCHES[name](platform, true),
  );
}

const setStatus = (text, isBusy = false) => {
  document.getElementById('status').textContent = text;
  document
    .querySelectorAll('aside button')
    .forEach(button => Object.assign(button, {disabled: isBusy}));
};

const restoreTestLogins = async () => {
  setStatus('Signing the test logins in and creating their chats…', true);
  const response = await fetch('/seed', {method: 'POST'});
  if (!response.ok) {
    setStatus(
      'The test logins could not be created; see the terminal. An address gets 5 codes an hour.',
    );
    return;
  }
  const snapshots = await response.json();
  await Promise.all(
    phones.map((phone, index) =>
      phone.restoreSnapshot(snapshots[PHONE_IDS[index]]),
    ),
  );
  localStorage.setItem('isSeeded', 'true');
  setStatus('Ready.');
};

document.getElementById('seed').onclick = restoreTestLogins;
document.getElementById('erase').onclick = () =>
  phones.forEach(phone => phone.client.eraseStore());
if (localStorage.getItem('isSeeded')) {
  setStatus('Ready.');
} else {
  restoreTestLogins();
}
