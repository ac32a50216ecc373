/** A problem that the operator must fix. Its message is printed without a stack trace. */
export class StartupError extends Error {}

export function exitWithStartupError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
