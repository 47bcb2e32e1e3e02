/** A failure that the operator can fix, printed without a stack trace. */
export class CommandError extends Error {}

export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    process.stderr.write(
      `${error instanceof CommandError ? error.message : error.stack}\n`,
    );
    process.exit(1);
  }
}
