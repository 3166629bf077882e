import {deriveDigitErrors, DIGIT_ERROR_NOTES} from '../digitErrors';
import {createRange, defineQuestion} from '../template';

export default [
  defineQuestion({
    id: 'branch-accounting-interbranch-payment',
    version: 1,
    parameters: {
      amount: createRange(140_000, 880_000, 10_000),
      payingBranch: ['仙台', '横浜', '神戸'],
      debtorBranch: ['札幌', '金沢', '福岡'],
    },
    deriveValues: ({amount}) => deriveDigitErrors(amount),
    text: '{payingBranch}支店は、{debtorBranch}支店の買掛金¥{amount}を自店の普通預金口座から支払い、自店の帳簿に記帳した。当社は本店集中計算制度を採用している。',
    entry: {debit: {本店: 'amount'}, credit: {普通預金: 'amount'}},
    accountDistractors: {
      支店: '本店集中計算制度では、支店どうしの取引も本店との取引とみなすので、相手の支店の勘定は使いません。',
      買掛金:
        '買掛金を減らすのは{debtorBranch}支店の帳簿で、{payingBranch}支店の買掛金は減りません。',
      立替金: '同じ会社の中での立替えは、立替金ではなく本店勘定で記録します。',
      貸付金:
        '同じ会社の中での貸し借りは、貸付金ではなく本店勘定で記録します。',
      仕入: '仕入は{debtorBranch}支店が商品を受け取ったときに計上済みなので、代金の支払時には計上しません。',
      当座預金: {confusedWith: '普通預金'},
    },
    amountDistractors: DIGIT_ERROR_NOTES,
    explanation: [
      '本店集中計算制度では、支店どうしの取引を、それぞれの支店が本店と取引したものとして記帳します。',
      '{payingBranch}支店は本店のために¥{amount}を支払ったと考え、本店勘定を借方に、普通預金（資産の減少）を貸方に記入します。',
      '買掛金の減少は、{debtorBranch}支店が自店の帳簿に記入します。',
    ],
  }),

  defineQuestion({
    id: 'branch-accounting-branch-profit',
    version: 1,
    parameters: {
      grossProfit: createRange(2_800_000, 5_600_000, 100_000),
      operatingExpenses: createRange(1_500_000, 2_450_000, 50_000),
      nonOperatingAmount: createRange(40_000, 180_000, 10_000),
      isNonOperatingRevenue: [true, false],
    },
    deriveValues: ({
      grossProfit,
      operatingExpenses,
      nonOperatingAmount,
      isNonOperatingRevenue,
    }) => {
      const operatingProfit = grossProfit - operatingExpenses;
      const adjustment = isNonOperatingRevenue
        ? nonOperatingAmount
        : -nonOperatingAmount;
      return {
        operatingProfit,
        nonOperatingLabel: isNonOperatingRevenue ? '営業外収益' : '営業外費用',
        operator: isNonOperatingRevenue ? '+' : '−',
        profit: operatingProfit + adjustment,
        profitWithReversedSign: operatingProfit - adjustment,
      };
    },
    text: '資本振替に先立ち、本店は支店の純損益を計上した（総合損益勘定は設けない）。支店の損益は、売上総利益¥{grossProfit}、販売費及び一般管理費¥{operatingExpenses}、{nonOperatingLabel}¥{nonOperatingAmount}だけである。',
    entry: {debit: {支店: 'profit'}, credit: {損益: 'profit'}},
    accountDistractors: {
      本店: {confusedWith: '支店'},
      繰越利益剰余金:
        '繰越利益剰余金へ振り替えるのは、本店と支店の損益を合算して会社全体の純利益を求めた後です。',
      売上: '支店の収益と費用は支店の帳簿で締め切るので、本店は差額の純損益だけを受け入れます。',
      現金: '利益を帳簿の上で受け入れるだけで、支店から送金を受けたわけではありません。',
      未収入金:
        '支店は同じ会社の一部なので、支店の利益は未収入金ではなく支店勘定に記入します。',
      資本金:
        '資本金は株主が払い込んだ元手なので、支店が利益を上げても増えません。',
    },
    amountDistractors: {
      grossProfit:
        '売上総利益ですが、本店が受け入れるのは、すべての収益と費用を加減した純利益です。',
      operatingProfit:
        '営業利益の金額で、{nonOperatingLabel}¥{nonOperatingAmount}が計算から抜けています。',
      profitWithReversedSign:
        '{nonOperatingLabel}の足し引きを逆にした金額で、収益は利益に加え、費用は利益から差し引きます。',
    },
    explanation: [
      '会社全体の利益を求めるため、本店は支店の純利益を損益勘定の貸方に受け入れます。',
      '{grossProfit} − {operatingExpenses} {operator} {nonOperatingAmount} = {profit}',
      '利益の分だけ支店の純資産が増えるので、支店への投資額を表す支店勘定を借方に記入します。',
    ],
  }),
];
