import {parseArgs} from 'node:util';
import {EDITIONS, VARIANT_COUNT} from '../src/domain/content';
import {bundledContent} from '../src/services/bundledContent';
import {createQuestionBank} from '../src/services/questionBank';
import {runCli} from './runCli';

runCli(() => {
  const {values: options} = parseArgs({
    options: {edition: {type: 'string'}, 'without-answers': {type: 'boolean'}},
  });
  const edition = EDITIONS.find(candidate => candidate === options.edition);
  if (!edition) {
    throw new Error(
      `--edition must be ${EDITIONS.join(' or ')}, received ${options.edition ?? 'no value'}`,
    );
  }
  // The app's own loader and assets, so that the export is what learners see.
  const bank = createQuestionBank(bundledContent);
  const rows = bank.listQuestions(edition).flatMap(({id}) =>
    Array.from({length: VARIANT_COUNT}, (_, variantIndex) => {
      const question = bank.getVariant(id, variantIndex);
      const {transactionText, accountChoices, amountChoices} = question;
      return options['without-answers']
        ? {id, variantIndex, transactionText, accountChoices, amountChoices}
        : {...question, variantIndex};
    }),
  );
  console.log(JSON.stringify(rows, null, 2));
});
