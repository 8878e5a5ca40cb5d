/** Something for the operator to put right. Its message holds no user data, and is printed as is. */
export class SetupError extends Error {}

/** The system's own refusals count too: a port in use, a folder that cannot be written. */
function isSetupFault(error: unknown): error is Error {
  return error instanceof SetupError || (error instanceof Error && 'syscall' in error);
}

/** Runs an entry point. A mistake in the setup ends it with one plain message, not a stack. */
export async function runProgram(program: () => void | Promise<void>): Promise<void> {
  try {
    await program();
  } catch (error) {
    if (!isSetupFault(error)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
