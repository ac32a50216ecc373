// Starts the client import worker when the server runs from source. See pdfWorker.js.
import { register } from 'tsx/esm/api';

register();

export default (await import('./clientImport/worker/runTask.ts')).default;
