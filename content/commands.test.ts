import {spawnSync} from 'node:child_process';
import path from 'node:path';
import {VARIANT_COUNT} from '../src/domain/content';
import {bundledContent} from '../src/services/bundledContent';
import {createQuestionBank} from '../src/services/questionBank';

const bank = createQuestionBank(bundledContent);

function runScript(fileName, ...scriptArguments) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, fileName), ...scriptArguments],
    {
      encoding: 'utf8',
      maxBuffer: Infinity,
    },
  );
}

it('exports every variant of an edition through a pipe', () => {
  const rows = JSON.parse(
    runScript('exportQuestions.ts', '--edition', '2027').stdout,
  );
  const questions = bank.listQuestions('2027');
  expect(rows).toHaveLength(questions.length * VARIANT_COUNT);
  expect(rows.at(-1)).toEqual({
    ...bank.getVariant(questions.at(-1).id, 23),
    variantIndex: 23,
  });
});

it('exports only ids, text and cards with --without-answers', () => {
  const [row] = JSON.parse(
    runScript('exportQuestions.ts', '--edition', '2022', '--without-answers')
      .stdout,
  );
  expect(Object.keys(row)).toEqual([
    'id',
    'variantIndex',
    'transactionText',
    'accountChoices',
    'amountChoices',
  ]);
});

it('previews one topic', () => {
  const {status, stdout} = runScript('previewTopic.ts', 'merchandise');
  expect(status).toBe(0);
  expect(stdout).toContain('現金 50,000 / 売上 50,000');
});

it.each([
  ['exportQuestions.ts --edition 2030', '--edition must be 2022 or 2027'],
  ['buildContent.ts --chek', "Unknown option '--chek'"],
  ['previewTopic.ts missing', 'Unknown topic id "missing"'],
  [
    'previewTopic.ts merchandise --variant 24',
    '--variant must be from 0 to 23',
  ],
])('%s fails with a clear error', (command, expectedMessage) => {
  expect(runScript(...command.split(' '))).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(expectedMessage),
  });
});
