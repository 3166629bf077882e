import {readdirSync, readFileSync, statSync} from 'node:fs';
import {join} from 'node:path';

export const APPLICATION_ID = 'app.shiwakefuda';
export const PAGE_COLORS = {light: '#f5f5f5', dark: '#121212'};
export const TEXT_FONT_NAMES = ['NotoSansJP.ttf', 'NotoSansJP_bold.ttf'];

export function readText(...segments) {
  return readFileSync(join(...segments), 'utf8');
}

export function listFiles(directory) {
  return readdirSync(directory, {recursive: true})
    .map(path => join(directory, path))
    .filter(path => statSync(path).isFile());
}
