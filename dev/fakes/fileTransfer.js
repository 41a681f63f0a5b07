import {readWholeFile} from './cacheFiles';

/** Moves files through the fake network, so its internet switch applies. */
export const createFakeFileTransfer = ({fileSystem, network}) => ({
  createForm: async (fieldName, path) => {
    const form = new FormData();
    form.append(fieldName, new Blob([await readWholeFile(fileSystem, path)]));
    return form;
  },

  createDownloadAdapter: path => async config => {
    try {
      const response = await network.httpAdapter({
        ...config,
        responseType: 'arraybuffer',
      });
      await fileSystem.write(path, 0, new Uint8Array(response.data));
      return {...response, data: ''};
    } catch (error) {
      if (error.response) {
        error.response.data = new TextDecoder().decode(error.response.data);
      }
      throw error;
    }
  },
});
