// Starts the PDF worker when the server runs from source: a worker thread does not inherit the
// TypeScript loader. The build compiles the same module to dist/pdfWorker.js.
import { register } from 'tsx/esm/api';

register();

export default (await import('./pdf/worker/renderPdf.ts')).default;
