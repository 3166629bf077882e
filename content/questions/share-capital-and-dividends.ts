import {createRange, defineQuestion} from '../template';

export default [
  defineQuestion({
    id: 'share-capital-and-dividends-incorporation',
    version: 1,
    parameters: {
      shareCount: createRange(100, 400, 20),
      issuePrice: createRange(10_000, 50_000, 5_000),
      shiftMultiplier: [0.1, 10],
    },
    deriveValues: ({shareCount, issuePrice, shiftMultiplier}) => {
      const proceeds = issuePrice * shareCount;
      return {
        proceeds,
        halfProceeds: proceeds / 2,
        shiftedProceeds: proceeds * shiftMultiplier,
      };
    },
    text: '株式会社の設立にあたり、株式{shareCount}株を1株あたり¥{issuePrice}で発行し、全額の払込みを受けて普通預金とした。払込額は会社法の原則どおりに処理する。',
    entry: {debit: {普通預金: 'proceeds'}, credit: {資本金: 'proceeds'}},
    accountDistractors: {
      利益準備金: {confusedWith: '資本金'},
      繰越利益剰余金: {confusedWith: '資本金'},
      借入金:
        '株主からの払込みは返す義務のない出資なので、負債にはなりません。',
      当座預金: {confusedWith: '普通預金'},
    },
    amountDistractors: {
      issuePrice:
        '1株分の金額なので、発行した株式数（{shareCount}株）を掛けます。',
      halfProceeds:
        '払込額の半分ですが、会社法の原則では全額を資本金にします。',
      shiftedProceeds:
        '¥{issuePrice}に{shareCount}株を掛けるときに、桁を1つ間違えた金額です。',
    },
    explanation: [
      '株主から払い込まれたお金は会社の元手なので、原則として全額を資本金（純資産の増加）として貸方に記入します。',
      '{issuePrice} × {shareCount}株 = {proceeds}',
      '払込みで口座の残高が増えるので、借方は普通預金（資産の増加）です。',
    ],
  }),

  defineQuestion({
    id: 'share-capital-and-dividends-dividend-declared',
    version: 1,
    parameters: {
      retainedEarnings: createRange(2_000_000, 6_000_000, 100_000),
      dividend: createRange(300_000, 1_500_000, 20_000),
    },
    deriveValues: ({retainedEarnings, dividend}) => {
      const reserve = dividend / 10;
      return {
        reserve,
        appropriation: dividend + reserve,
        dividendLessReserve: dividend - reserve,
        unappropriatedEarnings: retainedEarnings - dividend - reserve,
      };
    },
    text: '株主総会で、繰越利益剰余金（残高¥{retainedEarnings}）から、¥{dividend}の配当と¥{reserve}の利益準備金の積立てを決議した。配当金は後日支払う。',
    entry: {
      debit: {繰越利益剰余金: 'appropriation'},
      credit: {未払配当金: 'dividend', 利益準備金: 'reserve'},
    },
    wrongEntries: [
      {
        debit: {繰越利益剰余金: 'dividend'},
        credit: {未払配当金: 'dividendLessReserve', 利益準備金: 'reserve'},
        note: '利益準備金は配当金とは別に積み立てるので、配当金からは差し引きません。',
      },
      {
        debit: {繰越利益剰余金: 'retainedEarnings'},
        credit: {
          未払配当金: 'dividend',
          利益準備金: 'reserve',
          資本金: 'unappropriatedEarnings',
        },
        note: '残高の全額を取り崩す場合の金額ですが、配当と積立てに使わない分は繰越利益剰余金のまま残します。',
      },
    ],
    accountDistractors: {
      資本金:
        '配当も利益準備金の積立ても蓄えた利益から行うので、元手である資本金は増減しません。',
      損益: {confusedWith: '繰越利益剰余金'},
      普通預金:
        '配当金を支払うのは後日なので、決議の時点では預金は減りません。',
    },
    explanation: [
      '配当と積立てに充てると決めた額だけ、繰越利益剰余金（純資産の減少）を借方に記入します。',
      '{dividend} + {reserve} = {appropriation}',
      '後日支払う配当金は未払配当金（負債の増加）、積み立てる額は利益準備金（純資産の増加）として貸方に記入します。',
    ],
  }),

  defineQuestion({
    id: 'share-capital-and-dividends-dividend-paid',
    version: 1,
    parameters: {
      shareCount: createRange(2_000, 9_000, 1_000),
      dividendPerShare: createRange(50, 200, 10),
    },
    deriveValues: ({shareCount, dividendPerShare}) => {
      const dividend = dividendPerShare * shareCount;
      const reserve = dividend / 10;
      return {
        dividend,
        reserve,
        dividendPlusReserve: dividend + reserve,
        dividendLessReserve: dividend - reserve,
      };
    },
    text: '株主総会で決議した配当（{shareCount}株、1株あたり¥{dividendPerShare}）を普通預金口座から支払った。決議の仕訳は、利益準備金¥{reserve}の積立てを含めて記帳済みである。',
    entry: {debit: {未払配当金: 'dividend'}, credit: {普通預金: 'dividend'}},
    accountDistractors: {
      繰越利益剰余金: {confusedWith: '未払配当金'},
      利益準備金:
        '利益準備金は決議のときに積立て済みで、配当金の支払いでは増減しません。',
      資本金: '配当は利益の分配なので、元手である資本金は減りません。',
      支払利息:
        '配当は株主への利益の分配であり、借入れの利息のような費用ではありません。',
    },
    amountDistractors: {
      reserve: '利益準備金として会社に残す額で、株主に支払う額ではありません。',
      dividendPlusReserve:
        '利益準備金を加えた金額ですが、積み立てた額は株主には支払いません。',
      dividendLessReserve:
        '利益準備金は配当金とは別に積み立てるので、支払額からは差し引きません。',
    },
    explanation: [
      '配当金は、決議のときに未払配当金（負債）として計上してあります。',
      '{dividendPerShare} × {shareCount}株 = {dividend}',
      '支払いで義務がなくなるので未払配当金（負債の減少）を借方に、普通預金（資産の減少）を貸方に記入します。',
    ],
  }),
];
