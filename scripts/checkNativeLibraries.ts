import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {basename, join} from 'node:path';
import {dependencies} from '../package.json';
import {runReactNativeCli} from './runCommand';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

interface CliConfig {
  readonly dependencies: Record<
    string,
    {readonly platforms: Record<Platform, object | null>}
  >;
}

function listNativeLibraries(): string[] {
  return Object.keys(dependencies).filter(name =>
    existsSync(join('node_modules', name, 'android')),
  );
}

function getCodegenName(libraryName: string): string | undefined {
  const manifest: {codegenConfig?: {name: string}} = JSON.parse(
    readFileSync(join('node_modules', libraryName, 'package.json'), 'utf8'),
  );
  return manifest.codegenConfig?.name;
}

/** Returns the number of linked libraries. */
export function checkAutolinking(): number {
  const config: CliConfig = JSON.parse(runReactNativeCli(['config']));
  const libraryNames = listNativeLibraries();
  for (const platform of PLATFORMS) {
    const missingNames = libraryNames.filter(
      name => !config.dependencies[name]?.platforms[platform],
    );
    if (missingNames.length > 0) {
      throw new Error(
        `Not autolinked on ${platform}: ${missingNames.join(', ')}`,
      );
    }
  }
  return libraryNames.length;
}

/** Returns the number of libraries for which code was generated. */
export function checkCodegen(
  platform: Platform,
  outputDirectory: string,
): number {
  runReactNativeCli([
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  const generatedNames = readdirSync(outputDirectory, {
    recursive: true,
    encoding: 'utf8',
  }).map(path => basename(path, '.h'));
  const expectedNames = listNativeLibraries().flatMap(
    name => getCodegenName(name) ?? [],
  );
  const missingNames = expectedNames.filter(
    name => !generatedNames.includes(name),
  );
  if (missingNames.length > 0) {
    throw new Error(
      `Codegen wrote no ${platform} output for: ${missingNames.join(', ')}`,
    );
  }
  return expectedNames.length;
}
