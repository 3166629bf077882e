/** Sets `exitCode` and never calls `process.exit`, which would truncate piped output. */
export async function runCli(
  command: () => void | Promise<void>,
): Promise<void> {
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    // EPIPE only means that the reader, such as `head`, closed the pipe.
    if (error.code !== 'EPIPE') {
      throw error;
    }
  });
  try {
    await command();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
