import {deriveDigitErrors, DIGIT_ERROR_NOTES} from '../digitErrors';
import {createRange, defineQuestion} from '../template';

export default [
  defineQuestion({
    id: 'loans-repayment-with-daily-interest',
    version: 1,
    parameters: {
      // Multiples of 365 make the interest an integer for every dayCount.
      principal: createRange(730_000, 5_840_000, 730_000),
      ratePercent: createRange(1.5, 4, 0.5),
      dayCount: createRange(60, 240, 10),
    },
    deriveValues: ({principal, ratePercent, dayCount}) => {
      const annualInterest = (principal * ratePercent) / 100;
      const interest = (annualInterest * dayCount) / 365;
      return {
        annualInterest,
        interest,
        payment: principal + interest,
        principalPlusAnnualInterest: principal + annualInterest,
        principalLessInterest: principal - interest,
      };
    },
    text: '当期に借り入れた¥{principal}を、{dayCount}日分の利息（年利率{ratePercent}%、1年を365日とする日割計算）とともに普通預金口座から返済した。',
    entry: {
      debit: {借入金: 'principal', 支払利息: 'interest'},
      credit: {普通預金: 'payment'},
    },
    wrongEntries: [
      {
        debit: {借入金: 'principal', 支払利息: 'annualInterest'},
        credit: {普通預金: 'principalPlusAnnualInterest'},
        note: '利息を1年分で計算した場合の金額ですが、借りていたのは{dayCount}日間です。',
      },
      {
        debit: {借入金: 'principalLessInterest', 支払利息: 'interest'},
        credit: {普通預金: 'principal'},
        note: '利息は元金¥{principal}に加えて支払うので、元金からは差し引きません。',
      },
    ],
    accountDistractors: {
      貸付金: {confusedWith: '借入金'},
      受取利息: {confusedWith: '支払利息'},
      未払利息:
        '未払利息は決算で計上する勘定で、当期中に借りて支払いまで済んだ利息には使いません。',
    },
    explanation: [
      '返済した元金は借入金（負債の減少）、借りていた日数分の利息は支払利息（費用の発生）として借方に記入します。',
      '{principal} × {ratePercent}% × {dayCount}日 ÷ 365日 = {interest}',
      '元金と利息の合計を支払うので、その額を普通預金（資産の減少）として貸方に記入します。',
      '{principal} + {interest} = {payment}',
    ],
  }),

  defineQuestion({
    id: 'loans-collection-with-monthly-interest',
    version: 1,
    parameters: {
      principal: createRange(600_000, 3_600_000, 100_000),
      ratePercent: createRange(1.5, 4, 0.5),
      startMonth: createRange(4, 7),
      endMonth: createRange(9, 12),
    },
    deriveValues: ({principal, ratePercent, startMonth, endMonth}) => {
      const monthCount = endMonth - startMonth + 1;
      const annualInterest = (principal * ratePercent) / 100;
      const interest = (annualInterest * monthCount) / 12;
      const interestLessOneMonth = (annualInterest * (monthCount - 1)) / 12;
      return {
        monthCount,
        annualInterest,
        interest,
        interestLessOneMonth,
        receipt: principal + interest,
        principalPlusAnnualInterest: principal + annualInterest,
        receiptLessOneMonth: principal + interestLessOneMonth,
      };
    },
    text: '当期の{startMonth}月1日に取引先へ年利率{ratePercent}%で貸し付けた¥{principal}が、{endMonth}月末日に全期間の利息とともに普通預金口座へ返済された。利息は月割りで計算する。',
    entry: {
      debit: {普通預金: 'receipt'},
      credit: {貸付金: 'principal', 受取利息: 'interest'},
    },
    wrongEntries: [
      {
        debit: {普通預金: 'principalPlusAnnualInterest'},
        credit: {貸付金: 'principal', 受取利息: 'annualInterest'},
        note: '利息を1年分で計算した場合の金額ですが、貸していたのは{monthCount}か月間です。',
      },
      {
        debit: {普通預金: 'receiptLessOneMonth'},
        credit: {貸付金: 'principal', 受取利息: 'interestLessOneMonth'},
        note: '期間を1か月短く数えた場合の金額で、{startMonth}月1日から{endMonth}月末日までは{monthCount}か月です。',
      },
    ],
    accountDistractors: {
      借入金: {confusedWith: '貸付金'},
      支払利息: {confusedWith: '受取利息'},
      売掛金:
        '売掛金は商品の代金を受け取る権利で、取引先に貸したお金には使いません。',
    },
    explanation: [
      '回収した元金は貸付金（資産の減少）、{startMonth}月から{endMonth}月までの{monthCount}か月分の利息は受取利息（収益の発生）として貸方に記入します。',
      '{principal} × {ratePercent}% × {monthCount}か月 ÷ 12か月 = {interest}',
      '入金された元金と利息の合計を、普通預金（資産の増加）として借方に記入します。',
      '{principal} + {interest} = {receipt}',
    ],
  }),

  defineQuestion({
    id: 'loans-borrowing-from-director',
    version: 1,
    parameters: {
      principal: createRange(1_000_000, 6_000_000, 100_000),
      ratePercent: [1, 2, 3],
    },
    deriveValues: ({principal, ratePercent}) => {
      const interest = (principal * ratePercent) / 100;
      return {
        interest,
        principalPlusInterest: principal + interest,
        principalLessInterest: principal - interest,
        shiftedAmount: deriveDigitErrors(principal).shiftedAmount,
      };
    },
    text: '当社の取締役から運転資金¥{principal}を期間1年、年利率{ratePercent}%で借り入れ、普通預金口座に振込みを受けた。利息は返済時に支払う。',
    entry: {debit: {普通預金: 'principal'}, credit: {役員借入金: 'principal'}},
    accountDistractors: {
      役員貸付金: {confusedWith: '役員借入金'},
      資本金: {confusedWith: '役員借入金'},
      支払利息:
        '利息は返済時に支払う約束なので、借り入れた時点では計上しません。',
      仮受金:
        '取締役からの借入れとわかっている入金なので、内容不明のときに使う仮受金にはしません。',
    },
    amountDistractors: {
      interest: '返済時に支払う1年分の利息で、借り入れた時点では記入しません。',
      principalPlusInterest:
        '返済時に支払う元金と利息の合計ですが、借入時に記入するのは元金だけです。',
      principalLessInterest:
        '利息は後払いなので、入金額からは差し引かれていません。',
      shiftedAmount: DIGIT_ERROR_NOTES.shiftedAmount,
    },
    explanation: [
      '取締役などの役員から借りたお金は、銀行などからの借入れと区別し、役員借入金（負債の増加）として貸方に記入します。',
      '利息は後払いなのでまだ計上せず、入金された元金¥{principal}を普通預金（資産の増加）として借方に記入します。',
    ],
  }),
];
