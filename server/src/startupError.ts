/** A problem that the operator must fix. Its message is printed without a stack trace. */
export class StartupError extends Error {}

function describeStartupError(error: unknown): unknown {
  if (error instanceof Error && 'syscall' in error && error.syscall === 'listen') {
    return `Cannot accept connections (${error.message}). Free the port, or change PORT or HOST.`;
  }
  return error instanceof StartupError ? error.message : error;
}

export function exitWithStartupError(error: unknown): never {
  console.error(describeStartupError(error));
  process.exit(1);
}
