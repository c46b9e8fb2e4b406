/** Runs a command, and ends a failure with its message in place of a stack trace. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
