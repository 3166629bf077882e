import {createRange, defineQuestion} from '../template';

/** A bond traded between coupon dates. No accrual period includes February. */
const BOND_TRADE_PARAMETERS = {
  faceValue: createRange(1_000_000, 8_000_000, 1_000_000),
  unitPrice: createRange(97.2, 99.6, 0.1),
  // Multiples of 0.365% give whole-yen interest for any day count.
  ratePercent: [0.73, 1.46, 2.19, 2.92],
  lastCouponMonth: [3, 6, 9],
  fullMonthCount: [1, 2],
  tradeDay: createRange(6, 26),
};

type BondTrade = Record<keyof typeof BOND_TRADE_PARAMETERS, number>;

interface BondTradeValues {
  readonly tradeMonth: number;
  readonly unitPriceText: string;
  readonly cleanPrice: number;
  readonly dayCountExpression: string;
  readonly dayCount: number;
  readonly annualInterest: number;
  readonly interest: number;
}

function deriveBondTradeValues({
  faceValue,
  unitPrice,
  ratePercent,
  lastCouponMonth,
  fullMonthCount,
  tradeDay,
}: BondTrade): BondTradeValues {
  const tradeMonth = lastCouponMonth + fullMonthCount + 1;
  // Day 0 with a 1-based month is the last day of that month.
  const monthLengths = createRange(lastCouponMonth + 1, tradeMonth - 1).map(
    month => new Date(2001, month, 0).getDate(),
  );
  const dayCounts = [...monthLengths, tradeDay];
  const dayCount = dayCounts.reduce((sum, count) => sum + count);
  const annualInterest = (faceValue * ratePercent) / 100;
  return {
    tradeMonth,
    unitPriceText: unitPrice.toFixed(2),
    cleanPrice: Math.round((faceValue * unitPrice) / 100),
    dayCountExpression: dayCounts.map(count => `${count}日`).join(' + '),
    dayCount,
    annualInterest,
    interest: (annualInterest * dayCount) / 365,
  };
}

