// The page around the phones: their controls, the test logins and the emailed codes.

import {createPhoneControls} from './phoneControls.js';

const MAIL_POLL_INTERVAL_MS = 1000;

const createElement = (tagName, properties) =>
  Object.assign(document.createElement(tagName), properties);

/** Resolves with the frame once its app has started. `phoneId` names its storage. */
const addPhoneFrame = (phoneId, title) => {
  const frame = createElement('iframe', {
    title,
    src: `/phone.html?phone=${phoneId}&direct&wifi`,
    allow: 'camera; microphone; clipboard-read; clipboard-write',
  });
  document.getElementById('phones').append(frame);
  return new Promise(resolve =>
    frame.addEventListener('phoneready', () => resolve(frame)),
  );
};

const refreshMail = async () => {
  const messages = await (await fetch('/mail')).json();
  const list = document.getElementById('mail');
  if (messages.length !== list.childElementCount) {
    list.replaceChildren(
      ...messages
        .reverse()
        .map(({to, code}) =>
          createElement('li', {textContent: `${to}: ${code}`}),
        ),
    );
  }
};

setInterval(refreshMail, MAIL_POLL_INTERVAL_MS);
const [leftFrame, rightFrame] = await Promise.all([
  addPhoneFrame('sam', 'Left phone'),
  addPhoneFrame('maya', 'Right phone'),
]);
const leftPhone = leftFrame.contentWindow.phone;
const rightPhone = rightFrame.contentWindow.phone;
document
  .getElementById('controls')
  .append(
    createPhoneControls(leftFrame, rightFrame),
    createPhoneControls(rightFrame, leftFrame),
  );

const setStatus = (text, isBusy = false) => {
  document.getElementById('status').textContent = text;
  document
    .querySelectorAll('#actions button')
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
  const {sam, maya} = await response.json();
  await Promise.all([
    leftPhone.restoreSnapshot(sam),
    rightPhone.restoreSnapshot(maya),
  ]);
  localStorage.setItem('isSeeded', 'true');
  setStatus('Ready.');
};

document.getElementById('seed').onclick = restoreTestLogins;
document.getElementById('erase').onclick = () =>
  [leftPhone, rightPhone].forEach(phone => phone.client.eraseStore());
if (localStorage.getItem('isSeeded')) {
  setStatus('Ready.');
} else {
  restoreTestLogins();
}
