import {createHash} from 'node:crypto';
import {VARIANT_COUNT, type Question} from '../src/domain/content';
import {renderVariant, type VariantValue} from '../src/domain/variants';
import type {ResolvedTemplate} from './resolveTemplate';
import {RuleError} from './RuleError';
import {DRAW_RULES, type Values} from './rules/drawRules';
import {createSeededRandom} from './seededRandom';
import {roundFloatError} from './template';

const MAX_DRAW_COUNT = 20_000;

export interface Variant {
  readonly parameters: Values;
  /** The parameters and the derived values. */
  readonly values: Values;
  readonly row: VariantValue[];
  readonly question: Question;
}

export interface GeneratedQuestion extends ResolvedTemplate {
  readonly variants: readonly [Variant, ...Variant[]];
}

export function createVariant(
  resolved: ResolvedTemplate,
  parameters: Values,
): Variant {
  const {template, base, patterns} = resolved;
  const values = {...parameters, ...template.deriveValues(parameters)};
  for (const [name, value] of Object.entries(values)) {
    if (typeof value === 'number') {
      const exactValue = roundFloatError(value);
      const isDistractor =
        name in patterns.amountNotes && !patterns.lineColumns.includes(name);
      values[name] = isDistractor ? Math.trunc(exactValue) : exactValue;
    }
  }
  const row = patterns.columns.map(name => {
    const value = values[name];
    if (typeof value !== 'number' && typeof value !== 'string') {
      throw new RuleError(
        template.id,
        'placeholders',
        `${name} is not a number or string in parameters or deriveValues`,
      );
    }
    return value;
  });
  return {
    parameters,
    values,
    row,
    question: renderVariant(base, patterns, row),
  };
}

export function haveSameAnswer(first: Variant, second: Variant): boolean {
  return first.question.correctLines.every(
    (line, index) =>
      line.amount === second.question.correctLines[index]?.amount,
  );
}

function listRejectionReasons(
  resolved: ResolvedTemplate,
  candidate: Variant,
  acceptedVariants: readonly Variant[],
): string[] {
  if (acceptedVariants.some(variant => haveSameAnswer(variant, candidate))) {
    return ['[distinct-variants] the answer repeats an earlier variant'];
  }
  return Object.entries(DRAW_RULES).flatMap(([rule, checkDraw]) =>
    checkDraw(resolved, candidate.values).map(reason => `[${rule}] ${reason}`),
  );
}

/** Deterministic: the seed is a hash of the question id. Throws `RuleError`. */
export function generateVariants(
  resolved: ResolvedTemplate,
): GeneratedQuestion {
  const {id, parameters, firstVariant} = resolved.template;
  const random = createSeededRandom(
    createHash('sha256').update(id).digest().readInt32BE(),
  );
  const rejectionCounts = new Map<string, number>();
  let variants: readonly [] | GeneratedQuestion['variants'] = [];

  for (let drawIndex = 0; drawIndex < MAX_DRAW_COUNT; drawIndex += 1) {
    const drawnParameters = Object.entries(parameters).map(
      ([name, candidates]) => [
        name,
        candidates[Math.floor(random() * candidates.length)],
      ],
    );
    const candidate = createVariant(resolved, {
      ...Object.fromEntries(drawnParameters),
      ...(variants.length === 0 && firstVariant),
    });
    const reasons = listRejectionReasons(resolved, candidate, variants);
    for (const reason of reasons) {
      rejectionCounts.set(reason, (rejectionCounts.get(reason) ?? 0) + 1);
    }
    if (reasons.length === 0) {
      variants = [...variants, candidate];
      if (variants.length === VARIANT_COUNT) {
        return {...resolved, variants};
      }
    }
  }

  const summary =
    variants.length === 0 && firstVariant
      ? 'firstVariant was rejected'
      : `found ${variants.length} of ${VARIANT_COUNT} variants`;
  const details = [...rejectionCounts]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(
      ([reason, count]) => `\n  ${count} of ${MAX_DRAW_COUNT} draws: ${reason}`,
    );
  throw new RuleError(id, 'variant-count', summary + details.join(''));
}
