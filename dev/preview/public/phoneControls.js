import {createNotificationTray} from './notificationTray.js';

const connectPermissions = (fieldset, frame) => {
  const {permissions} = frame.contentWindow.phone.platform;
  for (const input of fieldset.elements) {
    const applyStatus = () =>
      permissions.setStatus(input.name, input.checked ? 'granted' : 'denied');
    input.onchange = applyStatus;
    applyStatus();
  }
  // These switches are the phone's system settings.
  frame.contentWindow.addEventListener('opensettings', () => fieldset.focus());
};

/** Returns the form that controls the started phone in `frame`. */
export const createPhoneControls = (frame, otherFrame) => {
  const {platform} = frame.contentWindow.phone;
  const template = document.getElementById('phone-controls');
  const form = template.content.firstElementChild.cloneNode(true);
  form.ariaLabel = frame.title;
  form.querySelector('h2').textContent = frame.title;

  const {internet, wifi, direct, permissions, scan} = form.elements;
  internet.onchange = () =>
    platform.network.setState({isOnline: internet.checked});
  wifi.onchange = () => platform.network.setState({hasWifi: wifi.checked});
  direct.onchange = () => platform.webrtc.setDirectEnabled(direct.checked);
  connectPermissions(permissions, frame);
  scan.onclick = () => {
    const {services} = otherFrame.contentWindow.phone.client;
    if (services) {
      platform.camera.showCode(services.contacts.getOwnLink());
    }
  };
  form.append(createNotificationTray(platform.notifications));
  return form;
};
