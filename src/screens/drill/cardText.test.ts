import {getCardTextFit} from './cardText';

describe('getCardTextFit', () => {
  it.each([
    ['現金', 70, '現金'],
    ['関連会社株式', 70, '関連会社/株式'],
    ['法人税、住民税及び事業税', 96, '法人税、/住民税及び事業税'],
    ['法人税、住民税及び事業税', 70, '法人税、/住民税及び/事業税'],
    ['車両運搬具減価償却累計額', 70, '車両運搬具/減価償却/累計額'],
    ['非支配株主に帰属する当期純利益', 88, '非支配株主/に帰属する/当期純利益'],
  ])(
    'breaks %s at width %i as %s, which fits at maxFontScale',
    (title, width, expectedText) => {
      const {lines, fontSize, maxFontScale} = getCardTextFit(title, width);

      expect(lines.join('/')).toBe(expectedText);
      for (const line of lines) {
        expect(line.length * fontSize * maxFontScale).toBeLessThan(width);
      }
    },
  );
});
