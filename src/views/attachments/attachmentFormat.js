const FILE_ICONS = [
  [/pdf/, 'file-pdf-box'],
  [/zip|compressed|x-tar|rar$/, 'folder-zip'],
  [/spreadsheet|excel|csv/, 'file-table'],
  [/presentation|powerpoint/, 'file-presentation-box'],
  [/^audio/, 'file-music'],
  [/^image/, 'file-image'],
  [/^video/, 'file-video'],
];

export const getFileIcon = mime =>
  FILE_ICONS.find(([pattern]) => pattern.test(mime))?.[1] ?? 'file-document';

export const isPicture = ({kind}) => kind === 'image' || kind === 'video';

export const getThumbnailUri = thumbnail =>
  `data:image/jpeg;base64,${thumbnail}`;
