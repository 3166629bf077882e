import {createRange, defineQuestion} from '../template';

export default [
  defineQuestion({
    id: 'depreciation-building-with-residual-value',
    version: 1,
    parameters: {
      cost: createRange(12_000_000, 60_000_000, 1_000_000),
      usefulLife: [20, 24, 25, 30, 40, 50],
      wrongBasePercent: [10, 110],
    },
    deriveValues: ({cost, usefulLife, wrongBasePercent}) => {
      const residualValue = cost / 10;
      return {
        residualValue,
        depreciableAmount: cost - residualValue,
        depreciation: (cost - residualValue) / usefulLife,
        depreciationWithoutResidual: cost / usefulLife,
        depreciationOnWrongBase: (cost * wrongBasePercent) / 100 / usefulLife,
      };
    },
    text: '決算にあたり、建物（取得原価¥{cost}、耐用年数{usefulLife}年、残存価額は取得原価の10%）について定額法で1年分の減価償却を行い、間接法で記帳した。',
    entry: {
      debit: {減価償却費: 'depreciation'},
      credit: {建物減価償却累計額: 'depreciation'},
    },
    accountDistractors: {
      建物: {confusedWith: '建物減価償却累計額'},
      修繕費: {confusedWith: '減価償却費'},
      備品減価償却累計額:
        '減価償却累計額は資産の種類ごとに分けるので、建物には建物減価償却累計額を使います。',
      固定資産売却損:
        '建物は売却せずに使い続けているので、売却損は生じません。',
    },
    amountDistractors: {
      depreciationWithoutResidual:
        '残存価額¥{residualValue}を差し引かずに、取得原価を耐用年数で割った金額です。',
      depreciationOnWrongBase:
        '取得原価の{wrongBasePercent}%を耐用年数で割った金額ですが、償却するのは残存価額を差し引いた90%の部分です。',
      depreciableAmount:
        '{usefulLife}年間で償却する総額なので、耐用年数で割って1年分にします。',
      residualValue:
        '耐用年数が過ぎたときに残ると見込む残存価額で、償却しない部分です。',
    },
    explanation: [
      '定額法では、取得原価から残存価額を差し引いた額を、耐用年数にわたって毎期同じ額ずつ費用にします。',
      '残存価額 {cost} × 10% = {residualValue}',
      '償却額 ({cost} − {residualValue}) ÷ {usefulLife}年 = {depreciation}',
      '借方は減価償却費（費用の発生）で、間接法では建物を直接減らさず、建物減価償却累計額を貸方に記入します。',
    ],
  }),

  defineQuestion({
    id: 'depreciation-midyear-acquisition',
    version: 1,
    parameters: {
      cost: createRange(360_000, 1_800_000, 60_000),
      usefulLife: [4, 5, 6, 8, 10],
      startMonth: createRange(5, 12),
    },
    deriveValues: ({cost, usefulLife, startMonth}) => {
      const unusedMonthCount = startMonth - 4;
      const monthCount = 12 - unusedMonthCount;
      const annualDepreciation = cost / usefulLife;
      return {
        unusedMonthCount,
        monthCount,
        annualDepreciation,
        depreciation: (annualDepreciation * monthCount) / 12,
        depreciationLessOneMonth: (annualDepreciation * (monthCount - 1)) / 12,
        unusedPeriodDepreciation: (annualDepreciation * unusedMonthCount) / 12,
      };
    },
    text: '3月31日の決算で、当期の{startMonth}月1日に¥{cost}で取得した備品を定額法（耐用年数{usefulLife}年、残存価額ゼロ）により月割りで償却し、間接法で記帳した。',
    entry: {
      debit: {減価償却費: 'depreciation'},
      credit: {備品減価償却累計額: 'depreciation'},
    },
    accountDistractors: {
      備品: {confusedWith: '備品減価償却累計額'},
      修繕費: {confusedWith: '減価償却費'},
      消耗品費:
        '備品の取得原価を使用期間に配分した費用は、消耗品費ではなく減価償却費です。',
      未払金:
        '減価償却は支払いを伴わない費用の計上なので、未払金は生じません。',
    },
    amountDistractors: {
      annualDepreciation:
        '1年分の償却額ですが、当期に使ったのは{monthCount}か月です。',
      depreciationLessOneMonth:
        '期間を1か月短く数えた金額で、取得した{startMonth}月も含めると{monthCount}か月です。',
      unusedPeriodDepreciation:
        '期首から取得前までの{unusedMonthCount}か月分ですが、償却するのは取得から決算日までの{monthCount}か月分です。',
    },
    explanation: [
      '期中に取得した固定資産は使った期間だけ償却するので、当期は{startMonth}月から3月までの{monthCount}か月分です。',
      '{cost} ÷ {usefulLife}年 × {monthCount}か月 ÷ 12か月 = {depreciation}',
      '借方は減価償却費（費用の発生）で、間接法では備品を直接減らさず、備品減価償却累計額を貸方に記入します。',
    ],
  }),

  defineQuestion({
    id: 'depreciation-monthly-close',
    version: 1,
    parameters: {
      cost: createRange(1_440_000, 4_800_000, 120_000),
      usefulLife: [4, 5, 6],
      elapsedYears: [2, 3],
    },
    deriveValues: ({cost, usefulLife, elapsedYears}) => {
      const annualDepreciation = cost / usefulLife;
      const accumulatedDepreciation = annualDepreciation * elapsedYears;
      return {
        annualDepreciation,
        accumulatedDepreciation,
        depreciation: annualDepreciation / 12,
        depreciationOnBookValue:
          (cost - accumulatedDepreciation) / usefulLife / 12,
        depreciationWithoutUsefulLife: cost / 12,
      };
    },
    text: '月次決算で、自動車（取得原価¥{cost}、期首の減価償却累計額¥{accumulatedDepreciation}、間接法）を定額法（耐用年数{usefulLife}年、残存価額ゼロ）で1か月分償却した。',
    entry: {
      debit: {減価償却費: 'depreciation'},
      credit: {車両運搬具減価償却累計額: 'depreciation'},
    },
    accountDistractors: {
      車両運搬具: {confusedWith: '車両運搬具減価償却累計額'},
      修繕費: {confusedWith: '減価償却費'},
      備品減価償却累計額:
        '自動車は備品ではなく車両運搬具なので、車両運搬具減価償却累計額を使います。',
      旅費交通費:
        '旅費交通費は電車代や宿泊代などの勘定で、自動車の取得原価の配分には使いません。',
    },
    amountDistractors: {
      annualDepreciation:
        '1年分の償却額なので、月次決算では12で割って1か月分にします。',
      accumulatedDepreciation:
        '前期までに償却した額の合計ですが、計上するのは当月分だけです。',
      depreciationOnBookValue:
        '期首の帳簿価額から計算した金額ですが、定額法では減価償却累計額を差し引きません。',
      depreciationWithoutUsefulLife:
        '取得原価を12で割っただけの金額で、耐用年数{usefulLife}年で割る計算が抜けています。',
    },
    explanation: [
      '月次決算では、取得原価をもとに求めた1年分の償却額の12分の1を、毎月計上します。',
      '{cost} ÷ {usefulLife}年 ÷ 12か月 = {depreciation}',
      '借方は減価償却費（費用の発生）で、間接法では車両運搬具を直接減らさず、車両運搬具減価償却累計額を貸方に記入します。',
    ],
  }),

  defineQuestion({
    id: 'depreciation-declining-balance-second-year',
    version: 1,
    replaces: 'notes-and-electronic-claims-note-received',
    parameters: {
      cost: createRange(400_000, 3_200_000, 100_000),
      usefulLife: [5, 8, 10],
    },
    deriveValues: ({cost, usefulLife}) => {
      const ratePercent = 200 / usefulLife;
      const firstYearDepreciation = (cost * ratePercent) / 100;
      const openingBookValue = cost - firstYearDepreciation;
      const depreciation = (openingBookValue * ratePercent) / 100;
      return {
        ratePercent,
        firstYearDepreciation,
        openingBookValue,
        depreciation,
        accumulatedDepreciation: firstYearDepreciation + depreciation,
        straightLineDepreciation: cost / usefulLife,
      };
    },
    text: '決算（年1回）にあたり、前期の期首に¥{cost}で取得した備品を定率法（耐用年数{usefulLife}年、償却率は年{ratePercent}%）で償却し、間接法で記帳した。',
    entry: {
      debit: {減価償却費: 'depreciation'},
      credit: {備品減価償却累計額: 'depreciation'},
    },
    accountDistractors: {
      備品: {confusedWith: '備品減価償却累計額'},
      修繕費: {confusedWith: '減価償却費'},
      建物減価償却累計額:
        '減価償却累計額は資産の種類ごとに分けるので、備品には備品減価償却累計額を使います。',
      固定資産除却損:
        '備品は除却せずに使い続けているので、除却損は生じません。',
    },
    amountDistractors: {
      firstYearDepreciation:
        '取得原価に償却率を掛けた前期の償却額で、当期は期首の帳簿価額に償却率を掛けます。',
      straightLineDepreciation:
        '取得原価を耐用年数で割るのは定額法で、定率法では期首の帳簿価額に償却率を掛けます。',
      accumulatedDepreciation:
        '前期と当期の償却額の合計ですが、計上するのは当期の分だけです。',
      openingBookValue:
        '期首の帳簿価額なので、これに償却率{ratePercent}%を掛けて償却額を求めます。',
    },
    explanation: [
      '定率法では、取得原価から前期までの償却額を差し引いた期首の帳簿価額に、償却率を掛けます。',
      '前期 {cost} × {ratePercent}% = {firstYearDepreciation}',
      '当期 ({cost} − {firstYearDepreciation}) × {ratePercent}% = {depreciation}',
      '借方は減価償却費（費用の発生）で、間接法では備品を直接減らさず、備品減価償却累計額を貸方に記入します。',
    ],
  }),
];
