export const selectContacts = async (phone, names) => {
  for (const name of names) {
    await phone.page.getByRole('checkbox', {name, exact: true}).click();
  }
};

/** Starts on the Chats tab. */
export const openNewGroup = async phone => {
  await phone.press('New chat');
  await phone.press('New Group');
};
