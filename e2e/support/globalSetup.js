import {buildPreviewBundle} from '../../dev/services/previewBundle';
import {buildServerBinary} from '../../dev/services/serverBinary';

export default async () => {
  buildServerBinary();
  await buildPreviewBundle();
};
