import {createRange, defineQuestion, type QuestionTemplate} from '../template';

/** The fields of a capitalized-lease question that differ between editions. */
interface LeaseQuestionOptions extends Pick<
  QuestionTemplate,
  'id' | 'version' | 'isRemovedIn2027' | 'replaces' | 'text'
> {
  readonly assetAccount: string;
  readonly liabilityAccount: string;
  /** The term that `text` uses for the lease payments net of interest. */
  readonly principalLabel: string;
}

const TERMS_2022 = {
  assetAccount: 'リース資産',
  liabilityAccount: 'リース債務',
  principalLabel: '見積現金購入価額',
};
const TERMS_2027 = {
  assetAccount: '使用権資産',
  liabilityAccount: 'リース負債',
  principalLabel: 'リース料の現在価値',
};

/** Total payments always exceed ¥3,000,000, the threshold of the low-value exemption. */
const CAPITALIZED_LEASE_PARAMETERS = {
  leaseYears: [4, 5, 6],
  annualPrincipal: createRange(800_000, 1_800_000, 50_000),
  annualInterest: createRange(60_000, 130_000, 10_000),
};

function createCommencementQuestion({
  assetAccount,
  liabilityAccount,
  principalLabel,
  ...templateFields
}: LeaseQuestionOptions): QuestionTemplate {
  return defineQuestion({
    ...templateFields,
    parameters: {
      ...CAPITALIZED_LEASE_PARAMETERS,
      isInterestIncluded: [true, false],
    },
    firstVariant: {isInterestIncluded: true},
    deriveValues: ({
      leaseYears,
      annualPrincipal,
      annualInterest,
      isInterestIncluded,
    }) => {
      const annualPayment = annualPrincipal + annualInterest;
      const principal = annualPrincipal * leaseYears;
      const totalPayments = annualPayment * leaseYears;
      return {
        annualPayment,
        principal,
        totalPayments,
        totalInterest: totalPayments - principal,
        method: isInterestIncluded ? '利子込み法' : '利子抜き法',
        otherMethod: isInterestIncluded ? '利子抜き法' : '利子込み法',
        measurementBasis: isInterestIncluded
          ? '利息相当額を含むリース料の総額'
          : `利息相当額を含まない${principalLabel}`,
        recognizedAmount: isInterestIncluded ? totalPayments : principal,
        otherMethodAmount: isInterestIncluded ? principal : totalPayments,
      };
    },
    entry: {
      debit: {[assetAccount]: 'recognizedAmount'},
      credit: {[liabilityAccount]: 'recognizedAmount'},
    },
    accountDistractors: {
      支払リース料: {confusedWith: assetAccount},
      支払利息:
        '利子込み法でも利子抜き法でも、リースを開始した日に支払利息は計上しません。',
      未払利息:
        '未払利息は経過した期間の利息を表す負債で、リースを開始した日には生じていません。',
      普通預金:
        'リース料は後払いなので、リースを開始した日には預金は減りません。',
      買掛金: `リース料を支払う義務は商品の仕入代金ではないので、${liabilityAccount}で記録します。`,
      減価償却費:
        '減価償却は使用した期間に応じて行うので、リースを開始した日には計上しません。',
    },
    amountDistractors: {
      otherMethodAmount:
        '{otherMethod}の金額ですが、{method}では{measurementBasis}で計上します。',
      annualPayment:
        '1年分のリース料ですが、計上するのは{measurementBasis}です。',
      totalInterest:
        '利息相当額だけの金額ですが、計上するのは{measurementBasis}です。',
    },
    explanation: [
      '{method}では、{measurementBasis}で資産と負債を計上します。',
      '総額 {annualPayment} × {leaseYears}年 = {totalPayments}',
      '利息相当額 {totalPayments} − {principal} = {totalInterest}',
      '計上額 = {recognizedAmount}',
      `機械をリース期間にわたって使えるので${assetAccount}（資産の増加）を借方に、リース料を支払う義務を負うので${liabilityAccount}（負債の増加）を貸方に記入します。`,
    ],
  });
}

