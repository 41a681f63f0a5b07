export const openConnectionSheet = phone => phone.press(/^Connection:/);

export const openMessageInfo = async (phone, text) => {
  await phone.longPress(phone.getMessage(text));
  await phone.pressInDialog('Info');
  await phone.getText('Message Info').waitFor();
};
