import {existsSync, mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {
  ASSET_NAMES,
  type ContentAssets,
} from '../src/services/questionBankValidation';
import {BANK_RULES, compileQuestions} from './compileQuestions';
import {createAssets} from './createAssets';
import {createFonts} from './createFonts';
import {loadAllTopics} from './loadTemplates';
import {assertNoRuleErrors} from './RuleError';
import {runCli} from './runCli';

const ASSETS_DIRECTORY = path.join(__dirname, '../src/assets');

interface OutputFile {
  readonly filePath: string;
  readonly bytes: Buffer;
}

/** One top-level item per line keeps the files small and their diffs local. */
function serializeAsset(asset: unknown): string {
  if (Array.isArray(asset)) {
    return `[\n${asset.map(item => JSON.stringify(item)).join(',\n')}\n]\n`;
  }
  const lines = Object.entries(Object(asset)).map(
    ([key, value]) => `${JSON.stringify(key)}:${JSON.stringify(value)}`,
  );
  return `{\n${lines.join(',\n')}\n}\n`;
}

async function createOutputFiles(): Promise<OutputFile[]> {
  const {questions, errors} = compileQuestions(loadAllTopics(), BANK_RULES);
  assertNoRuleErrors(errors);
  const assets = createAssets(questions);
  const contentFiles = Object.entries(ASSET_NAMES).map(([key, fileName]) => ({
    filePath: path.join(ASSETS_DIRECTORY, 'content', fileName),
    bytes: Buffer.from(serializeAsset(assets[key as keyof ContentAssets])),
  }));
  const fonts = await createFonts(
    contentFiles.map(({bytes}) => bytes.toString()),
  );
  const fontFiles = Object.entries(fonts).map(([fileName, bytes]) => ({
    filePath: path.join(ASSETS_DIRECTORY, 'fonts', fileName),
    bytes,
  }));
  return [...contentFiles, ...fontFiles];
}

runCli(async () => {
  const {values: options} = parseArgs({options: {check: {type: 'boolean'}}});
  const staleFiles = (await createOutputFiles()).filter(
    ({filePath, bytes}) =>
      !existsSync(filePath) || !readFileSync(filePath).equals(bytes),
  );
  if (staleFiles.length === 0) {
    console.log('The content and fonts are up to date.');
    return;
  }
  const fileNames = staleFiles
    .map(({filePath}) => path.basename(filePath))
    .join(', ');
  if (options.check) {
    throw new Error(`Stale assets: ${fileNames}. Run npm run build:content.`);
  }
  for (const {filePath, bytes} of staleFiles) {
    mkdirSync(path.dirname(filePath), {recursive: true});
    writeFileSync(filePath, bytes);
  }
  console.log(`Wrote ${fileNames}.`);
});