export default [
  defineQuestion({
    id: 'securities-bond-purchase-with-accrued-interest',
    version: 1,
    parameters: {
      ...BOND_TRADE_PARAMETERS,
      commission: createRange(3_000, 9_000, 1_000),
    },
    deriveValues: ({commission, ...trade}) => {
      const tradeValues = deriveBondTradeValues(trade);
      const {cleanPrice, interest, annualInterest} = tradeValues;
      const cost = cleanPrice + commission;
      const interestWithExtraDay = interest + annualInterest / 365;
      return {
        ...tradeValues,
        cost,
        payment: cost + interest,
        interestWithExtraDay,
        paymentWithExtraDay: cost + interestWithExtraDay,
      };
    },
    constraints: {
      isCostBelowFaceValue: ({cost, faceValue}) => cost < faceValue,
    },
    text: '{tradeMonth}月{tradeDay}日、満期まで保有する社債（額面¥{faceValue}、年利率{ratePercent}%）を額面¥100につき¥{unitPriceText}で購入し、手数料¥{commission}、端数利息（{lastCouponMonth}月末の利払日の翌日から本日まで、1年365日の日割り）とともに普通預金口座から支払った。',
    entry: {
      debit: {満期保有目的債券: 'cost', 有価証券利息: 'interest'},
      credit: {普通預金: 'payment'},
    },
    wrongEntries: [
      {
        debit: {
          満期保有目的債券: 'cleanPrice',
          支払手数料: 'commission',
          有価証券利息: 'interest',
        },
        credit: {普通預金: 'payment'},
        note: '購入時の手数料¥{commission}は、費用として分けずに社債の取得原価に含めます。',
      },
      {
        debit: {満期保有目的債券: 'cost', 有価証券利息: 'interestWithExtraDay'},
        credit: {普通預金: 'paymentWithExtraDay'},
        note: '端数利息を1日多く計算した場合の金額ですが、利払日の翌日から数えると{dayCount}日です。',
      },
    ],
    accountDistractors: {
      支払利息:
        '売り手に支払う端数利息は借入れの利息ではないので、有価証券利息の借方に記入します。',
      売買目的有価証券: {confusedWith: '満期保有目的債券'},
      その他有価証券:
        '満期まで保有する目的の社債は、その他有価証券ではなく満期保有目的債券に分類します。',
      未払金: '代金は普通預金から支払っているので、未払金は生じません。',
    },
    explanation: [
      '購入代価に手数料を加えた取得原価を、満期保有目的債券（資産の増加）として借方に記入します。',
      '{faceValue} × {unitPriceText} ÷ 100 + {commission} = {cost}',
      '端数利息は次の利払日に受け取る利息のうち売り手の保有期間分なので、有価証券利息（収益の減少）として借方に記入します。',
      '日数 {dayCountExpression} = {dayCount}日',
      '{faceValue} × {ratePercent}% × {dayCount}日 ÷ 365日 = {interest}',
      '支払った合計額は、普通預金（資産の減少）として貸方に記入します。',
      '{cost} + {interest} = {payment}',
    ],
  }),

  defineQuestion({
    id: 'securities-bond-sale-with-accrued-interest',
    version: 1,
    parameters: {
      ...BOND_TRADE_PARAMETERS,
      unitGain: createRange(0.4, 1.6, 0.1),
    },
    deriveValues: ({unitGain, ...trade}) => {
      const tradeValues = deriveBondTradeValues(trade);
      const {cleanPrice, interest, annualInterest} = tradeValues;
      const gain = (trade.faceValue * unitGain) / 100;
      return {
        ...tradeValues,
        gain,
        bookValue: cleanPrice - gain,
        receivable: cleanPrice + interest,
        gainWithInterest: gain + interest,
        receivableWithAnnualInterest: cleanPrice + annualInterest,
      };
    },
    text: '{tradeMonth}月{tradeDay}日、売買目的の社債（額面¥{faceValue}、帳簿価額¥{bookValue}、年利率{ratePercent}%）を額面¥100につき¥{unitPriceText}で売却した。代金と端数利息（{lastCouponMonth}月末の利払日の翌日から本日まで、1年365日の日割り）は後日受け取る。',
    entry: {
      debit: {未収入金: 'receivable'},
      credit: {
        売買目的有価証券: 'bookValue',
        有価証券利息: 'interest',
        有価証券売却益: 'gain',
      },
    },
    wrongEntries: [
      {
        debit: {未収入金: 'receivable'},
        credit: {
          売買目的有価証券: 'bookValue',
          有価証券売却益: 'gainWithInterest',
        },
        note: '売却益に端数利息を含めた金額ですが、端数利息は有価証券利息として分けます。',
      },
      {
        debit: {未収入金: 'receivableWithAnnualInterest'},
        credit: {
          売買目的有価証券: 'bookValue',
          有価証券利息: 'annualInterest',
          有価証券売却益: 'gain',
        },
        note: '利息を1年分で計算した場合の金額ですが、端数利息は{dayCount}日分です。',
      },
      {
        debit: {未収入金: 'cleanPrice'},
        credit: {売買目的有価証券: 'bookValue', 有価証券売却益: 'gain'},
        note: '社債の売却価額だけの金額で、あわせて受け取る端数利息が抜けています。',
      },
    ],
    accountDistractors: {
      有価証券評価益: {confusedWith: '有価証券売却益'},
      有価証券売却損: {confusedWith: '有価証券売却益'},
      売掛金: {confusedWith: '未収入金'},
      満期保有目的債券: {confusedWith: '売買目的有価証券'},
    },
    explanation: [
      '売買目的有価証券（資産の減少）は帳簿価額で、売却価額との差額は有価証券売却益（収益の発生）として貸方に記入します。',
      '売却価額 {faceValue} × {unitPriceText} ÷ 100 = {cleanPrice}',
      '売却益 {cleanPrice} − {bookValue} = {gain}',
      '端数利息は売却益と分け、有価証券利息（収益の発生）として貸方に記入します。',
      '日数 {dayCountExpression} = {dayCount}日',
      '{faceValue} × {ratePercent}% × {dayCount}日 ÷ 365日 = {interest}',
      '後日受け取る合計額が、借方の未収入金（資産の増加）です。',
      '{cleanPrice} + {interest} = {receivable}',
    ],
  }),

  defineQuestion({
    id: 'securities-trading-shares-valuation-loss',
    version: 1,
    parameters: {
      shareCount: createRange(500, 3_000, 100),
      unitPrice: createRange(900, 2_800, 50),
      unitDecline: createRange(30, 180, 10),
      commission: createRange(4_000, 12_000, 1_000),
    },
    deriveValues: ({shareCount, unitPrice, unitDecline, commission}) => {
      const unitFairValue = unitPrice - unitDecline;
      const priceDecline = unitDecline * shareCount;
      return {
        unitFairValue,
        bookValue: unitPrice * shareCount + commission,
        fairValue: unitFairValue * shareCount,
        loss: priceDecline + commission,
        priceDecline,
        declineLessCommission: priceDecline - commission,
      };
    },
    text: '当期に1株¥{unitPrice}（別に手数料が総額¥{commission}）で購入した売買目的の株式{shareCount}株を、決算で1株¥{unitFairValue}の時価に評価替えした。',
    entry: {
      debit: {有価証券評価損: 'loss'},
      credit: {売買目的有価証券: 'loss'},
    },
    accountDistractors: {
      有価証券売却損: {confusedWith: '有価証券評価損'},
      有価証券評価益: {confusedWith: '有価証券評価損'},
      その他有価証券: {confusedWith: '売買目的有価証券'},
      満期保有目的債券:
        '保有しているのは債券ではなく売買目的の株式なので、売買目的有価証券を減らします。',
      その他有価証券評価差額金:
        '売買目的有価証券の評価差額は、純資産に直接計上せず当期の損益にします。',
      支払手数料:
        '購入時の手数料は株式の取得原価に含めてあるので、支払手数料にはしません。',
    },
    amountDistractors: {
      priceDecline:
        '株価の下落分だけの金額で、帳簿価額に含まれる手数料¥{commission}が抜けています。',
      declineLessCommission:
        '購入代価から手数料を差し引いて時価と比べた金額ですが、手数料は取得原価に加えます。',
      fairValue: '期末の時価そのものではなく、帳簿価額との差額を記入します。',
    },
    explanation: [
      '売買目的有価証券は決算で時価に評価替えし、購入時の手数料を含む帳簿価額との差額を当期の損益にします。',
      '帳簿価額 {unitPrice} × {shareCount}株 + {commission} = {bookValue}',
      '時価 {unitFairValue} × {shareCount}株 = {fairValue}',
      '差額 {bookValue} − {fairValue} = {loss}',
      '時価のほうが低いので、有価証券評価損（費用の発生）を借方に、売買目的有価証券（資産の減少）を貸方に記入します。',
    ],
  }),

  defineQuestion({
    id: 'securities-amortized-cost',
    version: 1,
    parameters: {
      faceValue: createRange(2_000_000, 9_000_000, 1_000_000),
      discountPercent: createRange(1.2, 4.8, 0.2),
      termYears: [3, 4, 5, 6],
      purchaseMonth: [6, 7, 8, 9, 11, 12, 1, 2],
    },
    deriveValues: ({faceValue, discountPercent, termYears, purchaseMonth}) => {
      const discount = Math.round((faceValue * discountPercent) / 100);
      // The fiscal year starts in April.
      const monthsBeforePurchase = (purchaseMonth + 8) % 12;
      const monthsHeld = 12 - monthsBeforePurchase;
      const termMonths = termYears * 12;
      const monthlyAmortization = discount / termMonths;
      const cost = faceValue - discount;
      const amortization = monthlyAmortization * monthsHeld;
      return {
        discount,
        monthsBeforePurchase,
        monthsHeld,
        termMonths,
        monthlyAmortization,
        cost,
        amortization,
        annualAmortization: monthlyAmortization * 12,
        amortizationBeforePurchase: monthlyAmortization * monthsBeforePurchase,
        amortizedCost: cost + amortization,
      };
    },
    constraints: {
      isMonthlyAmortizationRound: ({monthlyAmortization}) =>
        monthlyAmortization % 100 === 0,
    },
    text: '3月末の決算で、当期の{purchaseMonth}月1日に¥{cost}で取得した満期保有目的の社債（額面¥{faceValue}、取得から満期まで{termYears}年）に償却原価法（定額法、月割り）を適用した。額面との差額は金利の調整で、クーポン利息は処理済みである。',
    entry: {
      debit: {満期保有目的債券: 'amortization'},
      credit: {有価証券利息: 'amortization'},
    },
    accountDistractors: {
      有価証券評価益:
        '償却原価法による増加額は時価の変動ではなく金利の調整なので、有価証券利息にします。',
      有価証券売却益: '社債は売却せずに保有しているので、売却益は生じません。',
      未収利息:
        '償却額は未収利息にせず、満期保有目的債券の帳簿価額に直接加えます。',
      支払利息:
        '当社は社債を保有して利息を得る側なので、金利の調整額は有価証券利息（収益）にします。',
      売買目的有価証券: {confusedWith: '満期保有目的債券'},
      その他有価証券評価差額金:
        '満期保有目的の社債は時価に評価替えしないので、評価差額は生じません。',
    },
    amountDistractors: {
      discount:
        '額面との差額の全額ですが、満期までの{termYears}年間に配分します。',
      annualAmortization:
        '1年分の償却額ですが、当期に保有したのは{monthsHeld}か月です。',
      amortizationBeforePurchase:
        '期首から取得までの{monthsBeforePurchase}か月分ですが、償却するのは取得から決算までの{monthsHeld}か月分です。',
      amortizedCost:
        '償却後の帳簿価額ですが、記入するのは当期の増加額だけです。',
    },
    explanation: [
      '償却原価法では、額面と取得原価の差額を満期までの期間に配分し、当期は{purchaseMonth}月から3月までの{monthsHeld}か月分を計上します。',
      '差額 {faceValue} − {cost} = {discount}',
      '当期分 {discount} × {monthsHeld}か月 ÷ {termMonths}か月 = {amortization}',
      '帳簿価額を額面に近づけるため満期保有目的債券（資産の増加）を借方に記入し、金利の調整なので貸方は有価証券利息（収益の発生）とします。',
    ],
  }),

  defineQuestion({
    id: 'securities-available-for-sale-valuation',
    version: 1,
    parameters: {
      shareCount: createRange(1_000, 5_000, 500),
      unitCost: createRange(800, 2_400, 100),
      unitIncrease: createRange(80, 400, 20),
      taxPercent: [25, 30, 35, 40],
    },
    firstVariant: {taxPercent: 30},
    deriveValues: ({shareCount, unitCost, unitIncrease, taxPercent}) => {
      const unitFairValue = unitCost + unitIncrease;
      const fairValue = unitFairValue * shareCount;
      const gain = unitIncrease * shareCount;
      const deferredTax = (gain * taxPercent) / 100;
      const taxOnFairValue = (fairValue * taxPercent) / 100;
      return {
        unitFairValue,
        gain,
        deferredTax,
        gainAfterTax: gain - deferredTax,
        fairValue,
        taxOnFairValue,
        fairValueAfterTax: fairValue - taxOnFairValue,
      };
    },
    text: '取引関係の維持のため当期に1株¥{unitCost}で取得した株式{shareCount}株を、決算で時価（1株¥{unitFairValue}）に評価替えした。全部純資産直入法により、税効果会計（実効税率{taxPercent}%）を適用する。',
    entry: {
      debit: {その他有価証券: 'gain'},
      credit: {
        繰延税金負債: 'deferredTax',
        その他有価証券評価差額金: 'gainAfterTax',
      },
    },
    wrongEntries: [
      {
        debit: {その他有価証券: 'fairValue'},
        credit: {その他有価証券評価差額金: 'fairValue'},
        note: '期末の時価そのものではなく、取得原価との差額だけ帳簿価額を増やします。',
      },
      {
        debit: {その他有価証券: 'fairValue'},
        credit: {
          繰延税金負債: 'taxOnFairValue',
          その他有価証券評価差額金: 'fairValueAfterTax',
        },
        note: '時価の総額に税効果を適用した場合の金額ですが、税率を掛けるのは評価差額¥{gain}です。',
      },
    ],
    accountDistractors: {
      法人税等調整額: {confusedWith: 'その他有価証券評価差額金'},
      有価証券評価益: {confusedWith: 'その他有価証券評価差額金'},
      繰延税金資産:
        '時価の上昇分は将来売却したときに税金を増やすので、繰延税金資産ではなく繰延税金負債を計上します。',
      未払法人税等: {confusedWith: '繰延税金負債'},
      売買目的有価証券: {confusedWith: 'その他有価証券'},
    },
    explanation: [
      '取引関係の維持のために持つこの株式はその他有価証券にあたり、時価の上昇分を資産の増加として借方に記入します。',
      '({unitFairValue} − {unitCost}) × {shareCount}株 = {gain}',
      'このうち将来の税金にあたる額は繰延税金負債（負債の増加）、残りはその他有価証券評価差額金（純資産の増加）として貸方に記入します。',
      '{gain} × {taxPercent}% = {deferredTax}',
      '{gain} − {deferredTax} = {gainAfterTax}',
      '評価差額は当期の損益にしないので、法人税等調整額は使いません。',
    ],
  }),
];
