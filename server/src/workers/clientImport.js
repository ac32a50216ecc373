// The worker's entry when the server runs from source. See pdf.js.
import { register } from 'tsx/esm/api';

register();

export default (await import('../clientImport/worker/runTask.ts')).default;
