import {exchangeLinks} from './phoneDriver';

/** Opens Sam's chat with Maya, whose phone `createPeer` makes. */
export const openChatWithPeer = async (openPhone, createPeer) => {
  const sam = await openPhone('Sam Rivera');
  const maya = await createPeer('Maya Okafor');
  await exchangeLinks(sam, maya);
  await sam.openChat('Maya Okafor');
  return {sam, maya};
};

/** Chooses `samples`, each `{name, mime, bytes}`, from a row of the Attach menu. */
export const pickSamples = async (phone, source, samples) => {
  await phone.press('Attach');
  await phone.chooseFiles(samples, () => phone.pressInDialog(source));
};

/** Holds the microphone button for a second. Returns a function that moves the pointer away from it. */
export const holdMicrophone = async phone => {
  const {mouse} = phone.page;
  await phone.setPermission('microphone', 'granted');
  const button = phone.getButton('Record voice message');
  await button.hover();
  const {x, y} = await button.boundingBox();
  await mouse.down();
  await phone.getText(/^0:(?!00)\d\d$/).waitFor();
  return (distanceX, distanceY) =>
    mouse.move(x + distanceX, y + distanceY, {steps: 4});
};
