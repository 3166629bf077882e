import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';
import {createRange} from './template';

const SOURCE_DIRECTORIES = ['i18n', 'utils', 'components', 'screens'];
const FIXED_CHARACTERS =
  String.fromCodePoint(
    ...createRange(0x20, 0x7e), // ASCII
    ...createRange(0x3041, 0x30ff), // Hiragana and katakana
  ) + '¥￥$¢£€₩₫₱₹฿円元\u00a0年月日火水木金土曜×÷−→—・…';
/** Name table records 0 to 17: copyright, license, and the family and style names that iOS matches. */
const NAME_IDS = createRange(0, 17);

function readPackageFile(filePath: string): Buffer {
  return readFileSync(
    require.resolve(`@expo-google-fonts/noto-sans-jp/${filePath}`),
  );
}

function readInterfaceSources(): string[] {
  return SOURCE_DIRECTORIES.flatMap(name => {
    const directory = path.join(__dirname, '../src', name);
    return readdirSync(directory, {recursive: true, encoding: 'utf8'})
      .filter(fileName => /(?<!\.test)\.(tsx?|json)$/.test(fileName))
      .map(fileName => readFileSync(path.join(directory, fileName), 'utf8'));
  });
}

/** Returns the font subsets and their license, by file name. */
export async function createFonts(
  contentTexts: readonly string[],
): Promise<Record<string, Buffer>> {
  const allText = [
    FIXED_CHARACTERS,
    ...contentTexts,
    ...readInterfaceSources(),
  ].join('');
  const characters = [...new Set(allText)].sort().join('');
  const createSubset = (weight: string): Promise<Buffer> =>
    subsetFont(
      readPackageFile(`${weight}/NotoSansJP_${weight}.ttf`),
      characters,
      {
        targetFormat: 'sfnt',
        preserveNameIds: NAME_IDS,
      },
    );
  return {
    'NotoSansJP.ttf': await createSubset('400Regular'),
    'NotoSansJP_bold.ttf': await createSubset('700Bold'),
    'OFL.txt': readPackageFile('LICENSE_FONT'),
  };
}
