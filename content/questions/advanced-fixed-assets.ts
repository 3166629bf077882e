import {createRange, defineQuestion, roundFloatError} from '../template';

/** Statutory 200% declining-balance rates. Strings preserve the trailing zeros. */
const DECLINING_BALANCE_SCHEDULES = [
  {
    usefulLife: 8,
    rate: '0.250',
    revisedRate: '0.334',
    guaranteeRate: '0.07909',
  },
  {
    usefulLife: 10,
    rate: '0.200',
    revisedRate: '0.250',
    guaranteeRate: '0.06552',
  },
] as const;

/** Returns `amount` × `rate`, truncated to whole yen. */
function applyRate(amount: number, rate: string): number {
  return Math.trunc(roundFloatError(amount * Number(rate)));
}

/** Returns the first opening book value whose depreciation at `rate` is below `guaranteedAmount`. */
function calculateRevisedCost(
  cost: number,
  rate: string,
  guaranteedAmount: number,
): number {
  let bookValue = cost;
  while (applyRate(bookValue, rate) >= guaranteedAmount) {
    bookValue -= applyRate(bookValue, rate);
  }
  return bookValue;
}

export default [
  defineQuestion({
    id: 'advanced-fixed-assets-construction-completed',
    version: 1,
    parameters: {
      price: createRange(12_000_000, 48_000_000, 1_000_000),
      advancePercent: [20, 25, 30, 35, 40],
    },
    deriveValues: ({price, advancePercent}) => {
      const advance = (price * advancePercent) / 100;
      return {
        advance,
        remainder: price - advance,
        pricePlusAdvance: price + advance,
        priceLessAdvanceTwice: price - advance * 2,
      };
    },
    text: '倉庫（請負金額¥{price}）が完成して引渡しを受け、着工時に支払って記帳した{advancePercent}%を除く残額を当座預金口座から振り込んだ。',
    entry: {
      debit: {建物: 'price'},
      credit: {建設仮勘定: 'advance', 当座預金: 'remainder'},
    },
    wrongEntries: [
      {
        debit: {建物: 'pricePlusAdvance'},
        credit: {建設仮勘定: 'advance', 当座預金: 'price'},
        note: '着工時の支払額は請負金額の一部なので、建物の取得原価には上乗せしません。',
      },
      {
        debit: {建物: 'remainder'},
        credit: {建設仮勘定: 'advance', 当座預金: 'priceLessAdvanceTwice'},
        note: '請負金額から、着工時の支払額¥{advance}を二重に差し引いた金額です。',
      },
    ],
    accountDistractors: {
      前払金: {confusedWith: '建設仮勘定'},
      仮払金:
        '着工時の支払いは工事代金とわかっているので、仮払金ではなく建設仮勘定に記録してあります。',
      構築物: '構築物は塀や舗装路などに使う勘定で、倉庫は建物で処理します。',
      未払金:
        '残額は引渡しのときに振り込んでいるので、未払いの代金は残りません。',
      修繕費:
        '修繕費は今ある固定資産を維持するための支出で、新築の代金は建物の取得原価になります。',
    },
    explanation: [
      '完成前に支払った工事代金は建設仮勘定に記録しておき、引渡しを受けたときに建物へ振り替えます。',
      '着工時 {price} × {advancePercent}% = {advance}',
      '残額 {price} − {advance} = {remainder}',
      '請負金額の全額を建物（資産の増加）として借方に、建設仮勘定と当座預金を資産の減少として貸方に記入します。',
    ],
  }),

  defineQuestion({
    id: 'advanced-fixed-assets-installment-purchase',
    version: 1,
    parameters: {
      installmentCount: [5, 6, 8, 10],
      monthlyPrincipal: createRange(80_000, 180_000, 10_000),
      monthlyInterest: createRange(1_500, 4_000, 500),
    },
    deriveValues: ({installmentCount, monthlyPrincipal, monthlyInterest}) => {
      const cashPrice = monthlyPrincipal * installmentCount;
      const interest = monthlyInterest * installmentCount;
      return {
        cashPrice,
        interest,
        installment: monthlyPrincipal + monthlyInterest,
        total: cashPrice + interest,
        totalPlusInterest: cashPrice + interest * 2,
        cashPriceLessInterest: cashPrice - interest,
      };
    },
    text: '事務用の複合機（現金購入価額¥{cashPrice}）を、翌月から毎月¥{installment}の{installmentCount}回払いで購入した。利息相当額は区分し、資産の勘定で処理する。',
    entry: {
      debit: {備品: 'cashPrice', 前払利息: 'interest'},
      credit: {未払金: 'total'},
    },
    wrongEntries: [
      {
        debit: {備品: 'total', 前払利息: 'interest'},
        credit: {未払金: 'totalPlusInterest'},
        note: '利息相当額は割賦代金の総額に含まれているので、重ねて加えません。',
      },
      {
        debit: {備品: 'cashPriceLessInterest', 前払利息: 'interest'},
        credit: {未払金: 'cashPrice'},
        note: '現金購入価額には利息が含まれていないので、利息相当額は差し引きません。',
      },
    ],
    accountDistractors: {
      支払利息:
        '利息相当額は資産の勘定で処理するので、費用の支払利息ではなく前払利息にします。',
      未払利息:
        '未払利息は経過した期間の利息を表す負債で、購入した時点では生じていません。',
      買掛金: {confusedWith: '未払金'},
      仕入: {confusedWith: '備品'},
      消耗品費: {confusedWith: '備品'},
    },
    amountDistractors: {
      installment:
        '1回分の支払額ですが、未払金には{installmentCount}回分の総額を計上します。',
    },
    explanation: [
      '割賦で購入しても備品の取得原価は現金購入価額とし、支払総額との差額は利息として区分します。',
      '支払総額 {installment} × {installmentCount}回 = {total}',
      '利息 {total} − {cashPrice} = {interest}',
      '備品と、これからの期間の利息である前払利息は資産の増加として借方に、支払総額は未払金（負債の増加）として貸方に記入します。',
    ],
  }),

  defineQuestion({
    id: 'advanced-fixed-assets-grant-reduction',
    version: 1,
    parameters: {
      grant: createRange(800_000, 3_000_000, 100_000),
      ownFunds: createRange(1_500_000, 6_000_000, 100_000),
    },
    deriveValues: ({grant, ownFunds}) => ({
      cost: grant + ownFunds,
      costPlusGrant: grant * 2 + ownFunds,
    }),
    text: '受取時に記帳済みの国庫補助金¥{grant}と自己資金¥{ownFunds}で機械を購入して普通預金口座から支払い、補助金の全額を直接控除方式で圧縮記帳した。購入と圧縮の仕訳は相殺しない。',
    entry: {
      debit: {機械装置: 'cost', 固定資産圧縮損: 'grant'},
      credit: {普通預金: 'cost', 機械装置: 'grant'},
    },
    wrongEntries: [
      {
        debit: {機械装置: 'ownFunds', 固定資産圧縮損: 'grant'},
        credit: {普通預金: 'ownFunds', 機械装置: 'grant'},
        note: '自己資金の額は圧縮後の帳簿価額に当たりますが、購入の仕訳には補助金を含む代金の全額を記入します。',
      },
      {
        debit: {機械装置: 'cost', 固定資産圧縮損: 'grant'},
        credit: {普通預金: 'costPlusGrant'},
        note: '圧縮記帳は帳簿価額を減らすだけの処理なので、圧縮額を支払額には加えません。',
      },
    ],
    accountDistractors: {
      国庫補助金受贈益:
        '補助金は受け取ったときに収益に計上済みで、圧縮記帳でもその収益は取り消しません。',
      減価償却費:
        '補助金に相当する額の減額は、使用期間への原価の配分ではないので、固定資産圧縮損とします。',
      固定資産除却損:
        '固定資産除却損は使用をやめたときの損失で、圧縮記帳による減額には使いません。',
      未払金: '代金は全額を支払っているので、未払金は生じません。',
      未収入金: '補助金は受取済みなので、これから受け取る額はありません。',
    },
    explanation: [
      'まず購入代金の全額を、機械装置（資産の増加）として借方に、普通預金（資産の減少）として貸方に記入します。',
      '{grant} + {ownFunds} = {cost}',
      '直接控除方式では、補助金と同じ¥{grant}を固定資産圧縮損（費用の発生）として借方に記入し、貸方で機械装置を減らします。',
      'この損失が補助金の収益を打ち消すので、補助金への課税が将来に繰り延べられます。',
    ],
  }),

  defineQuestion({
    id: 'advanced-fixed-assets-revised-depreciation-rate',
    version: 1,
    parameters: {
      cost: createRange(500_000, 5_000_000, 250_000),
      schedule: DECLINING_BALANCE_SCHEDULES,
    },
    firstVariant: {cost: 2_500_000, schedule: DECLINING_BALANCE_SCHEDULES[1]},
    deriveValues: ({cost, schedule}) => {
      const guaranteedAmount = applyRate(cost, schedule.guaranteeRate);
      const bookValue = calculateRevisedCost(
        cost,
        schedule.rate,
        guaranteedAmount,
      );
      return {
        ...schedule,
        guaranteedAmount,
        bookValue,
        accumulatedDepreciation: cost - bookValue,
        unadjustedDepreciation: applyRate(bookValue, schedule.rate),
        depreciation: applyRate(bookValue, schedule.revisedRate),
        depreciationOnCost: applyRate(cost, schedule.revisedRate),
      };
    },
    text: '年次決算で、備品（取得原価¥{cost}、期首の減価償却累計額¥{accumulatedDepreciation}）を200%定率法、間接法で償却した。償却率{rate}、改定償却率{revisedRate}（前期まで未適用）、保証率{guaranteeRate}で、円未満は切り捨てる。',
    entry: {
      debit: {減価償却費: 'depreciation'},
      credit: {備品減価償却累計額: 'depreciation'},
    },
    accountDistractors: {
      備品: {confusedWith: '備品減価償却累計額'},
      修繕費: {confusedWith: '減価償却費'},
      建物減価償却累計額:
        '償却したのは備品なので、累計額も備品の勘定に記入します。',
      固定資産除却損:
        '備品は引き続き使用するので、除却による損失は生じません。',
      車両運搬具減価償却累計額:
        '償却したのは車両ではなく備品なので、備品減価償却累計額に記入します。',
      固定資産圧縮損:
        '固定資産圧縮損は補助金などによる圧縮記帳の勘定で、毎期の償却には使いません。',
    },
    amountDistractors: {
      unadjustedDepreciation:
        '通常の償却率による金額ですが、償却保証額¥{guaranteedAmount}を下回るので改定償却率に切り替えます。',
      guaranteedAmount:
        '償却保証額は切替えの判定に使う金額で、そのまま減価償却費にはしません。',
      depreciationOnCost:
        '改定償却率は、取得原価ではなく、切り替える年度の期首帳簿価額に掛けます。',
    },
    explanation: [
      '通常の償却額が償却保証額（取得原価×保証率）を下回る年度からは、その年度の期首帳簿価額に改定償却率を掛けて償却します（円未満切捨て）。',
      '帳簿価額 {cost} − {accumulatedDepreciation} = {bookValue}',
      '通常の償却額 {bookValue} × {rate} = {unadjustedDepreciation}',
      '償却保証額 {cost} × {guaranteeRate} = {guaranteedAmount}',
      '判定 {unadjustedDepreciation} < {guaranteedAmount}',
      '当期の償却額 {bookValue} × {revisedRate} = {depreciation}',
      '減価償却費（費用の発生）を借方に記入し、間接法なので貸方は備品減価償却累計額とします。',
    ],
  }),

  defineQuestion({
    id: 'advanced-fixed-assets-retirement-with-scrap-value',
    version: 1,
    parameters: {
      annualDepreciation: createRange(60_000, 240_000, 10_000),
      usefulLife: [5, 6, 8, 10],
      elapsedYears: createRange(3, 8),
      scrapValue: createRange(15_000, 80_000, 5_000),
    },
    deriveValues: ({
      annualDepreciation,
      usefulLife,
      elapsedYears,
      scrapValue,
    }) => {
      const bookValue = annualDepreciation * (usefulLife - elapsedYears);
      return {
        bookValue,
        cost: annualDepreciation * usefulLife,
        accumulatedDepreciation: annualDepreciation * elapsedYears,
        loss: bookValue - scrapValue,
        depreciationWithExtraYear: annualDepreciation * (elapsedYears + 1),
        lossWithExtraYear: bookValue - annualDepreciation - scrapValue,
      };
    },
    text: '前期末までに{elapsedYears}年分を償却した備品（取得原価¥{cost}、耐用年数{usefulLife}年、残存価額ゼロ、定額法、間接法）を期首に除却した。見積処分価値は¥{scrapValue}である。',
    entry: {
      debit: {
        備品減価償却累計額: 'accumulatedDepreciation',
        貯蔵品: 'scrapValue',
        固定資産除却損: 'loss',
      },
      credit: {備品: 'cost'},
    },
    wrongEntries: [
      {
        debit: {
          備品減価償却累計額: 'accumulatedDepreciation',
          固定資産除却損: 'bookValue',
        },
        credit: {備品: 'cost'},
        note: '帳簿価額の全額ですが、処分価値¥{scrapValue}は貯蔵品として残るので損失から除きます。',
      },
      {
        debit: {
          備品減価償却累計額: 'depreciationWithExtraYear',
          貯蔵品: 'scrapValue',
          固定資産除却損: 'lossWithExtraYear',
        },
        credit: {備品: 'cost'},
        note: '当期の1年分まで償却した場合の金額ですが、期首の除却なので償却済みの額は{elapsedYears}年分です。',
      },
    ],
    accountDistractors: {
      固定資産売却損: {confusedWith: '固定資産除却損'},
      減価償却費:
        '期首に除却しており当期は使用していないので、減価償却費は計上しません。',
      未収入金:
        '処分価値は見積額で、まだ売却していないため、代金を受け取る権利はありません。',
      繰越商品:
        '除却した備品は販売用に仕入れた商品ではないので、貯蔵品として記録します。',
    },
    explanation: [
      '除却した備品は、取得原価を貸方に、備品減価償却累計額を借方に記入して帳簿から除きます。',
      '累計額 {cost} ÷ {usefulLife}年 × {elapsedYears}年 = {accumulatedDepreciation}',
      '帳簿価額 {cost} − {accumulatedDepreciation} = {bookValue}',
      '帳簿価額のうち、処分価値は貯蔵品（資産の増加）、残りは固定資産除却損（費用の発生）として借方に記入します。',
      '除却損 {bookValue} − {scrapValue} = {loss}',
    ],
  }),

  defineQuestion({
    id: 'advanced-fixed-assets-vehicle-trade-in',
    version: 1,
    parameters: {
      oldCost: createRange(1_800_000, 3_600_000, 100_000),
      newCost: createRange(2_400_000, 4_500_000, 100_000),
      totalDistance: [150_000, 200_000, 250_000],
      usagePercent: [60, 64, 70, 72, 80],
      tradeInValue: createRange(200_000, 800_000, 50_000),
    },
    deriveValues: ({
      oldCost,
      newCost,
      totalDistance,
      usagePercent,
      tradeInValue,
    }) => {
      const accumulatedDepreciation = (oldCost * usagePercent) / 100;
      const bookValue = oldCost - accumulatedDepreciation;
      const loss = bookValue - tradeInValue;
      return {
        accumulatedDepreciation,
        bookValue,
        loss,
        drivenDistance: (totalDistance * usagePercent) / 100,
        payable: newCost - tradeInValue,
        lossFromAccumulatedDepreciation: accumulatedDepreciation - tradeInValue,
        newCostLessBookValue: newCost - bookValue,
      };
    },
    text: '期首に車両（取得原価¥{oldCost}、残存価額ゼロ、生産高比例法、間接法、総走行可能距離{totalDistance}kmのうち{drivenDistance}kmを走行）を¥{tradeInValue}で下取りに出し、新車¥{newCost}を購入して差額は翌月払いとした。新旧の車両は相殺しない。',
    entry: {
      debit: {
        車両運搬具: 'newCost',
        車両運搬具減価償却累計額: 'accumulatedDepreciation',
        固定資産売却損: 'loss',
      },
      credit: {車両運搬具: 'oldCost', 未払金: 'payable'},
    },
    wrongEntries: [
      {
        debit: {
          車両運搬具: 'newCost',
          車両運搬具減価償却累計額: 'bookValue',
          固定資産売却損: 'lossFromAccumulatedDepreciation',
        },
        credit: {車両運搬具: 'oldCost', 未払金: 'payable'},
        note: '減価償却累計額と下取価額の差額ですが、売却損は帳簿価額と下取価額の差額です。',
      },
      {
        debit: {
          車両運搬具: 'newCost',
          車両運搬具減価償却累計額: 'accumulatedDepreciation',
        },
        credit: {車両運搬具: 'oldCost', 未払金: 'newCostLessBookValue'},
        note: '新車両の代金から差し引くのは、旧車両の帳簿価額ではなく下取価額¥{tradeInValue}です。',
      },
    ],
    accountDistractors: {
      固定資産除却損: {confusedWith: '固定資産売却損'},
      固定資産売却益:
        '下取価額¥{tradeInValue}が帳簿価額¥{bookValue}を下回るので、差額は売却益ではなく売却損です。',
      買掛金: {confusedWith: '未払金'},
      減価償却費:
        '期首の買換えで当期の走行はないので、減価償却費は計上しません。',
    },
    amountDistractors: {
      bookValue:
        '旧車両の帳簿価額ですが、間接法では取得原価と減価償却累計額に分けて記入します。',
    },
    explanation: [
      '買換えは、旧車両を下取価額で売却し、その代金を新車両の購入に充てる取引です。',
      '旧車両は取得原価を貸方に、走行距離に応じた減価償却累計額を借方に記入し、下取価額が帳簿価額に満たない分を借方の固定資産売却損とします。',
      '累計額 {oldCost} × {drivenDistance}km ÷ {totalDistance}km = {accumulatedDepreciation}',
      '売却損 {oldCost} − {accumulatedDepreciation} − {tradeInValue} = {loss}',
      '新車両は購入価額で車両運搬具（資産の増加）として借方に、下取価額を差し引いた残額は未払金（負債の増加）として貸方に記入します。',
      '未払金 {newCost} − {tradeInValue} = {payable}',
    ],
  }),

  defineQuestion({
    id: 'advanced-fixed-assets-fire-claim-pending',
    version: 1,
    parameters: {
      annualDepreciation: createRange(360_000, 1_200_000, 120_000),
      usefulLife: [20, 25, 30],
      elapsedYears: createRange(5, 14),
      elapsedMonths: [2, 3, 4, 5, 7, 8, 9, 10, 11],
      coveragePercent: [70, 80, 90],
    },
    deriveValues: ({
      annualDepreciation,
      usefulLife,
      elapsedYears,
      elapsedMonths,
      coveragePercent,
    }) => {
      const cost = annualDepreciation * usefulLife;
      const accumulatedDepreciation = annualDepreciation * elapsedYears;
      const openingBookValue = cost - accumulatedDepreciation;
      const depreciation = (annualDepreciation * elapsedMonths) / 12;
      const coverage = (cost * coveragePercent) / 100;
      return {
        cost,
        accumulatedDepreciation,
        openingBookValue,
        depreciation,
        fireMonth: ((elapsedMonths + 2) % 12) + 1,
        insuredAmount: coverage - (coverage % 500_000),
        bookValue: openingBookValue - depreciation,
        bookValueAfterFullYear: openingBookValue - annualDepreciation,
      };
    },
    constraints: {
      isFullyInsured: ({insuredAmount, openingBookValue}) =>
        insuredAmount > openingBookValue,
    },
    text: '{fireMonth}月末に倉庫（取得原価¥{cost}、期首の減価償却累計額¥{accumulatedDepreciation}、耐用年数{usefulLife}年、残存価額ゼロ、定額法、間接法）が全焼し、火災保険金（契約額¥{insuredAmount}）を請求した。期首（4月1日）からの償却費は月割りで計上する。',
    entry: {
      debit: {
        建物減価償却累計額: 'accumulatedDepreciation',
        減価償却費: 'depreciation',
        未決算: 'bookValue',
      },
      credit: {建物: 'cost'},
    },
    wrongEntries: [
      {
        debit: {
          建物減価償却累計額: 'accumulatedDepreciation',
          未決算: 'openingBookValue',
        },
        credit: {建物: 'cost'},
        note: '期首の帳簿価額で、当期の{elapsedMonths}か月分の減価償却費を差し引いていません。',
      },
      {
        debit: {
          建物減価償却累計額: 'accumulatedDepreciation',
          減価償却費: 'annualDepreciation',
          未決算: 'bookValueAfterFullYear',
        },
        credit: {建物: 'cost'},
        note: '1年分を償却した場合の金額ですが、当期に使用したのは4月から{fireMonth}月までの{elapsedMonths}か月です。',
      },
    ],
    accountDistractors: {
      火災損失:
        '帳簿価額は保険の契約額の範囲内なので、保険金が確定するまで火災損失は計上しません。',
      未収入金: {confusedWith: '未決算'},
      保険差益:
        '保険差益は帳簿価額を上回る保険金が確定したときの収益で、請求しただけでは計上しません。',
      固定資産除却損:
        '保険を掛けた建物の焼失は除却とは区別し、保険金が確定するまで未決算としておきます。',
    },
    amountDistractors: {
      insuredAmount:
        '契約額は保険金の上限であり、未決算に計上するのは焼失時の帳簿価額です。',
    },
    explanation: [
      '焼失した建物は取得原価を貸方に記入し、期首の減価償却累計額と、4月から{fireMonth}月までの減価償却費を借方に記入します。',
      '当期分 {cost} ÷ {usefulLife}年 × {elapsedMonths}か月 ÷ 12か月 = {depreciation}',
      '帳簿価額 {cost} − {accumulatedDepreciation} − {depreciation} = {bookValue}',
      '帳簿価額は保険の契約額の範囲内なので、保険金が確定するまで全額を借方の未決算としておきます。',
    ],
  }),
];
