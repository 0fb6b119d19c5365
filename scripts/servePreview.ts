import { PREVIEW_URL } from './support/previewEnvironment';
import { startPreviewServer } from './support/startPreviewServer';

startPreviewServer().on('listening', () => console.log(`Preview: ${PREVIEW_URL}`));
