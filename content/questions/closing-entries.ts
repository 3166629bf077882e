import {createRange, defineQuestion} from '../template';

export default [
  defineQuestion({
    id: 'closing-entries-cost-of-goods-sold',
    version: 1,
    parameters: {
      openingInventory: createRange(180_000, 560_000, 10_000),
      purchases: createRange(2_400_000, 6_800_000, 100_000),
      closingInventory: createRange(180_000, 560_000, 10_000),
    },
    deriveValues: ({openingInventory, purchases, closingInventory}) => ({
      goodsAvailable: openingInventory + purchases,
      costOfGoodsSold: openingInventory + purchases - closingInventory,
    }),
    text: '決算で、期首商品棚卸高¥{openingInventory}、当期商品仕入高¥{purchases}、期末商品棚卸高¥{closingInventory}をもとに、仕入勘定で売上原価を算定した。同じ勘定は相殺しない。',
    entry: {
      debit: {仕入: 'openingInventory', 繰越商品: 'closingInventory'},
      credit: {繰越商品: 'openingInventory', 仕入: 'closingInventory'},
    },
    wrongEntries: [
      {
        debit: {仕入: 'openingInventory', 繰越商品: 'costOfGoodsSold'},
        credit: {繰越商品: 'openingInventory', 仕入: 'costOfGoodsSold'},
        note: '売上原価の額ですが、これは振替えの結果として仕入勘定に残るもので、この仕訳には記入しません。',
      },
      {
        debit: {売上原価: 'goodsAvailable', 繰越商品: 'closingInventory'},
        credit: {
          繰越商品: 'openingInventory',
          仕入: 'purchases',
          売上原価: 'closingInventory',
        },
        note: '当期商品仕入高はすでに仕入勘定に記入してあるので、振り替える額には含めません。',
      },
    ],
    accountDistractors: {
      売上原価: '仕入勘定で算定する方法なので、売上原価勘定は使いません。',
      売上: '売上は販売価格を記録する収益の勘定で、売上原価の算定では増減しません。',
      損益: '仕入の残高を損益に振り替えるのは、売上原価を算定した後の決算振替です。',
      貯蔵品:
        '貯蔵品は未使用の切手や収入印紙の勘定で、売れ残った商品は繰越商品です。',
    },
    explanation: [
      'まず期首の在庫¥{openingInventory}を当期の原価に加えるため、仕入を借方に、繰越商品を貸方に記入します。',
      '次に売れ残った期末の在庫¥{closingInventory}を原価から除くため、繰越商品を借方に、仕入を貸方に記入します。',
      'その結果、仕入勘定の残高が売上原価になります。',
      '{openingInventory} + {purchases} − {closingInventory} = {costOfGoodsSold}',
    ],
  }),

  defineQuestion({
    id: 'closing-entries-unused-stamps',
    version: 1,
    parameters: {
      purchasedRevenueStamps: createRange(30_000, 80_000, 2_000),
      unusedRevenueStamps: createRange(3_000, 14_000, 1_000),
      purchasedPostage: createRange(16_500, 44_000, 5_500),
      unusedPostage: createRange(1_100, 6_600, 1_100),
    },
    deriveValues: ({
      purchasedRevenueStamps,
      unusedRevenueStamps,
      purchasedPostage,
      unusedPostage,
    }) => {
      const purchasedTotal = purchasedRevenueStamps + purchasedPostage;
      const unusedTotal = unusedRevenueStamps + unusedPostage;
      return {
        purchasedTotal,
        unusedTotal,
        usedRevenueStamps: purchasedRevenueStamps - unusedRevenueStamps,
        usedPostage: purchasedPostage - unusedPostage,
        usedTotal: purchasedTotal - unusedTotal,
      };
    },
    text: '決算で、購入時に費用とした収入印紙¥{purchasedRevenueStamps}（使用額¥{usedRevenueStamps}）と郵便切手¥{purchasedPostage}（使用額¥{usedPostage}）について、必要な振替えを行った。',
    entry: {
      debit: {貯蔵品: 'unusedTotal'},
      credit: {租税公課: 'unusedRevenueStamps', 通信費: 'unusedPostage'},
    },
    wrongEntries: [
      {
        debit: {貯蔵品: 'usedTotal'},
        credit: {租税公課: 'usedRevenueStamps', 通信費: 'usedPostage'},
        note: '使用した分は当期の費用のまま残し、未使用の分だけを振り替えます。',
      },
      {
        debit: {貯蔵品: 'purchasedTotal'},
        credit: {
          租税公課: 'purchasedRevenueStamps',
          通信費: 'purchasedPostage',
        },
        note: '購入した額のすべてではなく、使用した分を差し引いた残りを振り替えます。',
      },
    ],
    accountDistractors: {
      消耗品費:
        '収入印紙は租税公課、郵便切手は通信費から貯蔵品に振り替えるので、消耗品費は使いません。',
      繰越商品:
        '繰越商品は販売する商品の在庫の勘定で、自社で使う切手や収入印紙は貯蔵品です。',
      現金: '代金の支払いは購入時に記帳済みで、未使用の切手や収入印紙も現金には含めません。',
    },
    explanation: [
      '未使用の分は当期の費用から除くため、収入印紙は租税公課、郵便切手は通信費の貸方に記入します。',
      '収入印紙 {purchasedRevenueStamps} − {usedRevenueStamps} = {unusedRevenueStamps}',
      '郵便切手 {purchasedPostage} − {usedPostage} = {unusedPostage}',
      'どちらも次期に使えるので、合計額を貯蔵品（資産の増加）として借方に記入します。',
      '{unusedRevenueStamps} + {unusedPostage} = {unusedTotal}',
    ],
  }),

  defineQuestion({
    id: 'closing-entries-revenue-transfer',
    version: 1,
    parameters: {
      sales: createRange(3_200_000, 9_400_000, 100_000),
      commission: createRange(120_000, 480_000, 10_000),
      unearnedCommission: createRange(20_000, 90_000, 10_000),
    },
    deriveValues: ({sales, commission, unearnedCommission}) => ({
      revenue: sales + commission,
      revenuePlusUnearned: sales + commission + unearnedCommission,
      commissionLessUnearned: commission - unearnedCommission,
      revenueLessUnearned: sales + commission - unearnedCommission,
    }),
    text: '決算整理後の残高は、売上¥{sales}、受取手数料¥{commission}、前受手数料¥{unearnedCommission}である。このうち収益の勘定について決算振替仕訳を行った。',
    entry: {
      debit: {売上: 'sales', 受取手数料: 'commission'},
      credit: {損益: 'revenue'},
    },
    wrongEntries: [
      {
        debit: {
          売上: 'sales',
          受取手数料: 'commission',
          前受手数料: 'unearnedCommission',
        },
        credit: {損益: 'revenuePlusUnearned'},
        note: '前受手数料は収益ではなく負債なので、損益に振り替えず次期へ繰り越します。',
      },
      {
        debit: {売上: 'sales', 受取手数料: 'commissionLessUnearned'},
        credit: {損益: 'revenueLessUnearned'},
        note: '前受分¥{unearnedCommission}は決算整理で受取手数料から除いてあるので、もう一度は差し引きません。',
      },
    ],
    accountDistractors: {
      繰越利益剰余金: {confusedWith: '損益'},
      資本金:
        '資本金は株主が払い込んだ元手の勘定で、収益の振替先ではありません。',
    },
    explanation: [
      '収益の勘定は貸方残高なので、売上と受取手数料を借方に記入して残高をゼロにし、合計額を損益の貸方に集めます。',
      '{sales} + {commission} = {revenue}',
      '前受手数料は負債なので、振り替えずに次期へ繰り越します。',
    ],
  }),

  defineQuestion({
    id: 'closing-entries-net-income-transfer',
    version: 1,
    parameters: {
      revenue: createRange(6_000_000, 9_800_000, 100_000),
      pretaxIncome: createRange(400_000, 1_900_000, 50_000),
      isTaxDeductedTwice: [true, false],
    },
    deriveValues: ({revenue, pretaxIncome, isTaxDeductedTwice}) => {
      const incomeTaxes = (pretaxIncome * 30) / 100;
      return {
        incomeTaxes,
        expenses: revenue - pretaxIncome,
        netIncome: pretaxIncome - incomeTaxes,
        wrongNetIncome: isTaxDeductedTwice
          ? pretaxIncome - incomeTaxes * 2
          : pretaxIncome + incomeTaxes,
        errorDescription: isTaxDeductedTwice ? '二重に差し引いた' : '足した',
      };
    },
    text: '収益¥{revenue}、法人税等¥{incomeTaxes}、その他の費用¥{expenses}は損益勘定に振替済みである。損益勘定の残高を適切な勘定に振り替えた。',
    entry: {debit: {損益: 'netIncome'}, credit: {繰越利益剰余金: 'netIncome'}},
    accountDistractors: {
      資本金: {confusedWith: '繰越利益剰余金'},
      利益準備金:
        '利益準備金は配当の際に積み立てる勘定で、当期純利益の振替先ではありません。',
      '法人税、住民税及び事業税':
        '法人税等はすでに損益勘定に振り替えてあるので、残高はありません。',
      未払配当金:
        '未払配当金は配当を決議したときに計上するもので、決算振替では使いません。',
    },
    amountDistractors: {
      pretaxIncome:
        '税引前の利益なので、さらに法人税等¥{incomeTaxes}を差し引きます。',
      wrongNetIncome:
        '法人税等を{errorDescription}金額ですが、当期純利益は税引前の利益¥{pretaxIncome}から¥{incomeTaxes}を差し引いた額です。',
      revenue:
        '収益の総額ではなく、費用と法人税等を差し引いた残りを振り替えます。',
    },
    explanation: [
      '収益から費用と法人税等を差し引いた当期純利益が、損益勘定の貸方残高になっています。',
      '{revenue} − {expenses} − {incomeTaxes} = {netIncome}',
      '損益を借方に記入して残高をゼロにし、同額を繰越利益剰余金（純資産の増加）として貸方に記入します。',
    ],
  }),
];
