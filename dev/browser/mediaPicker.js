import {createPickedFile} from '../fakes/cacheFiles';

const ACCEPTED_TYPES = {
  photo: 'image/*',
  video: 'video/*',
  mixed: 'image/*,video/*',
};

const showFileChooser = attributes =>
  new Promise(resolve => {
    const finishChoice = () => {
      input.remove();
      resolve([...input.files]);
    };
    const input = Object.assign(document.createElement('input'), {
      ...attributes,
      type: 'file',
      hidden: true,
      onchange: finishChoice,
      oncancel: finishChoice,
    });
    // A detached input can be garbage-collected while its chooser is open.
    document.body.append(input);
    input.click();
  });

/** The browser's file chooser stands in for the library, the camera and the document picker. */
export const createBrowserMediaPicker = fileSystem => {
  const pickFiles = async ({mediaType, maxCount = Infinity}) => {
    const files = await showFileChooser({
      accept: ACCEPTED_TYPES[mediaType] ?? '',
      multiple: maxCount > 1,
    });
    return Promise.all(
      files.slice(0, maxCount).map(async file =>
        createPickedFile(fileSystem, {
          name: file.name,
          mime: file.type || 'application/octet-stream',
          bytes: new Uint8Array(await file.arrayBuffer()),
        }),
      ),
    );
  };
  return {
    pickFromLibrary: pickFiles,
    captureWithCamera: ({mediaType}) => pickFiles({mediaType, maxCount: 1}),
    pickDocuments: pickFiles,
  };
};
