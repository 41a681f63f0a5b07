import {descriptionSchema} from '../../../src/services/attachments/attachmentPayloads';

test.each([
  [{name: 'Map\u202efdp.exe'}, {name: 'Mapfdp.exe'}],
  [{name: '\u200b'}, {name: 'File'}],
  [{mime: 'text/html\r\nX: y'}, {mime: 'application/octet-stream'}],
  [{durationSeconds: 1e300}, {durationSeconds: 0}],
])("a peer's %j becomes %j", (fields, expectedFields) => {
  const description = {name: 'Clip.mp4', mime: 'video/mp4', ...fields};

  expect(descriptionSchema.parse(description)).toMatchObject(expectedFields);
});

test('a document gets no duration', () => {
  const description = {name: 'Map.pdf', mime: 'application/pdf'};

  expect(descriptionSchema.parse(description)).toEqual(description);
});
