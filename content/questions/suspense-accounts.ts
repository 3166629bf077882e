import {deriveDigitErrors, DIGIT_ERROR_NOTES} from '../digitErrors';
import {createRange, defineQuestion} from '../template';

export default [
  defineQuestion({
    id: 'suspense-accounts-travel-advance-paid',
    version: 1,
    parameters: {amount: createRange(20_000, 160_000, 5_000)},
    firstVariant: {amount: 60_000},
    deriveValues: ({amount}) => deriveDigitErrors(amount),
    text: '来週出張する従業員に、交通費と宿泊費の概算額¥{amount}を現金で渡した。過不足は帰社後に精算する。',
    entry: {debit: {仮払金: 'amount'}, credit: {現金: 'amount'}},
    accountDistractors: {
      旅費交通費: {confusedWith: '仮払金'},
      前払金: {confusedWith: '仮払金'},
      仮受金: {confusedWith: '仮払金'},
      従業員立替金:
        '出張の旅費は会社が負担するもので、従業員の負担分を立て替えたわけではありません。',
    },
    amountDistractors: DIGIT_ERROR_NOTES,
    explanation: [
      '概算で渡した¥{amount}は、実際に使う金額がまだ確定していないので、精算するまで費用にしません。',
      '仮払金（資産の増加）を借方に、渡した現金（資産の減少）を貸方に記入します。',
    ],
  }),

  defineQuestion({
    id: 'suspense-accounts-travel-advance-settled',
    version: 1,
    parameters: {
      advance: createRange(50_000, 100_000, 10_000),
      fares: createRange(14_200, 38_600, 200),
      nightlyRate: createRange(8_000, 13_000, 500),
      nightCount: [2, 3, 4],
    },
    deriveValues: ({advance, fares, nightlyRate, nightCount}) => {
      const expense = fares + nightlyRate * nightCount;
      return {
        expense,
        refund: advance - expense,
        expenseWithOneNight: fares + nightlyRate,
        refundWithOneNight: advance - fares - nightlyRate,
        refundWithoutLodging: advance - fares,
      };
    },
    constraints: {
      isRefundRealistic: ({refund, advance}) =>
        refund >= 1_000 && refund <= advance / 4,
    },
    text: '旅費概算額¥{advance}を渡していた従業員が帰社し、電車代¥{fares}と宿泊費{nightCount}泊分（1泊¥{nightlyRate}）の支払いを報告した。残額は現金で受け取った。',
    entry: {
      debit: {旅費交通費: 'expense', 現金: 'refund'},
      credit: {仮払金: 'advance'},
    },
    wrongEntries: [
      {
        debit: {旅費交通費: 'expenseWithOneNight', 現金: 'refundWithOneNight'},
        credit: {仮払金: 'advance'},
        note: '宿泊費を1泊分で計算した場合の金額ですが、支払ったのは{nightCount}泊分です。',
      },
      {
        debit: {旅費交通費: 'fares', 現金: 'refundWithoutLodging'},
        credit: {仮払金: 'advance'},
        note: '電車代だけで精算した場合の金額ですが、出張の宿泊費も旅費交通費に含めます。',
      },
    ],
    accountDistractors: {
      仮受金:
        '先に渡した概算額（仮払金）の精算なので、内容不明の入金を記録する仮受金は使いません。',
      前払金: {confusedWith: '仮払金'},
      未払金:
        '旅費は渡してあった概算額で足りているので、後で支払う金額はありません。',
    },
    explanation: [
      '旅費が確定したので、概算額を渡したときの仮払金（資産の減少）を全額、貸方に記入します。',
      '旅費 {fares} + {nightlyRate} × {nightCount}泊 = {expense}',
      '残額 {advance} − {expense} = {refund}',
      '電車代と宿泊費は旅費交通費（費用の発生）、返された残額は現金（資産の増加）として借方に記入します。',
    ],
  }),

  defineQuestion({
    id: 'suspense-accounts-unidentified-receipt',
    version: 1,
    parameters: {amount: createRange(42_000, 398_000, 2_000)},
    deriveValues: ({amount}) => deriveDigitErrors(amount),
    text: '普通預金口座に¥{amount}の振込みがあった。何の入金かわからないため、いったん記帳したうえで営業担当者に確認することにした。',
    entry: {debit: {普通預金: 'amount'}, credit: {仮受金: 'amount'}},
    accountDistractors: {
      現金過不足: {confusedWith: '仮受金'},
      前受金: {confusedWith: '仮受金'},
      仮払金: {confusedWith: '仮受金'},
      売掛金:
        '掛け代金の回収かどうかはまだわからないので、売掛金は減らしません。',
    },
    amountDistractors: DIGIT_ERROR_NOTES,
    explanation: [
      '内容がわからなくても口座の残高は¥{amount}増えているので、普通預金（資産の増加）を借方に記入します。',
      '貸方は、内容が判明して正しい勘定に振り替えるまで、仮受金（負債の増加）としておきます。',
    ],
  }),

  defineQuestion({
    id: 'suspense-accounts-receipt-identified',
    version: 1,
    parameters: {
      receipt: createRange(320_000, 780_000, 10_000),
      orderPrice: createRange(100_000, 300_000, 50_000),
      depositPercent: [10, 20, 30],
    },
    deriveValues: ({receipt, orderPrice, depositPercent}) => {
      const deposit = (orderPrice * depositPercent) / 100;
      return {
        deposit,
        collection: receipt - deposit,
        receiptLessOrderPrice: receipt - orderPrice,
        receiptPlusDeposit: receipt + deposit,
      };
    },
    text: '内容不明のまま記帳していた振込入金¥{receipt}は、来月引き渡す商品の代金¥{orderPrice}の{depositPercent}%にあたる手付金と、掛け代金の回収額であると判明した。',
    entry: {
      debit: {仮受金: 'receipt'},
      credit: {売掛金: 'collection', 前受金: 'deposit'},
    },
    wrongEntries: [
      {
        debit: {仮受金: 'receipt'},
        credit: {売掛金: 'receiptLessOrderPrice', 前受金: 'orderPrice'},
        note: '商品代金の全額を手付金とした場合の金額ですが、手付金は代金の{depositPercent}%です。',
      },
      {
        debit: {仮受金: 'receiptPlusDeposit'},
        credit: {売掛金: 'receipt', 前受金: 'deposit'},
        note: '手付金は入金額¥{receipt}に含まれているので、上乗せしません。',
      },
    ],
    accountDistractors: {
      普通預金:
        '普通預金は入金があったときに増やしてあるので、内容が判明した時点では増減しません。',
      売上: '掛け代金の分は販売時に計上済みで、手付金の分は商品の引渡し前なので、どちらも売上にはしません。',
      仮払金: {confusedWith: '仮受金'},
    },
    explanation: [
      '入金の内容が判明したので、仮受金（負債の減少）を全額、借方に記入して正しい勘定に振り替えます。',
      '手付金 {orderPrice} × {depositPercent}% = {deposit}',
      '回収額 {receipt} − {deposit} = {collection}',
      '引渡し前に受け取った手付金は前受金（負債の増加）、回収額は売掛金（資産の減少）として貸方に記入します。',
    ],
  }),
];
