// The page around the phones: their switches and the mail sink's inbox.

import {createNotificationTray} from './notificationTray.js';

const PHONE_IDS = ['left', 'right'];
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

const addPhone = phoneId => {
  const section = document.getElementById('phone').content.cloneNode(true);
  const frame = Object.assign(section.querySelector('iframe'), {
    title: `${phoneId} phone`,
    src: `/phone.html?phone=${phoneId}&direct&wifi`,
  });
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
    section.querySelector('form').append(label);
  }
  section.querySelector('form').after(createNotificationTray(frame));
  document.getElementById('phones').append(section);
};

const refreshMail = async () => {
  const messages = await (await fetch('/mail')).json();
  const list = document.getElementById('mail');
  for (const {to, code} of messages.slice(list.childElementCount)) {
    list.prepend(createElement('li', {textContent: `${to}: ${code}`}));
  }
};

PHONE_IDS.forEach(addPhone);
setInterval(refreshMail, MAIL_POLL_INTERVAL_MS);
