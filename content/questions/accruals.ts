import {createRange, defineQuestion} from '../template';

interface YearEnd {
  readonly month: number;
  readonly day: number;
}

const YEAR_ENDS: readonly YearEnd[] = [
  {month: 3, day: 31},
  {month: 9, day: 30},
  {month: 12, day: 31},
];

/** `elapsedMonths` whole months run from the first day of `startMonth` through `yearEnd`. */
function derivePeriod(
  yearEnd: YearEnd,
  elapsedMonths: number,
): {startMonth: number; closingMonth: number; closingDay: number} {
  return {
    startMonth: ((yearEnd.month - elapsedMonths + 12) % 12) + 1,
    closingMonth: yearEnd.month,
    closingDay: yearEnd.day,
  };
}

export default [
  defineQuestion({
    id: 'accruals-prepaid-insurance',
    version: 1,
    parameters: {
      monthlyPremium: createRange(3_000, 18_000, 1_000),
      yearEnd: YEAR_ENDS,
      elapsedMonths: createRange(2, 10),
    },
    firstVariant: {yearEnd: YEAR_ENDS[0], elapsedMonths: 5},
    deriveValues: ({monthlyPremium, yearEnd, elapsedMonths}) => ({
      ...derivePeriod(yearEnd, elapsedMonths),
      remainingMonths: 12 - elapsedMonths,
      annualPremium: monthlyPremium * 12,
      prepaidPremium: monthlyPremium * (12 - elapsedMonths),
      expiredPremium: monthlyPremium * elapsedMonths,
    }),
    text: '当期の{startMonth}月1日に向こう1年分の火災保険料¥{annualPremium}を支払い、全額を費用に計上していた。本日{closingMonth}月{closingDay}日、月割計算により決算整理を行った。',
    entry: {
      debit: {前払保険料: 'prepaidPremium'},
      credit: {保険料: 'prepaidPremium'},
    },
    accountDistractors: {
      前払金: {confusedWith: '前払保険料'},
      未払費用:
        '保険料は1年分を支払済みなので、未払いではなく前払いの整理をします。',
      前受収益:
        '前受収益は代金を先に受け取った側の勘定で、当社は先に支払った側です。',
      現金: '支払いは{startMonth}月に記帳済みで、決算整理では現金は増減しません。',
    },
    amountDistractors: {
      expiredPremium:
        '当期の費用として残す{elapsedMonths}か月分の金額で、振り替えるのは次期の{remainingMonths}か月分です。',
      annualPremium:
        '1年分の全額ですが、振り替えるのは次期の{remainingMonths}か月分だけです。',
      monthlyPremium:
        '1か月分の金額なので、次期の月数（{remainingMonths}か月）を掛けます。',
    },
    explanation: [
      '支払った1年分のうち、当期の費用は{startMonth}月から{closingMonth}月までの{elapsedMonths}か月分で、残りの{remainingMonths}か月分は次期の費用です。',
      '{annualPremium} × {remainingMonths}か月 ÷ 12か月 = {prepaidPremium}',
      '次期の分を前払保険料（資産の増加）として借方に、保険料（費用の減少）を貸方に記入します。',
    ],
  }),

  defineQuestion({
    id: 'accruals-unearned-rent',
    version: 1,
    parameters: {
      monthlyRent: createRange(60_000, 240_000, 10_000),
      yearEnd: YEAR_ENDS,
      // At 2 or 3 months, earnedRent equals another amount card.
      elapsedMonths: [1, 4, 5],
    },
    firstVariant: {yearEnd: YEAR_ENDS[0], elapsedMonths: 4},
    deriveValues: ({monthlyRent, yearEnd, elapsedMonths}) => {
      const remainingMonths = 6 - elapsedMonths;
      const receivedRent = monthlyRent * 6;
      return {
        ...derivePeriod(yearEnd, elapsedMonths),
        remainingMonths,
        receivedRent,
        unearnedRent: monthlyRent * remainingMonths,
        earnedRent: monthlyRent * elapsedMonths,
        rentProratedOverYear: (receivedRent * remainingMonths) / 12,
      };
    },
    text: '当期の{startMonth}月1日に向こう半年分の家賃¥{receivedRent}を受け取り、全額を収益に計上していた。本日{closingMonth}月{closingDay}日、月割計算により決算整理を行った。',
    entry: {
      debit: {受取家賃: 'unearnedRent'},
      credit: {前受家賃: 'unearnedRent'},
    },
    accountDistractors: {
      前受金: {confusedWith: '前受家賃'},
      未収家賃: {confusedWith: '前受家賃'},
      前払家賃:
        '前払家賃は家賃を先に支払った借り手の勘定で、当社は貸し手です。',
      支払家賃:
        '支払家賃は建物を借りている側の費用で、貸している当社は受取家賃を使います。',
    },
    amountDistractors: {
      earnedRent:
        '当期の収益として残す{elapsedMonths}か月分の金額で、振り替えるのは次期の{remainingMonths}か月分です。',
      receivedRent:
        '半年分の全額ですが、振り替えるのは次期の{remainingMonths}か月分だけです。',
      rentProratedOverYear:
        '12か月で割って計算した金額ですが、受け取ったのは半年分なので6か月で割ります。',
    },
    explanation: [
      '受け取った半年分のうち、当期の収益は{startMonth}月1日から決算日までの{elapsedMonths}か月分で、残りの{remainingMonths}か月分は次期の収益です。',
      '{receivedRent} × {remainingMonths}か月 ÷ 6か月 = {unearnedRent}',
      '次期の分を受取家賃（収益の減少）として借方に記入し、建物を貸し続ける義務として前受家賃（負債の増加）を貸方に記入します。',
    ],
  }),

  defineQuestion({
    id: 'accruals-interest-payable',
    version: 1,
    parameters: {
      principal: createRange(1_000_000, 6_000_000, 200_000),
      ratePercent: [1.5, 2, 2.4, 3, 4],
      yearEnd: YEAR_ENDS,
      elapsedMonths: createRange(2, 11),
    },
    firstVariant: {yearEnd: YEAR_ENDS[0], elapsedMonths: 4, ratePercent: 3},
    deriveValues: ({principal, ratePercent, yearEnd, elapsedMonths}) => {
      const annualInterest = (principal * ratePercent) / 100;
      const monthlyInterest = annualInterest / 12;
      return {
        ...derivePeriod(yearEnd, elapsedMonths),
        remainingMonths: 12 - elapsedMonths,
        annualInterest,
        monthlyInterest,
        accruedInterest: monthlyInterest * elapsedMonths,
        nextYearInterest: monthlyInterest * (12 - elapsedMonths),
        interestWithoutFirstMonth: monthlyInterest * (elapsedMonths - 1),
      };
    },
    constraints: {
      isMonthlyInterestRound: ({monthlyInterest}) =>
        monthlyInterest % 100 === 0,
    },
    text: '当期の{startMonth}月1日に¥{principal}を年利率{ratePercent}%で借り入れており、利息は1年後の返済時に支払う。本日{closingMonth}月{closingDay}日、月割計算により決算整理を行った。',
    entry: {
      debit: {支払利息: 'accruedInterest'},
      credit: {未払利息: 'accruedInterest'},
    },
    accountDistractors: {
      未払金: {confusedWith: '未払利息'},
      前払利息: {confusedWith: '未払利息'},
      受取利息: {confusedWith: '支払利息'},
      借入金: '借入金は元本を記録する勘定なので、未払いの利息は加えません。',
    },
    amountDistractors: {
      annualInterest:
        '1年分の利息ですが、当期の費用は決算日までの{elapsedMonths}か月分だけです。',
      nextYearInterest:
        '決算日の翌日から返済日までの{remainingMonths}か月分の利息で、次期の費用です。',
      interestWithoutFirstMonth:
        '1か月少なく数えた金額ですが、{startMonth}月1日に借りたので{startMonth}月も含めます。',
    },
    explanation: [
      '利息を支払うのは次期でも、{startMonth}月から{closingMonth}月までの{elapsedMonths}か月分は当期の費用です。',
      '{principal} × {ratePercent}% × {elapsedMonths}か月 ÷ 12か月 = {accruedInterest}',
      '支払利息（費用の発生）を借方に記入し、支払日がまだ来ていないので貸方は未払利息（負債の増加）とします。',
    ],
  }),

  defineQuestion({
    id: 'accruals-interest-receivable',
    version: 1,
    parameters: {
      principal: createRange(600_000, 4_800_000, 600_000),
      ratePercent: [2, 2.4, 3, 3.6, 4],
      yearEnd: YEAR_ENDS,
      // At 3 months, nextYearInterest equals accruedInterest.
      accruedMonths: [2, 4, 5],
    },
    firstVariant: {yearEnd: YEAR_ENDS[0], accruedMonths: 4, ratePercent: 2},
    deriveValues: ({principal, ratePercent, yearEnd, accruedMonths}) => {
      const annualInterest = (principal * ratePercent) / 100;
      const elapsedMonths = accruedMonths + 6;
      return {
        ...derivePeriod(yearEnd, elapsedMonths),
        elapsedMonths,
        receiptMonth: derivePeriod(yearEnd, accruedMonths + 1).startMonth,
        accrualStartMonth: derivePeriod(yearEnd, accruedMonths).startMonth,
        annualInterest,
        halfYearInterest: annualInterest / 2,
        accruedInterest: (annualInterest * accruedMonths) / 12,
        nextYearInterest: (annualInterest * (6 - accruedMonths)) / 12,
        earnedInterest: (annualInterest * elapsedMonths) / 12,
      };
    },
    text: '当期の{startMonth}月1日に貸し付けた¥{principal}（期間2年、年利率{ratePercent}%）の利息は半年ごとの後払いで、初回分は受取済みである。本日{closingMonth}月{closingDay}日、月割計算により決算整理を行った。',
    entry: {
      debit: {未収利息: 'accruedInterest'},
      credit: {受取利息: 'accruedInterest'},
    },
    accountDistractors: {
      未収入金: {confusedWith: '未収利息'},
      前受利息: {confusedWith: '未収利息'},
      未払利息: {confusedWith: '未収利息'},
      支払利息: {confusedWith: '受取利息'},
    },
    amountDistractors: {
      earnedInterest:
        '貸付日からの{elapsedMonths}か月分の利息ですが、最初の6か月分はすでに記帳してあります。',
      nextYearInterest:
        '次に受け取る半年分の利息のうち決算日より後の分で、次期の収益です。',
      halfYearInterest:
        '1回に受け取る半年分の利息ですが、計上するのは決算日までの{accruedMonths}か月分だけです。',
      annualInterest:
        '1年分の利息なので、まだ受け取っていない当期の{accruedMonths}か月分を月割りで求めます。',
    },
    explanation: [
      '{receiptMonth}月末までの半年分の利息は受取済みなので、{accrualStartMonth}月から{closingMonth}月までの{accruedMonths}か月分を当期の収益に加えます。',
      '{principal} × {ratePercent}% × {accruedMonths}か月 ÷ 12か月 = {accruedInterest}',
      '受取日がまだ来ていないので借方は未収利息（資産の増加）とし、受取利息（収益の発生）を貸方に記入します。',
    ],
  }),

  defineQuestion({
    id: 'accruals-interest-reversal',
    version: 1,
    parameters: {
      monthlyInterest: createRange(2_000, 12_000, 500),
      accruedMonths: createRange(2, 8),
    },
    deriveValues: ({monthlyInterest, accruedMonths}) => ({
      annualInterest: monthlyInterest * 12,
      accruedInterest: monthlyInterest * accruedMonths,
      currentYearInterest: monthlyInterest * (12 - accruedMonths),
      annualPlusAccruedInterest: monthlyInterest * (12 + accruedMonths),
    }),
    text: '期首に、前期末に計上した利息の未払分¥{accruedInterest}の再振替仕訳を行った。この分を含む1年分の利息¥{annualInterest}は、当期中の借入金の返済日に支払う。',
    entry: {
      debit: {未払利息: 'accruedInterest'},
      credit: {支払利息: 'accruedInterest'},
    },
    accountDistractors: {
      普通預金:
        '再振替は帳簿上の振替えで、利息はまだ支払っていないので預金は減りません。',
      未払金:
        '前期末に計上した利息の未払分は未払金ではなく未払利息なので、再振替でも未払利息を減らします。',
      前払利息: {confusedWith: '未払利息'},
      受取利息:
        '当社は利息を支払う側で、再振替でも収益は生じないので、受取利息は使いません。',
    },
    amountDistractors: {
      annualInterest:
        '返済日に支払う1年分の利息ですが、再振替するのは前期に計上した未払分だけです。',
      currentYearInterest:
        '1年分の利息のうち当期の費用になる額で、再振替する額ではありません。',
      annualPlusAccruedInterest:
        '前期の未払分は1年分の利息に含まれているので、2つの金額は合計しません。',
    },
    explanation: [
      '再振替仕訳は前期の決算整理の逆仕訳なので、未払利息（負債の減少）を借方に、支払利息（費用の減少）を貸方に、¥{accruedInterest}で記入します。',
      'こうしておくと、返済日に1年分の全額を支払利息としても、当期の分だけが費用に残ります。',
      '当期の費用 {annualInterest} − {accruedInterest} = {currentYearInterest}',
    ],
  }),
];
