// Shows a phone's notifications below its frame. A click is a tap on the notification.

const POLL_INTERVAL_MS = 500;

export const createNotificationTray = frame => {
  const tray = document.createElement('p');
  tray.style.cssText = 'display: grid; gap: 4px; width: 390px';
  setInterval(() => {
    const notifications = frame.contentWindow.phone?.platform.notifications;
    const buttons = [...(notifications?.displayed.values() ?? [])].map(
      ({id, title, body}) =>
        Object.assign(document.createElement('button'), {
          textContent: `${title}: ${body}`,
          onclick: () => notifications.press(id),
        }),
    );
    if (
      buttons.map(button => button.textContent).join('') !== tray.textContent
    ) {
      tray.replaceChildren(...buttons);
    }
  }, POLL_INTERVAL_MS);
  return tray;
};
