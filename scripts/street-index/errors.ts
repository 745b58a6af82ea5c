// Error reporting for the street index commands.

/** Joins the messages of an error and its causes: `Cannot read a.csv: line 3: ...`. */
export function describeError(error: unknown): string {
  if (typeof error !== 'object' || error === null || !('message' in error)) {
    return String(error);
  }
  // A connection that fails on every address of a host has a code but an empty message.
  const message = String(error.message || ('code' in error ? error.code : error));
  return 'cause' in error ? `${message}: ${describeError(error.cause)}` : message;
}

export function runCommand(command: (args: string[]) => Promise<void>): void {
  command(process.argv.slice(2)).catch((error: unknown) => {
    console.error(describeError(error));
    process.exitCode = 1;
  });
}
