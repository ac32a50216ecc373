// The worker's entry when the server runs from source: a thread does not inherit the TypeScript
// loader. The build compiles the imported module to the same path under dist/.
import { register } from 'tsx/esm/api';

register();

export default (await import('../pdf/worker/renderPdf.ts')).default;
