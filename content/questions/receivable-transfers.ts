import {deriveDigitErrors, DIGIT_ERROR_NOTES} from '../digitErrors';
import {createRange, defineQuestion} from '../template';

export default [
  defineQuestion({
    id: 'receivable-transfers-electronic-claim-discounted',
    version: 1,
    parameters: {
      balance: createRange(2_000_000, 4_000_000, 500_000),
      faceValue: createRange(500_000, 1_800_000, 100_000),
      // Multiples of 0.365% give a whole-yen discount for any dayCount.
      ratePercent: [1.46, 2.19, 2.92, 3.65],
      dayCount: createRange(20, 60, 5),
    },
    deriveValues: ({balance, faceValue, ratePercent, dayCount}) => {
      const annualDiscount = (faceValue * ratePercent) / 100;
      const discount = (annualDiscount * dayCount) / 365;
      const discountOnBalance = (discount * balance) / faceValue;
      return {
        discount,
        proceeds: faceValue - discount,
        annualDiscount,
        proceedsAfterAnnualDiscount: faceValue - annualDiscount,
        discountOnBalance,
        proceedsAfterDiscountOnBalance: faceValue - discountOnBalance,
      };
    },
    text: '売上代金の電子記録債権¥{balance}のうち¥{faceValue}を銀行で割り引き、手取金を当座預金とした。割引率は年{ratePercent}%、割引日数は{dayCount}日（1年は365日）である。',
    entry: {
      debit: {当座預金: 'proceeds', 電子記録債権売却損: 'discount'},
      credit: {電子記録債権: 'faceValue'},
    },
    wrongEntries: [
      {
        debit: {
          当座預金: 'proceedsAfterAnnualDiscount',
          電子記録債権売却損: 'annualDiscount',
        },
        credit: {電子記録債権: 'faceValue'},
        note: '割引料を1年分で計算した場合の金額ですが、差し引かれるのは{dayCount}日分です。',
      },
      {
        debit: {
          当座預金: 'proceedsAfterDiscountOnBalance',
          電子記録債権売却損: 'discountOnBalance',
        },
        credit: {電子記録債権: 'faceValue'},
        note: '割引料を債権の全額で計算した場合の金額ですが、対象は割り引いた¥{faceValue}だけです。',
      },
    ],
    accountDistractors: {
      支払利息: {confusedWith: '電子記録債権売却損'},
      電子記録債務: {confusedWith: '電子記録債権'},
      売掛金:
        '売掛金は発生記録のときに電子記録債権へ振替済みなので、割引きでは増減しません。',
      営業外電子記録債権: {confusedWith: '電子記録債権'},
      借入金:
        '割引きは借入れではなく債権の売却として扱うので、電子記録債権を減らします。',
    },
    amountDistractors: {
      balance: '保有する債権の全額ですが、減らすのは割り引いた分だけです。',
    },
    explanation: [
      '割引きは支払期日前に債権を銀行へ売ることなので、割り引いた分の電子記録債権（資産の減少）を貸方に記入します。',
      '割引料 {faceValue} × {ratePercent}% × {dayCount}日 ÷ 365日 = {discount}',
      '入金額 {faceValue} − {discount} = {proceeds}',
      '割引料は電子記録債権売却損（費用の発生）、入金額は当座預金（資産の増加）として借方に記入します。',
    ],
  }),

  defineQuestion({
    id: 'receivable-transfers-land-sold-for-electronic-claim',
    version: 1,
    parameters: {
      purchasePrice: createRange(6_000_000, 18_000_000, 1_000_000),
      commissionPercent: [2, 3],
      priceIncrease: createRange(800_000, 3_000_000, 100_000),
    },
    deriveValues: ({purchasePrice, commissionPercent, priceIncrease}) => {
      const commission = (purchasePrice * commissionPercent) / 100;
      return {
        commission,
        salePrice: purchasePrice + priceIncrease,
        bookValue: purchasePrice + commission,
        gain: priceIncrease - commission,
        priceLessCommission: purchasePrice - commission,
        overstatedGain: priceIncrease + commission,
      };
    },
    text: '以前に代価¥{purchasePrice}と仲介手数料¥{commission}で取得した倉庫用地を¥{salePrice}で売却し、代金について電子記録債権の発生記録が行われた。',
    entry: {
      debit: {営業外電子記録債権: 'salePrice'},
      credit: {土地: 'bookValue', 固定資産売却益: 'gain'},
    },
    wrongEntries: [
      {
        debit: {営業外電子記録債権: 'salePrice'},
        credit: {土地: 'purchasePrice', 固定資産売却益: 'priceIncrease'},
        note: '土地の帳簿価額に、取得時の仲介手数料¥{commission}を含め忘れた場合の金額です。',
      },
      {
        debit: {営業外電子記録債権: 'salePrice'},
        credit: {土地: 'priceLessCommission', 固定資産売却益: 'overstatedGain'},
        note: '購入代価から仲介手数料を差し引いた場合の金額ですが、付随費用は取得原価に加えます。',
      },
    ],
    accountDistractors: {
      電子記録債権: {confusedWith: '営業外電子記録債権'},
      営業外電子記録債務:
        '営業外電子記録債務は、土地を買って代金を支払う側が使う勘定です。',
      未収入金:
        '売却代金には発生記録が行われているので、未収入金ではなく営業外電子記録債権にします。',
      固定資産売却損: {confusedWith: '固定資産売却益'},
      支払手数料:
        '仲介手数料は取得時に土地の原価に含めてあるので、支払手数料にはしません。',
    },
    explanation: [
      '商品以外の売却で生じた電子記録債権は、営業外電子記録債権（資産の増加）として借方に記入します。',
      '土地（資産の減少）は取得時の仲介手数料を含む帳簿価額で、売却価額との差額は固定資産売却益（収益の発生）として貸方に記入します。',
      '帳簿価額 {purchasePrice} + {commission} = {bookValue}',
      '売却益 {salePrice} − {bookValue} = {gain}',
    ],
  }),

  defineQuestion({
    id: 'receivable-transfers-note-endorsed',
    version: 1,
    isRemovedIn2027: true,
    parameters: {faceValue: createRange(150_000, 890_000, 10_000)},
    deriveValues: ({faceValue}) => deriveDigitErrors(faceValue),
    text: '先月仕入れた商品の掛け代金を支払うため、売上代金として受け取っていた得意先振出しの約束手形¥{faceValue}を裏書譲渡した。',
    entry: {debit: {買掛金: 'faceValue'}, credit: {受取手形: 'faceValue'}},
    accountDistractors: {
      支払手形:
        '当社が手形を振り出したのではなく、保有する手形を譲渡したので、受取手形を減らします。',
      営業外受取手形:
        '商品の販売代金として受け取った手形は、営業外受取手形ではなく受取手形に記録してあります。',
      手形売却損:
        '手形売却損は銀行で割り引いたときの割引料で、額面どおり支払いに充てる裏書譲渡では生じません。',
      仕入: '仕入は商品を受け取った先月に計上済みなので、代金の支払時には計上しません。',
      売掛金:
        '売上代金は手形で受取済みで、今回決済するのは仕入代金の買掛金です。',
      未払金: {confusedWith: '買掛金'},
    },
    amountDistractors: DIGIT_ERROR_NOTES,
    explanation: [
      '裏書譲渡をすると手形代金¥{faceValue}を受け取る権利が仕入先に移るので、受取手形（資産の減少）を貸方に記入します。',
      '同じ額だけ掛け代金を支払う義務がなくなるので、借方は買掛金（負債の減少）です。',
    ],
  }),

  defineQuestion({
    id: 'receivable-transfers-note-dishonored',
    version: 1,
    isRemovedIn2027: true,
    parameters: {
      faceValue: createRange(300_000, 1_500_000, 50_000),
      claimCosts: createRange(3_000, 15_000, 1_000),
    },
    deriveValues: ({faceValue, claimCosts}) => {
      const {shiftedAmount: shiftedCosts} = deriveDigitErrors(claimCosts);
      return {
        claim: faceValue + claimCosts,
        faceValueLessCosts: faceValue - claimCosts,
        shiftedCosts,
        claimWithShiftedCosts: faceValue + shiftedCosts,
      };
    },
    text: '売上代金として裏書譲渡され、保有していた約束手形¥{faceValue}が不渡りとなった。償還請求の諸費用¥{claimCosts}を現金で支払い、手形代金とともに得意先に請求した。',
    entry: {
      debit: {不渡手形: 'claim'},
      credit: {受取手形: 'faceValue', 現金: 'claimCosts'},
    },
    wrongEntries: [
      {
        debit: {不渡手形: 'faceValue'},
        credit: {受取手形: 'faceValueLessCosts', 現金: 'claimCosts'},
        note: '諸費用は手形代金に加えて請求するもので、手形の額面からは差し引きません。',
      },
      {
        debit: {不渡手形: 'claimWithShiftedCosts'},
        credit: {受取手形: 'faceValue', 現金: 'shiftedCosts'},
        note: '諸費用¥{claimCosts}の桁を1つ読み違えた場合の金額です。',
      },
    ],
    accountDistractors: {
      貸倒損失: {confusedWith: '不渡手形'},
      貸倒引当金:
        '償還を請求している段階では貸倒れではないので、貸倒引当金は取り崩しません。',
      支払手数料:
        '償還請求の諸費用は得意先に請求できるので、当社の費用にせず不渡手形に含めます。',
      支払手形:
        '不渡りとなったのは当社が振り出した手形ではなく、保有していた受取手形です。',
      手形売却損:
        '手形を銀行で割り引いたわけではないので、手形売却損は生じません。',
    },
    explanation: [
      '不渡りとなった手形の請求権は通常の手形と区別し、償還請求の諸費用も含めて不渡手形（資産の増加）として借方に記入します。',
      '{faceValue} + {claimCosts} = {claim}',
      '貸方には、額面分の受取手形と諸費用を支払った現金を、どちらも資産の減少として記入します。',
    ],
  }),

  defineQuestion({
    id: 'receivable-transfers-electronic-claim-assigned',
    version: 1,
    replaces: 'receivable-transfers-note-endorsed',
    parameters: {
      balance: createRange(900_000, 1_600_000, 100_000),
      payable: createRange(150_000, 850_000, 10_000),
    },
    deriveValues: ({balance, payable}) => ({
      remainder: balance - payable,
      shiftedAmount: deriveDigitErrors(payable).shiftedAmount,
    }),
    text: '先月仕入れた商品の掛け代金¥{payable}を支払うため、売上代金の電子記録債権¥{balance}から同額を分割し、譲渡記録を行った。',
    entry: {debit: {買掛金: 'payable'}, credit: {電子記録債権: 'payable'}},
    accountDistractors: {
      電子記録債務:
        '新たな債務の発生記録ではなく、保有する債権の譲渡記録なので、電子記録債権を減らします。',
      営業外電子記録債権: {confusedWith: '電子記録債権'},
      電子記録債権売却損:
        '譲渡した債権と同額の買掛金が減るので、売却損は生じません。',
      仕入: '仕入は商品を受け取った先月に計上済みなので、代金の支払時には計上しません。',
      売掛金:
        '売掛金は電子記録債権へ振替済みで、今回決済するのは仕入代金の買掛金です。',
      未払金: {confusedWith: '買掛金'},
    },
    amountDistractors: {
      balance:
        '保有する債権の全額ですが、減らすのは分割して譲渡した分だけです。',
      remainder: '譲渡せずに当社に残る債権の金額です。',
      shiftedAmount: DIGIT_ERROR_NOTES.shiftedAmount,
    },
    explanation: [
      '電子記録債権は、必要な額だけ分割して譲渡できます。',
      '仕入先に移った¥{payable}を電子記録債権（資産の減少）として貸方に、支払いが済んだ買掛金（負債の減少）を借方に記入します。',
    ],
  }),

  defineQuestion({
    id: 'receivable-transfers-factoring',
    version: 1,
    replaces: 'receivable-transfers-note-dishonored',
    parameters: {
      balance: createRange(2_000_000, 4_000_000, 200_000),
      receivable: createRange(600_000, 1_800_000, 100_000),
      discountPercent: [2, 3, 4, 5, 6],
    },
    deriveValues: ({balance, receivable, discountPercent}) => {
      const loss = (receivable * discountPercent) / 100;
      const lossOnBalance = (balance * discountPercent) / 100;
      const {shiftedAmount: shiftedLoss} = deriveDigitErrors(loss);
      return {
        loss,
        proceeds: receivable - loss,
        lossOnBalance,
        proceedsOnBalance: balance - lossOnBalance,
        shiftedLoss,
        proceedsAfterShiftedLoss: receivable - shiftedLoss,
      };
    },
    text: '売掛金¥{balance}のうち¥{receivable}を買戻し義務なしで売却し、売却額の{discountPercent}%を差し引かれた残額が普通預金口座に入金された。',
    entry: {
      debit: {普通預金: 'proceeds', 売掛債権売却損: 'loss'},
      credit: {売掛金: 'receivable'},
    },
    wrongEntries: [
      {
        debit: {普通預金: 'proceedsOnBalance', 売掛債権売却損: 'lossOnBalance'},
        credit: {売掛金: 'balance'},
        note: '売掛金の全額を売却した場合の金額ですが、売却したのは¥{receivable}だけです。',
      },
      {
        debit: {
          普通預金: 'proceedsAfterShiftedLoss',
          売掛債権売却損: 'shiftedLoss',
        },
        credit: {売掛金: 'receivable'},
        note: '差し引かれる{discountPercent}%を求めるときに、桁を1つ間違えた場合の金額です。',
      },
    ],
    accountDistractors: {
      借入金:
        '買戻しの義務がない債権の売却なので、受け取った代金は借入れにはなりません。',
      支払利息:
        '差し引かれた額は借入れの利息ではなく、債権を売却したことによる損失です。',
      貸倒損失:
        '回収不能による損失ではなく、帳簿価額より安く売却したことによる損失です。',
      電子記録債権売却損:
        '売却したのは電子記録債権ではなく売掛金なので、売掛債権売却損を使います。',
      売上: '売上は商品を販売したときに計上済みなので、売掛金の売却時には計上しません。',
    },
    explanation: [
      '売却した分は得意先から回収する権利がなくなるので、売掛金（資産の減少）を貸方に記入します。',
      '売却損 {receivable} × {discountPercent}% = {loss}',
      '入金額 {receivable} − {loss} = {proceeds}',
      '入金額は普通預金（資産の増加）、債権額との差額は売掛債権売却損（費用の発生）として借方に記入します。',
    ],
  }),
];
