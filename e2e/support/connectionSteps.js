export const openConnectionSheet = phone => phone.press(/^Connection:/);

export const openMessageInfo = async (phone, text) => {
  await phone.longPress(phone.getMessage(text));
  await phone.press('Info');
  await phone.getText('Message Info').waitFor();
};
