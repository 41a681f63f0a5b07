/** A download stands in for the viewer, the share sheet, the photo library and the save dialog. */
export const createBrowserFileExport = fileSystem => {
  const downloadFile = async ({path}) => {
    Object.assign(document.createElement('a'), {
      href: fileSystem.getUri(path),
      download: path.split('/').at(-1),
    }).click();
    return 'files';
  };
  return {open: downloadFile, share: downloadFile, save: downloadFile};
};
