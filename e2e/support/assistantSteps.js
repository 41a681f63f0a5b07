import {drawLandscape} from '../../dev/media/landscape';

export const openAssistant = async openPhone => {
  const phone = await openPhone('Sam Rivera');
  await phone.press('Assistant');
  return phone;
};

export const attachPhoto = async (phone, buttonName = 'Add a photo') => {
  await phone.chooseFiles([await drawLandscape()], () =>
    phone.press(buttonName),
  );
  await phone.getButton('Remove photo').waitFor();
};

export const sendQuestion = async (phone, text) => {
  await phone.getField('Question').fill(text);
  await phone.press('Send');
};

/** Sends a question, and resolves with the request to the model for the test to answer. */
export const interceptQuestion = async (phone, {model}, text) => {
  const intercepted = model.interceptRequest();
  await sendQuestion(phone, text);
  return intercepted;
};
