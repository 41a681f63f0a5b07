import {setUpOfflinePhone} from '../support/offlinePhone';

const context = setUpOfflinePhone();

test.each([
  ['a peer that is not a contact', 'New name', {relation: 'none'}],
  ['a blocked peer', 'Old name', {relation: 'none', blocked: true}],
  ['a contact', 'Old name', {relation: 'accepted'}],
])(
  'after a rename in the directory, %s is shown as "%s"',
  async (_, expectedName, contactFields) => {
    const {api, pins, storage} = context.phone.services;
    const id = await context.phone.addContact('Old name', contactFields);
    const {certificate} = storage.contacts.get(id);
    jest
      .spyOn(api, 'call')
      .mockResolvedValue({entries: [{certificate, displayName: 'New name'}]});

    await pins.refresh([id]);

    expect(storage.contacts.get(id).displayName).toBe(expectedName);
  },
);
