import {deriveDigitErrors, DIGIT_ERROR_NOTES} from '../digitErrors';
import {createRange, defineQuestion} from '../template';

/** Rounds to ¥1,000, so that a withholding is proportional to `grossSalary` and easy to subtract. */
function calculateWithholding(grossSalary: number, percent: number): number {
  return Math.round((grossSalary * percent) / 100 / 1_000) * 1_000;
}

export default [
  defineQuestion({
    id: 'payroll-premium-advanced',
    version: 1,
    parameters: {premium: createRange(12_000, 68_000, 1_000)},
    deriveValues: ({premium}) => deriveDigitErrors(premium),
    text: '従業員が個人で契約している生命保険の保険料¥{premium}を、本人に代わって現金で支払った。この分は来月の給料から差し引く。',
    entry: {debit: {従業員立替金: 'premium'}, credit: {現金: 'premium'}},
    accountDistractors: {
      保険料: {confusedWith: '従業員立替金'},
      法定福利費:
        '法定福利費は会社が負担する社会保険料の勘定で、従業員個人の生命保険料には使いません。',
      社会保険料預り金:
        '個人で契約した生命保険は社会保険ではなく、そのためのお金を預かってもいません。',
      給料: '給料を計上するのは来月の支給時で、今回は保険料を立て替えただけです。',
    },
    amountDistractors: DIGIT_ERROR_NOTES,
    explanation: [
      '従業員が負担すべき保険料は、会社が支払っても会社の費用にはなりません。',
      '後で本人から回収する¥{premium}を従業員立替金（資産の増加）として借方に、現金（資産の減少）を貸方に記入します。',
    ],
  }),

  defineQuestion({
    id: 'payroll-salary-net-of-withholdings',
    version: 1,
    parameters: {
      grossSalary: createRange(600_000, 2_400_000, 20_000),
      incomeTaxPercent: [3, 4, 5],
      insurancePercent: [14, 15],
    },
    deriveValues: ({grossSalary, incomeTaxPercent, insurancePercent}) => {
      const incomeTax = calculateWithholding(grossSalary, incomeTaxPercent);
      const insurance = calculateWithholding(grossSalary, insurancePercent);
      return {
        incomeTax,
        insurance,
        netPay: grossSalary - incomeTax - insurance,
        salaryPlusWithholdings: grossSalary + incomeTax + insurance,
        salaryLessIncomeTax: grossSalary - incomeTax,
      };
    },
    text: '給料総額¥{grossSalary}から、源泉所得税¥{incomeTax}と従業員負担の社会保険料¥{insurance}を差し引き、残額を普通預金口座から振り込んだ。',
    entry: {
      debit: {給料: 'grossSalary'},
      credit: {
        所得税預り金: 'incomeTax',
        社会保険料預り金: 'insurance',
        普通預金: 'netPay',
      },
    },
    wrongEntries: [
      {
        debit: {給料: 'salaryPlusWithholdings'},
        credit: {
          所得税預り金: 'incomeTax',
          社会保険料預り金: 'insurance',
          普通預金: 'grossSalary',
        },
        note: '¥{grossSalary}は差し引く前の総額なので、所得税や社会保険料は上乗せしません。',
      },
      {
        debit: {給料: 'grossSalary', 法定福利費: 'insurance'},
        credit: {
          所得税預り金: 'incomeTax',
          社会保険料預り金: 'insurance',
          普通預金: 'salaryLessIncomeTax',
        },
        note: '所得税だけを差し引いた金額ですが、従業員負担の社会保険料¥{insurance}も差し引きます。',
      },
    ],
    accountDistractors: {
      法定福利費: {confusedWith: '社会保険料預り金'},
      租税公課: {confusedWith: '所得税預り金'},
    },
    explanation: [
      '給料（費用の発生）は、手取額ではなく総額で借方に記入します。',
      '差し引いた所得税と社会保険料は会社が従業員に代わって納めるので、それぞれの預り金（負債の増加）として貸方に記入します。',
      '{grossSalary} − {incomeTax} − {insurance} = {netPay}',
      'この手取額が、貸方の普通預金（資産の減少）になります。',
    ],
  }),

  defineQuestion({
    id: 'payroll-salary-recovering-advance',
    version: 1,
    parameters: {
      grossSalary: createRange(500_000, 980_000, 10_000),
      incomeTaxPercent: [2.5, 3, 3.5],
      residentTaxPercent: [4.5, 5, 5.5],
      advance: createRange(8_000, 24_000, 1_000),
    },
    deriveValues: ({
      grossSalary,
      incomeTaxPercent,
      residentTaxPercent,
      advance,
    }) => {
      const incomeTax = calculateWithholding(grossSalary, incomeTaxPercent);
      const residentTax = calculateWithholding(grossSalary, residentTaxPercent);
      const salaryLessTaxes = grossSalary - incomeTax - residentTax;
      return {
        incomeTax,
        residentTax,
        salaryLessTaxes,
        netPay: salaryLessTaxes - advance,
        salaryPlusDeductions: grossSalary + incomeTax + residentTax + advance,
      };
    },
    text: '給料総額¥{grossSalary}から、源泉所得税¥{incomeTax}、住民税¥{residentTax}、立て替えていた生命保険料¥{advance}を差し引き、普通預金口座から振り込んだ。',
    entry: {
      debit: {給料: 'grossSalary'},
      credit: {
        所得税預り金: 'incomeTax',
        住民税預り金: 'residentTax',
        従業員立替金: 'advance',
        普通預金: 'netPay',
      },
    },
    wrongEntries: [
      {
        debit: {給料: 'grossSalary'},
        credit: {
          所得税預り金: 'incomeTax',
          住民税預り金: 'residentTax',
          普通預金: 'salaryLessTaxes',
        },
        note: '税金だけを差し引いた金額ですが、立て替えていた¥{advance}も給料から回収します。',
      },
      {
        debit: {給料: 'salaryPlusDeductions'},
        credit: {
          所得税預り金: 'incomeTax',
          住民税預り金: 'residentTax',
          従業員立替金: 'advance',
          普通預金: 'grossSalary',
        },
        note: '¥{grossSalary}は差し引く前の総額なので、税金や立替額は上乗せしません。',
      },
    ],
    accountDistractors: {
      租税公課:
        '差し引いた所得税と住民税は従業員が負担する税金なので、会社の費用ではなく、それぞれの預り金とします。',
      保険料:
        '生命保険料は従業員の負担で、立て替えたときに従業員立替金としてあるので、会社の保険料は増減しません。',
      社会保険料預り金:
        '差し引いた生命保険料は立て替えた額の回収であり、これから納める社会保険料ではありません。',
    },
    explanation: [
      '給料（費用の発生）は総額で借方に、従業員に代わって納める所得税と住民税はそれぞれの預り金（負債の増加）として貸方に記入します。',
      '生命保険料は立て替えていた額の回収なので、従業員立替金（資産の減少）を貸方に記入します。',
      '{grossSalary} − {incomeTax} − {residentTax} − {advance} = {netPay}',
      'この手取額が、貸方の普通預金（資産の減少）になります。',
    ],
  }),

  defineQuestion({
    id: 'payroll-withheld-tax-remitted',
    version: 1,
    parameters: {
      monthlyTax: createRange(14_000, 68_000, 1_000),
      firstMonth: [1, 7],
      wrongMonthCount: [5, 7],
    },
    deriveValues: ({monthlyTax, firstMonth, wrongMonthCount}) => ({
      lastMonth: firstMonth + 5,
      remittance: monthlyTax * 6,
      miscountedTax: monthlyTax * wrongMonthCount,
      annualTax: monthlyTax * 12,
    }),
    text: '給料から毎月¥{monthlyTax}ずつ源泉徴収した所得税の{firstMonth}月分から{lastMonth}月分までを、納期の特例によりまとめて普通預金口座から納付した。',
    entry: {
      debit: {所得税預り金: 'remittance'},
      credit: {普通預金: 'remittance'},
    },
    accountDistractors: {
      租税公課: {confusedWith: '所得税預り金'},
      仮払法人税等:
        '納めたのは従業員の所得税であり、会社の法人税等の中間納付ではありません。',
      従業員立替金:
        '先に給料から預かっていたお金で納めているので、立替えではありません。',
      給料: '給料は支給時に所得税を含む総額で計上済みなので、納付時には計上しません。',
    },
    amountDistractors: {
      monthlyTax: '1か月分の金額ですが、納付したのは6か月分です。',
      miscountedTax:
        '{wrongMonthCount}か月分の金額ですが、{firstMonth}月から{lastMonth}月までは6か月です。',
      annualTax:
        '1年分の金額ですが、納付したのは{firstMonth}月から{lastMonth}月までの6か月分です。',
    },
    explanation: [
      '源泉所得税は従業員から預かっていたお金なので、納付しても会社の費用にはなりません。',
      '{monthlyTax} × 6か月 = {remittance}',
      '納める義務がなくなった所得税預り金（負債の減少）を借方に、普通預金（資産の減少）を貸方に記入します。',
    ],
  }),

  defineQuestion({
    id: 'payroll-social-insurance-remitted',
    version: 1,
    parameters: {
      employeeShare: createRange(120_000, 290_000, 2_000),
      employerOnlyLevy: createRange(3_000, 7_000, 1_000),
    },
    deriveValues: ({employeeShare, employerOnlyLevy}) => {
      const employerShare = employeeShare + employerOnlyLevy;
      const total = employeeShare + employerShare;
      return {
        employerShare,
        total,
        totalPlusEmployeeShare: total + employeeShare,
        doubledEmployeeShare: employeeShare * 2,
      };
    },
    text: '社会保険料¥{total}を普通預金口座から納付した。このうち¥{employeeShare}は給料から預かっていた従業員負担分で、残りの会社負担分は納付時に費用とする。',
    entry: {
      debit: {社会保険料預り金: 'employeeShare', 法定福利費: 'employerShare'},
      credit: {普通預金: 'total'},
    },
    wrongEntries: [
      {
        debit: {社会保険料預り金: 'employeeShare', 法定福利費: 'total'},
        credit: {普通預金: 'totalPlusEmployeeShare'},
        note: '従業員負担分は納付額¥{total}に含まれているので、上乗せしません。',
      },
      {
        debit: {社会保険料預り金: 'employeeShare', 法定福利費: 'employeeShare'},
        credit: {普通預金: 'doubledEmployeeShare'},
        note: '会社負担分を従業員負担分と同額とみなした合計で、実際の納付額¥{total}と一致しません。',
      },
    ],
    accountDistractors: {
      保険料: {confusedWith: '法定福利費'},
      給料: '給料は支給時に総額で計上済みで、会社負担の社会保険料も給料には含めません。',
      従業員立替金:
        '従業員負担分は先に給料から預かっているので、立替えではありません。',
    },
    explanation: [
      '従業員負担分は預かっていたお金の納付なので社会保険料預り金（負債の減少）、会社負担分は法定福利費（費用の発生）として借方に記入します。',
      '会社負担分 {total} − {employeeShare} = {employerShare}',
      '納付した全額を、普通預金（資産の減少）として貸方に記入します。',
    ],
  }),
];
