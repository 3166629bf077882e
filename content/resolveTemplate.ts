import type {Topic} from '../src/domain/content';
import {SIDES, type Side} from '../src/domain/journal';
import {
  listColumns,
  listPlaceholders,
  type QuestionBase,
  type VariantPatterns,
  type VariantTable,
} from '../src/domain/variants';
import {ACCOUNTS, findAccount, listConfusedAccounts} from './tables';
import type {AccountNote, EntryTemplate, QuestionTemplate} from './template';

/** A template with its cards and notes worked out, before any value is drawn. */
export interface ResolvedTemplate {
  readonly template: QuestionTemplate;
  readonly base: QuestionBase;
  readonly patterns: Omit<VariantTable, 'rows'>;
}

interface LineTemplate {
  readonly side: Side;
  readonly account: string;
  readonly amountName: string;
}

export function listLines(entry: EntryTemplate): LineTemplate[] {
  return SIDES.flatMap(side =>
    Object.entries(entry[side]).map(([account, amountName]) => ({
      side,
      account,
      amountName,
    })),
  );
}

/** Returns an empty note for an unknown pair, which the rules then report. */
function resolveAccountNote(account: string, note: AccountNote): string {
  if (typeof note === 'string') {
    return note;
  }
  const pair = listConfusedAccounts(account).find(
    other => other.account === note.confusedWith,
  );
  return pair?.note ?? '';
}

/** The order of the account table, which is independent of the answer. */
function sortAccounts(accounts: readonly string[]): string[] {
  const getIndex = (account: string): number =>
    ACCOUNTS.findIndex(({nameJa}) => nameJa === account);
  return [...new Set(accounts)].sort(
    (first, second) => getIndex(first) - getIndex(second),
  );
}

export function resolveTemplate(
  template: QuestionTemplate,
  topic: Topic,
): ResolvedTemplate {
  const correctLines = listLines(template.entry);
  const correctAccounts = correctLines.map(line => line.account);
  const lineColumns = correctLines.map(line => line.amountName);
  const accountNotes: Record<string, string> = {};
  const amountNotes: Record<string, string> = {};

  for (const wrongEntry of template.wrongEntries ?? []) {
    for (const {account, amountName} of listLines(wrongEntry)) {
      if (!correctAccounts.includes(account)) {
        accountNotes[account] ??= wrongEntry.note;
      }
      if (!lineColumns.includes(amountName)) {
        amountNotes[amountName] ??= wrongEntry.note;
      }
    }
  }
  for (const [account, note] of Object.entries(template.accountDistractors)) {
    accountNotes[account] = resolveAccountNote(account, note);
  }
  for (const account of template.fillerAccounts ?? []) {
    accountNotes[account] ??= findAccount(account)?.definition ?? '';
  }
  Object.assign(amountNotes, template.amountDistractors);

  const patterns: VariantPatterns = {
    transactionText: template.text,
    explanation: template.explanation.join('\n'),
    lineColumns,
    accountNotes: Object.fromEntries(
      Object.entries(accountNotes).filter(
        ([, note]) => listPlaceholders(note).length > 0,
      ),
    ),
    amountNotes,
  };
  return {
    template,
    base: {
      id: template.id,
      level: topic.level,
      topic: topic.id,
      version: template.version,
      correctLines,
      accountChoices: sortAccounts([
        ...correctAccounts,
        ...Object.keys(accountNotes),
      ]),
      accountNotes,
    },
    patterns: {...patterns, columns: listColumns(patterns)},
  };
}

/** The names of the answer's amounts that the text does not state. */
export function listCalculatedAmounts({patterns}: ResolvedTemplate): string[] {
  const statedNames = listPlaceholders(patterns.transactionText);
  return [...new Set(patterns.lineColumns)].filter(
    name => !statedNames.includes(name),
  );
}
