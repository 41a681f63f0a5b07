const LONG_PRESS = {delay: 800};

export const openConnectionSheet = phone => phone.press(/^Connection:/);

export const openMessageInfo = async (phone, text) => {
  await phone.getMessage(text).click(LONG_PRESS);
  await phone.press('Info');
  await phone.getText('Message Info').waitFor();
};
