import {createRange, defineQuestion} from '../template';

export default [
  defineQuestion({
    id: 'income-taxes-and-deferred-tax-dividend-withholding',
    version: 1,
    parameters: {
      dividend: createRange(100_000, 900_000, 20_000),
      taxPercent: [15, 20],
    },
    firstVariant: {dividend: 300_000, taxPercent: 20},
    deriveValues: ({dividend, taxPercent}) => {
      const withholding = (dividend * taxPercent) / 100;
      const netReceipt = dividend - withholding;
      const taxOnReceipt = (netReceipt * taxPercent) / 100;
      return {
        withholding,
        netReceipt,
        taxOnReceipt,
        receiptPlusTax: netReceipt + taxOnReceipt,
        receiptLessTax: netReceipt - taxOnReceipt,
      };
    },
    text: '保有する株式の配当金から源泉所得税{taxPercent}%を差し引かれ、残額¥{netReceipt}が普通預金口座に入金された。この税額は当期の法人税額から控除する。',
    entry: {
      debit: {普通預金: 'netReceipt', 仮払法人税等: 'withholding'},
      credit: {受取配当金: 'dividend'},
    },
    wrongEntries: [
      {
        debit: {普通預金: 'netReceipt', 仮払法人税等: 'taxOnReceipt'},
        credit: {受取配当金: 'receiptPlusTax'},
        note: '入金額に{taxPercent}%を掛けた場合の金額ですが、税率は税引前の配当金の総額に掛けます。',
      },
      {
        debit: {普通預金: 'receiptLessTax', 仮払法人税等: 'taxOnReceipt'},
        credit: {受取配当金: 'netReceipt'},
        note: '¥{netReceipt}は税引後の入金額なので、そこからさらに税金は差し引きません。',
      },
    ],
    accountDistractors: {
      所得税預り金: {confusedWith: '仮払法人税等'},
      未払法人税等:
        '源泉所得税は差し引かれた時点で負担済みなので、未払法人税等ではなく仮払法人税等に記入します。',
      租税公課:
        '法人税額から控除する源泉所得税は法人税の前払いにあたるので、租税公課にはしません。',
      有価証券利息: '債券の利息は有価証券利息、株式の配当は受取配当金です。',
      未払配当金: '未払配当金は、配当を支払う側の会社が使う勘定です。',
    },
    explanation: [
      '受取配当金（収益の発生）は、入金額から割り戻した税引前の総額で貸方に記入します。',
      '{netReceipt} ÷ (100% − {taxPercent}%) = {dividend}',
      '源泉所得税は法人税の前払いにあたるので仮払法人税等とし、入金された普通預金とともに資産の増加として借方に記入します。',
      '{dividend} × {taxPercent}% = {withholding}',
    ],
  }),

  defineQuestion({
    id: 'income-taxes-and-deferred-tax-additional-assessment',
    version: 1,
    parameters: {
      declaredTax: createRange(400_000, 2_400_000, 50_000),
      additionalTax: createRange(120_000, 780_000, 20_000),
    },
    deriveValues: ({declaredTax, additionalTax}) => ({
      assessedTax: declaredTax + additionalTax,
      assessedPlusDeclaredTax: declaredTax * 2 + additionalTax,
    }),
    text: '前期の法人税等を¥{assessedTax}とする更正を受け、計上・納付済みの¥{declaredTax}との差額を当期の費用とした。差額は翌月に納付する。',
    entry: {
      debit: {追徴法人税等: 'additionalTax'},
      credit: {未払法人税等: 'additionalTax'},
    },
    accountDistractors: {
      租税公課: {confusedWith: '追徴法人税等'},
      繰延税金負債: {confusedWith: '未払法人税等'},
      仮払法人税等:
        '前期分の納付は処理済みで、不足額もまだ納めていないため、仮払法人税等は増減しません。',
      還付法人税等:
        '過年度の法人税等は、納めすぎて戻るなら還付法人税等、不足して追加で納めるなら追徴法人税等です。',
      法人税等調整額:
        '法人税等調整額は税効果会計で使う勘定で、実際に追加で納める税額には使いません。',
      普通預金: '不足額を納付するのは翌月なので、預金はまだ減りません。',
    },
    amountDistractors: {
      assessedTax:
        '更正後の税額の全体ですが、追加で計上するのは納付済みの額との差額だけです。',
      declaredTax:
        '前期に計上して納付も済んでいる税額なので、あらためて記入しません。',
      assessedPlusDeclaredTax:
        '更正後の税額には納付済みの¥{declaredTax}が含まれているので、足さずに差し引きます。',
    },
    explanation: [
      '過年度の法人税等の不足額は、当期分の税額と区別し、追徴法人税等（費用の発生）として借方に記入します。',
      '{assessedTax} − {declaredTax} = {additionalTax}',
      '納付は翌月なので、貸方は未払法人税等（負債の増加）です。',
    ],
  }),

  defineQuestion({
    id: 'income-taxes-and-deferred-tax-excess-allowance',
    version: 1,
    parameters: {
      deductibleLimit: createRange(60_000, 360_000, 20_000),
      excess: createRange(60_000, 360_000, 20_000),
      taxPercent: [25, 30, 35, 40],
    },
    firstVariant: {taxPercent: 30},
    deriveValues: ({deductibleLimit, excess, taxPercent}) => {
      const allowance = deductibleLimit + excess;
      const deferredTax = (excess * taxPercent) / 100;
      return {
        allowance,
        deferredTax,
        taxOnAllowance: (allowance * taxPercent) / 100,
        taxOnLimit: (deductibleLimit * taxPercent) / 100,
        excessAfterTax: excess - deferredTax,
      };
    },
    text: '記帳済みの貸倒引当金繰入¥{allowance}について、税効果会計（実効税率{taxPercent}%）を適用した。損金算入限度額は¥{deductibleLimit}で、期首に一時差異はない。',
    entry: {
      debit: {繰延税金資産: 'deferredTax'},
      credit: {法人税等調整額: 'deferredTax'},
    },
    accountDistractors: {
      繰延税金負債:
        '限度額を超えた繰入額は将来の税金を減らすので、繰延税金負債ではなく繰延税金資産を計上します。',
      貸倒引当金: '損金に算入されなくても、会計上の貸倒引当金は修正しません。',
      貸倒引当金繰入:
        '繰入れは記帳済みで、損金に算入されない分も会計上は費用のままにします。',
      仮払法人税等:
        '仮払法人税等は中間納付などで実際に納めた額で、将来の税金を減らす効果は繰延税金資産です。',
      未払法人税等:
        '税効果会計を適用しても当期に納める税額は変わらないので、未払法人税等は増減しません。',
      '法人税、住民税及び事業税':
        '税効果による調整は、当期の税額を直接減らさず法人税等調整額に記入します。',
    },
    amountDistractors: {
      excess:
        '一時差異そのものの金額なので、これに実効税率{taxPercent}%を掛けます。',
      taxOnAllowance:
        '繰入額の全体に税率を掛けた金額ですが、一時差異は限度額を超えた部分だけです。',
      taxOnLimit:
        '限度額に税率を掛けた金額ですが、限度額までは損金になるので差異は生じません。',
      excessAfterTax:
        '一時差異から税金相当額を除いた残りですが、計上するのは税金相当額のほうです。',
    },
    explanation: [
      '限度額を超えた繰入額は、将来損金に算入されるときに税金を減らす一時差異です。',
      '一時差異 {allowance} − {deductibleLimit} = {excess}',
      '税効果 {excess} × {taxPercent}% = {deferredTax}',
      'この額は税金の前払いにあたるので繰延税金資産（資産の増加）として借方に記入し、貸方の法人税等調整額で当期の税金費用を減らします。',
    ],
  }),
];
