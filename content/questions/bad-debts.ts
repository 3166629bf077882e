import {deriveDigitErrors} from '../digitErrors';
import {createRange, defineQuestion} from '../template';

export default [
  defineQuestion({
    id: 'bad-debts-allowance-adjustment',
    version: 1,
    parameters: {
      receivables: createRange(1_200_000, 4_800_000, 100_000),
      electronicClaims: createRange(400_000, 1_800_000, 100_000),
      ratePercent: [1, 2, 3],
      allowance: createRange(6_000, 58_000, 1_000),
    },
    deriveValues: ({receivables, electronicClaims, ratePercent, allowance}) => {
      const estimate = ((receivables + electronicClaims) * ratePercent) / 100;
      return {
        estimate,
        expense: estimate - allowance,
        estimatePlusAllowance: estimate + allowance,
        expenseWithoutClaims: (receivables * ratePercent) / 100 - allowance,
      };
    },
    text: '決算で、売掛金¥{receivables}と電子記録債権¥{electronicClaims}に対し、差額補充法で{ratePercent}%の貸倒引当金を設定した。設定前の引当金残高は¥{allowance}である。',
    entry: {
      debit: {貸倒引当金繰入: 'expense'},
      credit: {貸倒引当金: 'expense'},
    },
    accountDistractors: {
      貸倒損失: {confusedWith: '貸倒引当金繰入'},
      貸倒引当金戻入:
        '見積額¥{estimate}が引当金の残高¥{allowance}より多いので、戻し入れずに不足分を繰り入れます。',
      売掛金: '貸倒れを見積もっただけなので、売掛金そのものは減らしません。',
      電子記録債権:
        '貸倒れを見積もっただけなので、電子記録債権そのものは減らしません。',
    },
    amountDistractors: {
      estimate:
        '貸倒れの見積額の全額ですが、差額補充法では残高¥{allowance}を差し引いた額を繰り入れます。',
      estimatePlusAllowance:
        '貸倒引当金の残高¥{allowance}は、見積額に足すのではなく差し引きます。',
      expenseWithoutClaims:
        '売掛金だけで見積もった場合の繰入額で、電子記録債権¥{electronicClaims}が抜けています。',
      allowance:
        'すでに計上してある貸倒引当金の残高で、繰り入れるのは見積額に足りない分です。',
    },
    explanation: [
      '差額補充法では、貸倒引当金の残高が見積額と等しくなるように、足りない分だけを繰り入れます。',
      '見積額 ({receivables} + {electronicClaims}) × {ratePercent}% = {estimate}',
      '繰入額 {estimate} − {allowance} = {expense}',
      '貸倒引当金繰入（費用の発生）を借方に記入し、まだ貸し倒れていない債権は減らさずに、貸倒引当金を貸方に記入します。',
    ],
  }),

  defineQuestion({
    id: 'bad-debts-prior-year-write-off',
    version: 1,
    parameters: {
      sales: createRange(240_000, 780_000, 10_000),
      collection: createRange(50_000, 200_000, 10_000),
      allowance: createRange(35_000, 180_000, 5_000),
    },
    deriveValues: ({sales, collection, allowance}) => {
      const receivable = sales - collection;
      return {
        receivable,
        loss: receivable - allowance,
        salesLessAllowance: sales - allowance,
        receivablePlusAllowance: receivable + allowance,
      };
    },
    text: '得意先が倒産し、前期に生じた売掛金¥{sales}のうち、回収済みの¥{collection}を除く残額が貸し倒れた。貸倒引当金の残高は¥{allowance}である。',
    entry: {
      debit: {貸倒引当金: 'allowance', 貸倒損失: 'loss'},
      credit: {売掛金: 'receivable'},
    },
    wrongEntries: [
      {
        debit: {貸倒引当金: 'allowance', 貸倒損失: 'salesLessAllowance'},
        credit: {売掛金: 'sales'},
        note: '売掛金の全額が貸し倒れた場合の金額ですが、¥{collection}は回収済みです。',
      },
      {
        debit: {貸倒引当金: 'allowance', 貸倒損失: 'receivable'},
        credit: {売掛金: 'receivablePlusAllowance'},
        note: '貸倒引当金は貸し倒れた額の一部に充てるもので、減らす売掛金には上乗せしません。',
      },
    ],
    accountDistractors: {
      貸倒引当金繰入:
        '貸倒引当金繰入は決算で引当金を設定するときの費用で、実際に貸し倒れたときには使いません。',
      貸倒引当金戻入:
        '貸倒引当金戻入は決算で余った引当金を取り崩すときの収益で、貸倒れに充てるときには使いません。',
      売上: '代金を回収できなくなっても販売した事実は変わらないので、売上は取り消しません。',
    },
    explanation: [
      '回収できなくなった残額を、売掛金（資産の減少）として貸方に記入します。',
      '{sales} − {collection} = {receivable}',
      '前期に生じた債権なので、まず貸倒引当金を借方に記入して取り崩し、足りない分を貸倒損失（費用の発生）とします。',
      '{receivable} − {allowance} = {loss}',
    ],
  }),

  defineQuestion({
    id: 'bad-debts-current-year-write-off',
    version: 1,
    parameters: {
      receivable: createRange(60_000, 460_000, 10_000),
      allowance: createRange(50_000, 400_000, 10_000),
      costPercent: [60, 70, 80],
    },
    deriveValues: ({receivable, allowance, costPercent}) => ({
      differenceFromAllowance: Math.abs(receivable - allowance),
      cost: (receivable * costPercent) / 100,
    }),
    text: '得意先が倒産し、当期に販売した商品（原価¥{cost}）の掛け代金¥{receivable}が貸し倒れた。前期末に設定した貸倒引当金の残高は¥{allowance}である。',
    entry: {debit: {貸倒損失: 'receivable'}, credit: {売掛金: 'receivable'}},
    accountDistractors: {
      貸倒引当金: {confusedWith: '貸倒損失'},
      貸倒引当金繰入: {confusedWith: '貸倒損失'},
      未収入金: {confusedWith: '売掛金'},
      売上: '貸倒れは返品と違って販売の取消しではないので、当期の売上も減らしません。',
    },
    amountDistractors: {
      allowance:
        '前期末の債権に備えた貸倒引当金の残高で、当期に生じた売掛金には充てられません。',
      differenceFromAllowance:
        '売掛金と貸倒引当金の差額ですが、当期に生じた売掛金には引当金を充てず、全額を貸倒損失にします。',
      cost: '商品の原価ですが、回収できなくなった売掛金は売価で計上してあります。',
    },
    explanation: [
      '貸倒引当金は前期末にあった債権に備えたものなので、当期に生じた売掛金の貸倒れには使えません。',
      '¥{receivable}の全額を貸倒損失（費用の発生）として借方に、売掛金（資産の減少）を貸方に記入します。',
    ],
  }),

  defineQuestion({
    id: 'bad-debts-recovery-after-write-off',
    version: 1,
    parameters: {
      writtenOffAmount: createRange(160_000, 420_000, 10_000),
      recovery: createRange(20_000, 150_000, 5_000),
    },
    deriveValues: ({writtenOffAmount, recovery}) => ({
      remainder: writtenOffAmount - recovery,
      misreadAmount: deriveDigitErrors(recovery).misreadAmount,
    }),
    text: '前期に貸倒れとして処理した売掛金¥{writtenOffAmount}のうち、¥{recovery}が当期になって普通預金口座に振り込まれた。',
    entry: {
      debit: {普通預金: 'recovery'},
      credit: {償却債権取立益: 'recovery'},
    },
    accountDistractors: {
      売掛金:
        '売掛金は前期に貸倒れとして帳簿から消してあるので、あらためて減らしません。',
      貸倒引当金戻入: {confusedWith: '償却債権取立益'},
      貸倒損失:
        '前期の費用は決算で締め切られているので、当期に貸倒損失を取り消すことはできません。',
      貸倒引当金繰入:
        '貸倒引当金繰入は決算で貸倒れを見積もるときの費用で、債権の回収には使いません。',
    },
    amountDistractors: {
      writtenOffAmount:
        '前期に貸倒れとした全額ですが、記入するのは実際に回収した額だけです。',
      remainder: '回収できていない部分で、前期に処理済みなので仕訳は不要です。',
      misreadAmount: '回収した¥{recovery}の先頭の数字を読み違えた金額です。',
    },
    explanation: [
      '前期に貸倒れとした売掛金はもう帳簿にないので、回収した¥{recovery}は当期の収益とします。',
      '普通預金（資産の増加）を借方に、償却債権取立益（収益の発生）を貸方に記入します。',
    ],
  }),
];
