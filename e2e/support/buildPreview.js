import {runScript} from '../../dev/runScript';
import {buildPreviewBundle} from '../../dev/services/previewBundle';

runScript(buildPreviewBundle);
