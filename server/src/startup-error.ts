/** A problem that the operator must correct. Its message is one line that names the setting. */
export class StartupError extends Error {}

/** Runs an entry point; a `StartupError` ends the process with its message and no stack trace. */
export async function runEntryPoint(start: () => Promise<void>): Promise<void> {
  try {
    await start();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}

export function createDatabaseStartupError(cause: NodeJS.ErrnoException): StartupError {
  // A refused connection to a host with several addresses is an AggregateError without a message.
  return new StartupError(`Cannot use PostgreSQL at DATABASE_URL: ${cause.message || cause.code}`, { cause });
}