function createYearEndQuestion({
  assetAccount,
  liabilityAccount,
  principalLabel,
  ...templateFields
}: LeaseQuestionOptions): QuestionTemplate {
  const contraAccount = `${assetAccount}減価償却累計額`;
  return defineQuestion({
    ...templateFields,
    parameters: CAPITALIZED_LEASE_PARAMETERS,
    deriveValues: ({leaseYears, annualPrincipal, annualInterest}) => {
      const annualPayment = annualPrincipal + annualInterest;
      const totalInterest = annualInterest * leaseYears;
      return {
        annualPayment,
        totalInterest,
        principal: annualPrincipal * leaseYears,
        paymentLessTotalInterest: annualPayment - totalInterest,
        paymentPlusInterest: annualPayment + annualInterest,
      };
    },
    entry: {
      debit: {
        [liabilityAccount]: 'annualPrincipal',
        支払利息: 'annualInterest',
        減価償却費: 'annualPrincipal',
      },
      credit: {普通預金: 'annualPayment', [contraAccount]: 'annualPrincipal'},
    },
    wrongEntries: [
      {
        debit: {
          [liabilityAccount]: 'paymentLessTotalInterest',
          支払利息: 'totalInterest',
          減価償却費: 'annualPrincipal',
        },
        credit: {普通預金: 'annualPayment', [contraAccount]: 'annualPrincipal'},
        note: '{leaseYears}年分の利息をすべて当期の費用にした場合の金額ですが、当期に配分するのは1年分です。',
      },
      {
        debit: {
          [liabilityAccount]: 'annualPayment',
          支払利息: 'annualInterest',
          減価償却費: 'annualPrincipal',
        },
        credit: {
          普通預金: 'paymentPlusInterest',
          [contraAccount]: 'annualPrincipal',
        },
        note: '利息はリース料¥{annualPayment}に含まれているので、支払額には上乗せしません。',
      },
    ],
    accountDistractors: {
      支払リース料: {confusedWith: liabilityAccount},
      [assetAccount]: `間接法では${assetAccount}を直接減らさず、償却した額を${contraAccount}に記録します。`,
      未払利息:
        '当期分の利息は決算日にリース料の一部として支払っているので、未払いの利息は残りません。',
    },
    explanation: [
      `利子抜き法では、リース料の総額と${principalLabel}の差額を利息として各期に配分します。`,
      '利息 ({annualPayment} × {leaseYears}年 − {principal}) ÷ {leaseYears}年 = {annualInterest}',
      '返済額 {annualPayment} − {annualInterest} = {annualPrincipal}',
      `支払額を普通預金（資産の減少）として貸方に記入し、借方は${liabilityAccount}（負債の減少）と支払利息（費用の発生）に分けます。`,
      `資産は利息を除いた額で計上してあるので、その1年分の償却額を借方の減価償却費と貸方の${contraAccount}に記入します。`,
      '償却額 {principal} ÷ {leaseYears}年 = {annualPrincipal}',
    ],
  });
}

