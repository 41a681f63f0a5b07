import {downloadPostImage} from '../../api/generated/sdk.gen';
import {MINUTE_MS} from '../../durations';
import {openPostImageRepository} from '../../storage/postImageRepository';

const MAX_CACHED_IMAGES = 200;
const DOWNLOAD_TIMEOUT_MS = 5 * MINUTE_MS;
const COPY_NAME = 'Photo.jpg';

// A peer chooses the blobId, so it identifies an image only within its post.
const getEntryId = (post, image) => `${post.id}/${image.blobId}`;

/** Downloads posts' images, and keeps the latest as encrypted files. */
export const createPostImages = async ({
  platform: {fileSystem, fileTransfer},
  scope,
  storage,
  api,
  files,
  ownFiles,
  blobs,
}) => {
  const entries = await openPostImageRepository(storage);
  const downloads = new Map();

  const removeEntries = (transaction, removedEntries) => {
    for (const {id, file} of removedEntries) {
      entries.remove(transaction, id);
      transaction.afterCommit(() => scope.runTask(() => files.remove(file)));
    }
  };

  const addEntry = (transaction, post, image, file) => {
    entries.put(transaction, {
      id: getEntryId(post, image),
      postId: post.id,
      file,
    });
    removeEntries(
      transaction,
      entries.list(transaction).slice(0, -MAX_CACHED_IMAGES),
    );
  };

  const saveEntry = async (post, image, file) => {
    await storage.transact(transaction =>
      addEntry(transaction, post, image, file),
    );
    return file;
  };

  const downloadPublicImage = (post, image) =>
    files.withTemporaryFile(async path => {
      await api.call(downloadPostImage, {
        path: {id: image.blobId},
        adapter: fileTransfer.createDownloadAdapter(path),
        responseType: 'json',
        timeout: DOWNLOAD_TIMEOUT_MS,
      });
      return ownFiles.storeCopies([path], ([file]) =>
        saveEntry(post, image, file),
      );
    });

  const downloadPrivateImage = async (post, image) => {
    const file = ownFiles.createFromPointer(image);
    try {
      await blobs.download(file);
      await files.decrypt(file, COPY_NAME);
      return await saveEntry(post, image, file);
    } catch (error) {
      await files.remove(file);
      throw error;
    }
  };

  const downloadImage = (post, image) =>
    post.visibility === 'public'
      ? downloadPublicImage(post, image)
      : downloadPrivateImage(post, image);

  const loadFile = (post, image) => {
    const id = getEntryId(post, image);
    if (!entries.get(id) && !downloads.has(id)) {
      downloads.set(
        id,
        downloadImage(post, image).finally(() => downloads.delete(id)),
      );
    }
    return entries.get(id)?.file ?? downloads.get(id);
  };

  return {
    /** Resolves with the URI of a decrypted copy. An unpublished post's images are StoredFiles. */
    loadUri: async (post, image) => {
      const file = post.status ? image : await loadFile(post, image);
      return fileSystem.getUri(await files.decrypt(file, COPY_NAME));
    },

    listFiles: () => entries.list().map(({file}) => file),

    upload: async queuedPost => {
      for (const file of queuedPost.images) {
        if (queuedPost.visibility === 'public') {
          await blobs.uploadPlaintext(
            file,
            await files.decrypt(file, COPY_NAME),
          );
        } else {
          await blobs.upload(file);
        }
      }
    },

    /** Takes over the files of a post that was just published, so they need no download. */
    addPublished: (transaction, queuedPost) =>
      queuedPost.images.forEach(file =>
        addEntry(transaction, queuedPost, file, file),
      ),

    remove: (transaction, post) =>
      removeEntries(
        transaction,
        entries.list(transaction).filter(({postId}) => postId === post.id),
      ),
  };
};
