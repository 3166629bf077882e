// Runs the steps of a release build that need neither platform's SDK.
import {mkdirSync, readdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import {dirname, join, relative, resolve, sep} from 'node:path';
import {
  checkAutolinking,
  checkCodegen,
  type Platform,
  PLATFORMS,
} from './checkNativeLibraries';
import {runCommand, runReactNativeCli} from './runCommand';

const ENTRY_FILE = 'index.js';
const OUTPUT_DIRECTORY = resolve('build/native');
const TOOLING_DIRECTORIES = ['bench', 'content', 'dev', 'scripts', 'test'];
/** The native projects package these; Metro does not see them. */
const FONT_DIRECTORIES = [
  'src/assets/fonts',
  'node_modules/@react-native-vector-icons/material-design-icons/fonts',
];
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'hermesc/osx-bin/hermesc',
  linux: 'hermesc/linux64-bin/hermesc',
  win32: 'hermesc/win64-bin/hermesc.exe',
};

/** Returns the number of modules in the bundle. */
function checkBundledModules(sourceMapPath: string): number {
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const toolingPaths = sources
    .map(source => relative('.', source))
    .filter(path =>
      TOOLING_DIRECTORIES.some(directory => path.startsWith(directory + sep)),
    );
  if (toolingPaths.length > 0) {
    throw new Error(
      `The release bundle contains tooling modules: ${toolingPaths.join(', ')}`,
    );
  }
  return sources.length;
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const relativePath = HERMESC_PATHS[process.platform];
  if (relativePath === undefined) {
    throw new Error(`hermes-compiler has no binary for ${process.platform}`);
  }
  // hermes-compiler is a dependency of react-native, not of the app.
  const compilerPath = join(
    dirname(
      require.resolve('hermes-compiler', {
        paths: [dirname(require.resolve('react-native'))],
      }),
    ),
    relativePath,
  );
  const args = ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath];
  if (process.platform === 'linux' && process.arch !== 'x64') {
    // The only Linux binary is a static x86-64 one, which qemu-user can run.
    runCommand('qemu-x86_64', [compilerPath, ...args]);
  } else {
    runCommand(compilerPath, args);
  }
}

function getByteCount(path: string): number {
  const stats = statSync(path);
  return stats.isDirectory()
    ? readdirSync(path).reduce(
        (sum, name) => sum + getByteCount(join(path, name)),
        0,
      )
    : stats.size;
}

function formatTotalSize(paths: readonly string[]): string {
  const byteCount = paths.reduce((sum, path) => sum + getByteCount(path), 0);
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

function bundlePlatform(platform: Platform): void {
  const directory = join(OUTPUT_DIRECTORY, platform);
  const assetDirectory = join(directory, 'assets');
  const bundlePath = join(directory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = join(directory, 'index.hbc');
  mkdirSync(assetDirectory, {recursive: true});

  const codegenCount = checkCodegen(platform, join(directory, 'codegen'));
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${ENTRY_FILE}`,
    '--dev=false',
    '--minify=false',
    `--max-workers=${availableParallelism()}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${assetDirectory}`,
  ]);
  const moduleCount = checkBundledModules(sourceMapPath);
  compileBytecode(bundlePath, bytecodePath);

  const figures = [
    `codegen for ${codegenCount} libraries`,
    `${moduleCount} modules`,
    `bytecode ${formatTotalSize([bytecodePath])}`,
    `Metro assets ${formatTotalSize([assetDirectory])}`,
    `fonts ${formatTotalSize(FONT_DIRECTORIES)}`,
  ];
  console.log(`${platform}: ${figures.join(', ')}`);
}

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
console.log(`autolinking: ${checkAutolinking()} libraries on both platforms`);
PLATFORMS.forEach(bundlePlatform);