export default [
  createCommencementQuestion({
    ...TERMS_2022,
    id: 'leases-finance-commencement',
    version: 1,
    isRemovedIn2027: true,
    text: '機械を借りるファイナンス・リース（期間{leaseYears}年、年額¥{annualPayment}の後払い、見積現金購入価額¥{principal}）を開始し、{method}で処理した。',
  }),

  createYearEndQuestion({
    ...TERMS_2022,
    id: 'leases-finance-year-end',
    version: 1,
    isRemovedIn2027: true,
    text: '期首に利子抜き法で計上したファイナンス・リース（期間{leaseYears}年、見積現金購入価額¥{principal}）の年額リース料¥{annualPayment}を決算日に普通預金口座から支払い、リース期間で減価償却（残存価額ゼロ、間接法）した。利息の配分と償却は定額法による。',
  }),

  defineQuestion({
    id: 'leases-operating-payment',
    version: 1,
    isRemovedIn2027: true,
    parameters: {
      leaseYears: [2, 3, 4],
      monthlyPayment: createRange(30_000, 90_000, 5_000),
      paidMonths: [1, 2, 3, 6],
    },
    deriveValues: ({leaseYears, monthlyPayment, paidMonths}) => ({
      payment: monthlyPayment * paidMonths,
      annualPayment: monthlyPayment * 12,
      totalPayments: monthlyPayment * 12 * leaseYears,
      monthlyPaymentForOneYearTerm: monthlyPayment * leaseYears,
    }),
    text: '車両のオペレーティング・リース（期間{leaseYears}年、リース料は総額¥{totalPayments}で毎月均等）について、当期の{paidMonths}か月分が普通預金口座から引き落とされた。',
    entry: {debit: {支払リース料: 'payment'}, credit: {普通預金: 'payment'}},
    accountDistractors: {
      リース債務: {confusedWith: '支払リース料'},
      リース資産: {confusedWith: '支払リース料'},
      車両運搬具:
        '車両は借りているだけで購入していないので、車両運搬具には計上しません。',
      支払利息:
        'オペレーティング・リースでは、リース料から利息相当額を区分しません。',
      減価償却費:
        'オペレーティング・リースでは資産を計上しないので、減価償却も行いません。',
      当座預金: {confusedWith: '普通預金'},
    },
    amountDistractors: {
      totalPayments:
        'リース期間全体の総額ですが、記入するのは今回の{paidMonths}か月分だけです。',
      annualPayment:
        '1年分のリース料ですが、引き落とされたのは{paidMonths}か月分です。',
      monthlyPaymentForOneYearTerm:
        '総額を12で割った金額ですが、{leaseYears}年分の総額から{paidMonths}か月分を求めます。',
    },
    explanation: [
      'オペレーティング・リース取引は通常の賃貸借として処理し、リース資産やリース債務を計上しません。',
      '{totalPayments} ÷ {leaseYears}年 × {paidMonths}か月 ÷ 12か月 = {payment}',
      'この額を支払リース料（費用の発生）として借方に、普通預金（資産の減少）として貸方に記入します。',
    ],
  }),

  createCommencementQuestion({
    ...TERMS_2027,
    id: 'leases-right-of-use-commencement',
    version: 1,
    replaces: 'leases-finance-commencement',
    text: '機械を借りるリース（期間{leaseYears}年、年額¥{annualPayment}の後払い、リース料の現在価値¥{principal}）を開始し、{method}で処理した。少額リースではない。',
  }),

  createYearEndQuestion({
    ...TERMS_2027,
    id: 'leases-right-of-use-year-end',
    version: 1,
    replaces: 'leases-finance-year-end',
    text: '期首に利子抜き法で計上したリース（期間{leaseYears}年、開始時のリース料の現在価値¥{principal}）の年額リース料¥{annualPayment}を決算日に普通預金口座から支払い、リース期間で減価償却（残存価額ゼロ、間接法）した。利息の配分と償却は定額法による。',
  }),

  defineQuestion({
    id: 'leases-short-term-payment',
    version: 1,
    replaces: 'leases-operating-payment',
    parameters: {
      quantity: createRange(4, 20),
      monthlyUnitPayment: createRange(4_000, 9_000, 500),
      leaseMonths: [6, 8, 9, 10],
      paidMonths: [2, 3],
    },
    deriveValues: ({
      quantity,
      monthlyUnitPayment,
      leaseMonths,
      paidMonths,
    }) => ({
      payment: monthlyUnitPayment * quantity * paidMonths,
      monthlyPayment: monthlyUnitPayment * quantity,
      unitPayment: monthlyUnitPayment * paidMonths,
      totalPayments: monthlyUnitPayment * quantity * leaseMonths,
    }),
    constraints: {
      hasEqualInstallments: ({leaseMonths, paidMonths}) =>
        leaseMonths % paidMonths === 0,
    },
    text: '期間{leaseMonths}か月で借りたパソコン{quantity}台（1台あたり月額¥{monthlyUnitPayment}）の当期{paidMonths}か月分のリース料を普通預金口座から支払った。短期リースとして、資産と負債は計上していない。',
    entry: {debit: {支払リース料: 'payment'}, credit: {普通預金: 'payment'}},
    accountDistractors: {
      リース負債: {confusedWith: '支払リース料'},
      使用権資産: {confusedWith: '支払リース料'},
      備品: 'パソコンは借りているだけで購入していないので、備品には計上しません。',
      支払利息:
        '短期リースの簡便な処理では、リース料から利息相当額を区分しません。',
      減価償却費: '使用権資産を計上していないので、減価償却は行いません。',
      当座預金: {confusedWith: '普通預金'},
    },
    amountDistractors: {
      totalPayments:
        'リース期間全体の総額ですが、記入するのは今回の{paidMonths}か月分だけです。',
      monthlyUnitPayment:
        '1台の1か月分のリース料なので、台数と月数を掛けます。',
      monthlyPayment:
        '1か月分のリース料ですが、支払ったのは{paidMonths}か月分です。',
      unitPayment:
        '1台分のリース料なので、借りている台数（{quantity}台）を掛けます。',
    },
    explanation: [
      '期間が12か月以内の短期リースは、使用権資産とリース負債を計上せず、リース料を費用として処理できます。',
      '{monthlyUnitPayment} × {quantity}台 × {paidMonths}か月 = {payment}',
      'この額を支払リース料（費用の発生）として借方に、普通預金（資産の減少）として貸方に記入します。',
    ],
  }),
];
