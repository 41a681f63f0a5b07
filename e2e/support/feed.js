export const getPost = (phone, text) =>
  phone.page.getByTestId('post').filter({hasText: text, visible: true});

export const pressInPost = (phone, text, name) =>
  getPost(phone, text).getByRole('button', {name, exact: true}).click();

export const selectVisibility = (phone, name) =>
  phone.page.getByRole('radio', {name}).click();

/** Opens the composer from the Feed tab and fills it in. */
export const composePost = async (phone, {text, visibility, photos}) => {
  await phone.press('New post');
  await phone.getField('Post text').fill(text);
  if (visibility) {
    await selectVisibility(phone, visibility);
  }
  if (photos) {
    await phone.chooseFiles(photos, () => phone.press('Add photos'));
    await phone.getButton('Remove photo 1').waitFor();
  }
};
