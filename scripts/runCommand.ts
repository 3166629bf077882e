import {spawnSync} from 'node:child_process';

/** Returns the command's standard output; throws with all its output on failure. */
export function runCommand(command: string, args: readonly string[]): string {
  const {error, status, stdout, stderr} = spawnSync(command, args, {
    encoding: 'utf8',
  });
  if (error) {
    throw new Error(
      `Failed to run ${command}; docs/release.md lists the required tools`,
      {cause: error},
    );
  }
  if (status !== 0) {
    throw new Error(
      `${command} ${args.join(' ')} exited with status ${status}\n${stdout}${stderr}`,
    );
  }
  return stdout;
}

export function runReactNativeCli(args: readonly string[]): string {
  return runCommand(process.execPath, [
    require.resolve('react-native/cli.js'),
    ...args,
  ]);
}
