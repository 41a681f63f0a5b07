const POLL_INTERVAL_MS = 500;

/** Returns an element that lists a phone's notifications. A click is a tap on the notification. */
export const createNotificationTray = notifications => {
  const tray = Object.assign(document.createElement('div'), {
    className: 'tray',
  });
  setInterval(() => {
    const buttons = [...notifications.displayed.values()].map(
      ({id, title, body}) =>
        Object.assign(document.createElement('button'), {
          type: 'button',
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
