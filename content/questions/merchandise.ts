import {deriveDigitErrors, DIGIT_ERROR_NOTES} from '../digitErrors';
import {createRange, defineQuestion} from '../template';

const CARRIED_FORWARD_MERCHANDISE_NOTE =
  '繰越商品は三分法の勘定で、販売のつど原価を振り替える方法では、在庫の増減を商品勘定に記入します。';

export default [
  defineQuestion({
    id: 'merchandise-cash-sale',
    version: 1,
    parameters: {price: createRange(20_000, 98_000, 1_000)},
    firstVariant: {price: 50_000},
    deriveValues: ({price}) => deriveDigitErrors(price),
    text: '商品を¥{price}で販売し、代金は現金で受け取った。',
    entry: {debit: {現金: 'price'}, credit: {売上: 'price'}},
    accountDistractors: {
      売掛金: {confusedWith: '現金'},
      普通預金: {confusedWith: '現金'},
      仕入: {confusedWith: '売上'},
      買掛金:
        '買掛金は仕入れた商品の代金を後で支払う義務なので、販売した側には生じません。',
    },
    amountDistractors: DIGIT_ERROR_NOTES,
    explanation: [
      '商品を引き渡したときは、販売価格の¥{price}を売上（収益の発生）として貸方に記入します。',
      '代金はその場で受け取っているので、借方は現金（資産の増加）です。',
    ],
  }),

  defineQuestion({
    id: 'merchandise-purchase-with-freight',
    version: 1,
    parameters: {
      price: createRange(120_000, 680_000, 10_000),
      freight: createRange(2_000, 9_000, 1_000),
    },
    firstVariant: {price: 240_000, freight: 6_000},
    deriveValues: ({price, freight}) => ({
      cost: price + freight,
      priceLessFreight: price - freight,
      costWithFreightTwice: price + freight * 2,
    }),
    text: '仕入先から商品¥{price}が届き、代金は掛けとした。これとは別に、当社が負担する引取運賃¥{freight}を運送会社に現金で支払った。',
    entry: {debit: {仕入: 'cost'}, credit: {買掛金: 'price', 現金: 'freight'}},
    wrongEntries: [
      {
        debit: {仕入: 'price'},
        credit: {買掛金: 'priceLessFreight', 現金: 'freight'},
        note: '引取運賃は当社の負担なので、商品の代金からは差し引きません。',
      },
      {
        debit: {仕入: 'costWithFreightTwice'},
        credit: {買掛金: 'cost', 現金: 'freight'},
        note: '引取運賃¥{freight}を二重に加えた金額です。',
      },
    ],
    accountDistractors: {
      発送費: {confusedWith: '仕入'},
      未払金: {confusedWith: '買掛金'},
      売掛金: {confusedWith: '買掛金'},
    },
    explanation: [
      '当社が負担する引取運賃は商品を手に入れるための支出なので、借方の仕入（費用の発生）に含めます。',
      '{price} + {freight} = {cost}',
      '後払いの商品代金は買掛金（負債の増加）、運賃の支払いは現金（資産の減少）として貸方に記入します。',
    ],
  }),

  defineQuestion({
    id: 'merchandise-purchase-for-resale',
    version: 1,
    parameters: {
      quantity: createRange(6, 24, 2),
      unitCost: createRange(16_000, 32_000, 2_000),
      unitMargin: createRange(11_000, 27_000, 2_000),
    },
    deriveValues: ({quantity, unitCost, unitMargin}) => ({
      unitPrice: unitCost + unitMargin,
      cost: unitCost * quantity,
      retailValue: (unitCost + unitMargin) * quantity,
      margin: unitMargin * quantity,
    }),
    text: '家具販売業の当社は、1台¥{unitPrice}で販売する予定の机{quantity}台を1台¥{unitCost}で購入し、代金は翌月末払いとした。記帳は三分法による。',
    entry: {debit: {仕入: 'cost'}, credit: {買掛金: 'cost'}},
    accountDistractors: {
      備品: {confusedWith: '仕入'},
      消耗品費: {confusedWith: '仕入'},
      未払金: {confusedWith: '買掛金'},
      売上: '机はまだ販売していないので、売上は計上しません。',
    },
    amountDistractors: {
      unitCost: '1台分の金額なので、購入した数量（{quantity}台）を掛けます。',
      retailValue:
        '販売予定の価格で計算した金額ですが、仕入は購入した価格で記録します。',
      margin: '販売したときに見込まれる利益であり、購入の代金ではありません。',
    },
    explanation: [
      '家具販売業の会社が販売用に買った机は商品なので、備品ではなく仕入（費用の発生）として借方に記入します。',
      '{unitCost} × {quantity}台 = {cost}',
      '商品代金の後払いなので、貸方は買掛金（負債の増加）です。',
    ],
  }),

  defineQuestion({
    id: 'merchandise-purchase-return',
    version: 1,
    parameters: {
      quantity: createRange(20, 50, 5),
      returnedQuantity: createRange(4, 18),
      unitCost: createRange(1_200, 4_800, 200),
    },
    deriveValues: ({quantity, returnedQuantity, unitCost}) => ({
      returnedCost: unitCost * returnedQuantity,
      originalCost: unitCost * quantity,
      remainingCost: unitCost * (quantity - returnedQuantity),
    }),
    text: '先日掛けで仕入れて記帳した商品{quantity}個（1個¥{unitCost}）のうち、品違いの{returnedQuantity}個を返品し、掛け代金から差し引いた。',
    entry: {debit: {買掛金: 'returnedCost'}, credit: {仕入: 'returnedCost'}},
    accountDistractors: {
      売掛金: {confusedWith: '買掛金'},
      未払金: {confusedWith: '買掛金'},
      売上: {confusedWith: '仕入'},
      現金: '返品した分は掛け代金から差し引くので、現金は受け取っていません。',
    },
    amountDistractors: {
      unitCost:
        '1個分の金額なので、返品した数量（{returnedQuantity}個）を掛けます。',
      originalCost:
        '仕入れた{quantity}個すべての金額ですが、取り消すのは返品した分だけです。',
      remainingCost: '返品せずに手元に残した商品の金額です。',
    },
    explanation: [
      '仕入れた商品を返品したときは、返品した分だけ仕入時の仕訳を取り消します。',
      '{unitCost} × {returnedQuantity}個 = {returnedCost}',
      '支払う必要がなくなった買掛金（負債の減少）を借方に、仕入（費用の取消し）を貸方に記入します。',
    ],
  }),

  defineQuestion({
    id: 'merchandise-sales-return',
    version: 1,
    parameters: {
      quantity: createRange(4, 18),
      unitPrice: createRange(2_000, 9_000, 1_000),
      costPercent: [60, 70, 80],
    },
    deriveValues: ({quantity, unitPrice, costPercent}) => {
      const unitCost = (unitPrice * costPercent) / 100;
      return {
        unitCost,
        returnedSales: unitPrice * quantity,
        shiftedSales: deriveDigitErrors(unitPrice * quantity).shiftedAmount,
        returnedCost: unitCost * quantity,
        margin: (unitPrice - unitCost) * quantity,
      };
    },
    text: '掛けで販売した商品のうち{quantity}個（1個あたり原価¥{unitCost}、売価¥{unitPrice}）が品違いのため返品され、掛け代金から差し引いた。記帳は三分法による。',
    entry: {debit: {売上: 'returnedSales'}, credit: {売掛金: 'returnedSales'}},
    accountDistractors: {
      仕入: {confusedWith: '売上'},
      買掛金: {confusedWith: '売掛金'},
      繰越商品:
        '三分法の繰越商品は決算で増減させる勘定なので、期中の返品では使いません。',
      現金: '返品された分は掛け代金から差し引くので、現金は支払っていません。',
    },
    amountDistractors: {
      unitPrice:
        '1個分の売価なので、返品された数量（{quantity}個）を掛けます。',
      returnedCost:
        '原価で計算した金額ですが、売上は売価で計上してあるので売価で取り消します。',
      margin:
        '利益の部分だけでなく、返品された商品の売価の全額を取り消します。',
      shiftedSales:
        '売価¥{unitPrice}に{quantity}個を掛けた金額と、桁が1つずれています。',
    },
    explanation: [
      '販売した商品が返品されたときは、その分の販売時の仕訳を売価で取り消します。',
      '{unitPrice} × {quantity}個 = {returnedSales}',
      '売上（収益の取消し）を借方に、請求できなくなった売掛金（資産の減少）を貸方に記入します。',
    ],
  }),

  defineQuestion({
    id: 'merchandise-deposit-paid',
    version: 1,
    parameters: {
      price: createRange(200_000, 900_000, 20_000),
      depositPercent: [10, 15, 20, 25, 30],
    },
    deriveValues: ({price, depositPercent}) => {
      const deposit = (price * depositPercent) / 100;
      return {
        deposit,
        remainder: price - deposit,
        shiftedDeposit: deriveDigitErrors(deposit).shiftedAmount,
      };
    },
    text: '来月入荷する予定の商品¥{price}を注文し、代金の{depositPercent}%を手付金として普通預金口座から振り込んだ。',
    entry: {debit: {前払金: 'deposit'}, credit: {普通預金: 'deposit'}},
    accountDistractors: {
      仕入: {confusedWith: '前払金'},
      仮払金: {confusedWith: '前払金'},
      前受金: {confusedWith: '前払金'},
      買掛金: '商品をまだ受け取っていないので、買掛金は生じていません。',
    },
    amountDistractors: {
      price:
        '注文した商品の総額ですが、記入するのは実際に支払った手付金だけです。',
      remainder: '手付金を除いた残額で、まだ支払っていない部分です。',
      shiftedDeposit:
        '代金¥{price}の{depositPercent}%にあたる金額と、桁が1つずれています。',
    },
    explanation: [
      '注文しただけでは仕入を計上せず、支払った手付金だけを記録します。',
      '{price} × {depositPercent}% = {deposit}',
      '手付金は商品を受け取る権利なので前払金（資産の増加）として借方に、普通預金（資産の減少）を貸方に記入します。',
    ],
  }),

  defineQuestion({
    id: 'merchandise-purchase-applying-deposit',
    version: 1,
    parameters: {
      price: createRange(300_000, 900_000, 10_000),
      deposit: createRange(30_000, 120_000, 10_000),
    },
    deriveValues: ({price, deposit}) => ({
      payable: price - deposit,
      pricePlusDeposit: price + deposit,
      priceLessDepositTwice: price - deposit * 2,
    }),
    text: '注文していた商品¥{price}を受け取った。代金には注文時に支払った手付金¥{deposit}を充て、残額は掛けとした。',
    entry: {
      debit: {仕入: 'price'},
      credit: {前払金: 'deposit', 買掛金: 'payable'},
    },
    wrongEntries: [
      {
        debit: {仕入: 'pricePlusDeposit'},
        credit: {前払金: 'deposit', 買掛金: 'price'},
        note: '手付金は代金¥{price}の一部なので、仕入の額には上乗せしません。',
      },
      {
        debit: {仕入: 'payable'},
        credit: {前払金: 'deposit', 買掛金: 'priceLessDepositTwice'},
        note: '代金から手付金¥{deposit}を二重に差し引いた金額です。',
      },
    ],
    accountDistractors: {
      前受金: {confusedWith: '前払金'},
      仮払金: {confusedWith: '前払金'},
      未払金: {confusedWith: '買掛金'},
    },
    explanation: [
      '商品を受け取った時点で、代金の全額を仕入（費用の発生）として借方に記入します。',
      '代金に充てた手付金は前払金（資産の減少）、残額は買掛金（負債の増加）として貸方に記入します。',
      '{price} − {deposit} = {payable}',
    ],
  }),

  defineQuestion({
    id: 'merchandise-sale-applying-deposit',
    version: 1,
    parameters: {
      price: createRange(350_000, 980_000, 10_000),
      deposit: createRange(40_000, 150_000, 10_000),
    },
    deriveValues: ({price, deposit}) => ({
      receivable: price - deposit,
      pricePlusDeposit: price + deposit,
      priceLessDepositTwice: price - deposit * 2,
    }),
    text: '受注していた商品（売価¥{price}）を得意先に引き渡した。受注時に受け取った手付金¥{deposit}を代金に充て、残額は翌月末に受け取ることにした。',
    entry: {
      debit: {前受金: 'deposit', 売掛金: 'receivable'},
      credit: {売上: 'price'},
    },
    wrongEntries: [
      {
        debit: {前受金: 'deposit', 売掛金: 'price'},
        credit: {売上: 'pricePlusDeposit'},
        note: '手付金は売価¥{price}の一部なので、売上の額には上乗せしません。',
      },
      {
        debit: {前受金: 'deposit', 売掛金: 'priceLessDepositTwice'},
        credit: {売上: 'receivable'},
        note: '売価から手付金¥{deposit}を二重に差し引いた金額です。',
      },
    ],
    accountDistractors: {
      前払金: {confusedWith: '前受金'},
      仮受金: {confusedWith: '前受金'},
      未収入金: {confusedWith: '売掛金'},
    },
    explanation: [
      '商品を引き渡した時点で、売価の全額を売上（収益の発生）として貸方に記入します。',
      '引き渡す義務を果たしたので前受金（負債の減少）を借方に記入し、残額は売掛金（資産の増加）とします。',
      '{price} − {deposit} = {receivable}',
    ],
  }),

  defineQuestion({
    id: 'merchandise-sale-with-shipping',
    version: 1,
    parameters: {
      price: createRange(140_000, 720_000, 10_000),
      shipping: createRange(3_000, 9_000, 1_000),
    },
    deriveValues: ({price, shipping}) => ({
      total: price + shipping,
      priceLessShipping: price - shipping,
      totalWithShippingTwice: price + shipping * 2,
    }),
    text: '商品¥{price}を掛けで販売し、送料¥{shipping}を加えた請求額を売上とした。運送会社へ翌月支払う送料¥{shipping}は、費用に計上した。',
    entry: {
      debit: {売掛金: 'total', 発送費: 'shipping'},
      credit: {売上: 'total', 未払金: 'shipping'},
    },
    wrongEntries: [
      {
        debit: {売掛金: 'priceLessShipping', 発送費: 'shipping'},
        credit: {売上: 'price'},
        note: '送料は得意先への請求額に加えるもので、商品の代金からは差し引きません。',
      },
      {
        debit: {売掛金: 'totalWithShippingTwice'},
        credit: {売上: 'total', 未払金: 'shipping'},
        note: '得意先に請求する送料に、運送会社へ支払う送料まで重ねて加えた金額です。',
      },
    ],
    accountDistractors: {
      立替金:
        '送料を売上に含めて請求するので、運送会社への送料は立替えではなく当社の費用（発送費）です。',
      買掛金:
        '運送会社に後で支払う送料は商品の仕入代金ではないので、買掛金ではなく未払金です。',
    },
    amountDistractors: {
      price:
        '商品だけの金額ですが、売上と売掛金には送料¥{shipping}も含めます。',
    },
    explanation: [
      '送料を含めた請求額を、借方の売掛金（資産の増加）と貸方の売上（収益の発生）に記入します。',
      '{price} + {shipping} = {total}',
      '運送会社に支払う送料は、発送費（費用の発生）として借方に記入します。',
      'これは商品の仕入代金ではないので、貸方は未払金（負債の増加）です。',
    ],
  }),

  defineQuestion({
    id: 'merchandise-credit-card-sale',
    version: 1,
    parameters: {
      price: createRange(60_000, 480_000, 10_000),
      feePercent: [2, 3, 4, 5],
    },
    deriveValues: ({price, feePercent}) => {
      const fee = (price * feePercent) / 100;
      return {
        fee,
        receivable: price - fee,
        pricePlusFee: price + fee,
        shiftedFee: fee / 10,
        priceLessShiftedFee: price - fee / 10,
      };
    },
    text: '商品¥{price}をクレジット払いの条件で販売した。入金時に差し引かれる信販会社への手数料（販売代金の{feePercent}%）は、販売時に計上した。',
    entry: {
      debit: {クレジット売掛金: 'receivable', 支払手数料: 'fee'},
      credit: {売上: 'price'},
    },
    wrongEntries: [
      {
        debit: {クレジット売掛金: 'price', 支払手数料: 'fee'},
        credit: {売上: 'pricePlusFee'},
        note: '手数料は当社の受取額から差し引かれるもので、販売代金には上乗せしません。',
      },
      {
        debit: {
          クレジット売掛金: 'priceLessShiftedFee',
          支払手数料: 'shiftedFee',
        },
        credit: {売上: 'price'},
        note: '販売代金の{feePercent}%の手数料を、1桁少なく計算した場合の金額です。',
      },
    ],
    accountDistractors: {
      売掛金: {confusedWith: 'クレジット売掛金'},
      受取手数料: {confusedWith: '支払手数料'},
      現金: 'カード払いの代金は後日信販会社から入金されるので、販売時に現金は増えません。',
    },
    explanation: [
      '売上（収益の発生）は販売代金の全額を貸方に、信販会社への手数料は支払手数料（費用の発生）として借方に記入します。',
      '{price} × {feePercent}% = {fee}',
      '手数料を差し引いた残額は信販会社から受け取るので、借方のクレジット売掛金（資産の増加）とします。',
      '{price} − {fee} = {receivable}',
    ],
  }),

  defineQuestion({
    id: 'merchandise-gift-certificate-sale',
    version: 1,
    parameters: {
      price: createRange(18_000, 68_000, 1_000),
      faceValue: [1_000, 5_000],
      certificateCount: createRange(3, 12),
    },
    deriveValues: ({price, faceValue, certificateCount}) => {
      const certificates = faceValue * certificateCount;
      return {
        certificates,
        cash: price - certificates,
        priceLessOneCertificate: price - faceValue,
        pricePlusCertificates: price + certificates,
      };
    },
    constraints: {
      isPartlyPaidInCash: ({price, certificates}) => certificates < price,
    },
    text: '商品を¥{price}で販売し、代金の一部は商店街発行の商品券{certificateCount}枚（1枚¥{faceValue}）で、残額は現金で受け取った。',
    entry: {
      debit: {受取商品券: 'certificates', 現金: 'cash'},
      credit: {売上: 'price'},
    },
    wrongEntries: [
      {
        debit: {受取商品券: 'faceValue', 現金: 'priceLessOneCertificate'},
        credit: {売上: 'price'},
        note: '商品券を1枚として計算した金額ですが、受け取ったのは{certificateCount}枚です。',
      },
      {
        debit: {受取商品券: 'certificates', 現金: 'price'},
        credit: {売上: 'pricePlusCertificates'},
        note: '商品券は代金¥{price}の一部として受け取ったので、売上には上乗せしません。',
      },
    ],
    accountDistractors: {
      前受金:
        '前受金は商品を引き渡す前に代金を受け取ったときの勘定で、販売と同時の受取りには使いません。',
      売掛金:
        '顧客に後で請求する代金はなく、発行元に換金を請求する商品券は、売掛金ではなく受取商品券とします。',
      仕入: {confusedWith: '売上'},
    },
    explanation: [
      '自社以外が発行した商品券は、発行元に換金を請求できる権利なので、受取商品券（資産）で記録します。',
      '商品券 {faceValue} × {certificateCount}枚 = {certificates}',
      '現金 {price} − {certificates} = {cash}',
      'どちらも資産の増加として借方に、販売価格の全額を売上（収益の発生）として貸方に記入します。',
    ],
  }),

  defineQuestion({
    id: 'merchandise-collection-net-of-fee',
    version: 1,
    parameters: {
      receivable: createRange(130_000, 860_000, 10_000),
      fee: createRange(300, 800, 100),
    },
    deriveValues: ({receivable, fee}) => ({
      netReceipt: receivable - fee,
      receivablePlusFee: receivable + fee,
      receivableLessFeeTwice: receivable - fee * 2,
    }),
    text: '先月掛けで販売した商品の代金¥{receivable}が、当社負担の振込手数料¥{fee}を差し引かれて普通預金口座に入金された。手数料は費用とする。',
    entry: {
      debit: {普通預金: 'netReceipt', 支払手数料: 'fee'},
      credit: {売掛金: 'receivable'},
    },
    wrongEntries: [
      {
        debit: {普通預金: 'receivable', 支払手数料: 'fee'},
        credit: {売掛金: 'receivablePlusFee'},
        note: '¥{receivable}は手数料を差し引く前の代金なので、手数料を加える必要はありません。',
      },
      {
        debit: {普通預金: 'receivableLessFeeTwice', 支払手数料: 'fee'},
        credit: {売掛金: 'netReceipt'},
        note: '代金から振込手数料¥{fee}を二重に差し引いた金額です。',
      },
    ],
    accountDistractors: {
      売上: '売上は商品を販売した先月に計上済みなので、代金の回収時には計上しません。',
      受取手数料: {confusedWith: '支払手数料'},
      買掛金: {confusedWith: '売掛金'},
    },
    explanation: [
      '手数料は当社の負担なので、売掛金（資産の減少）は全額を回収したものとして貸方に記入します。',
      '借方は、実際に入金された普通預金（資産の増加）と支払手数料（費用の発生）に分けます。',
      '{receivable} − {fee} = {netReceipt}',
    ],
  }),

  defineQuestion({
    id: 'merchandise-perpetual-purchase',
    version: 1,
    replaces: 'cash-and-deposits-check-received',
    parameters: {
      quantity: createRange(30, 150, 10),
      unitCost: createRange(1_200, 2_800, 200),
      unitMargin: createRange(900, 2_100, 200),
    },
    deriveValues: ({quantity, unitCost, unitMargin}) => ({
      unitPrice: unitCost + unitMargin,
      cost: unitCost * quantity,
      retailValue: (unitCost + unitMargin) * quantity,
      margin: unitMargin * quantity,
    }),
    text: '商品{quantity}個を1個¥{unitCost}（予定売価¥{unitPrice}）で仕入れ、代金は掛けとした。記帳は、販売のつど原価を売上原価勘定に振り替える方法による。',
    entry: {debit: {商品: 'cost'}, credit: {買掛金: 'cost'}},
    accountDistractors: {
      仕入: '仕入は三分法の勘定で、販売のつど原価を振り替える方法では、仕入れた品物を商品（資産）に記入します。',
      繰越商品: CARRIED_FORWARD_MERCHANDISE_NOTE,
      売上原価:
        '原価を売上原価に振り替えるのは販売したときで、仕入れた時点では商品（資産）のままです。',
      未払金: {confusedWith: '買掛金'},
    },
    amountDistractors: {
      unitCost: '1個分の金額なので、仕入れた数量（{quantity}個）を掛けます。',
      retailValue:
        '予定売価で計算した金額ですが、商品勘定には原価で記入します。',
      margin: '販売したときに見込まれる利益であり、商品の原価ではありません。',
    },
    explanation: [
      '販売のつど原価を振り替える方法（売上原価対立法）では、仕入れた品物の原価を商品（資産の増加）として借方に記入します。',
      '{unitCost} × {quantity}個 = {cost}',
      '代金は後払いなので、貸方は買掛金（負債の増加）です。',
    ],
  }),

  defineQuestion({
    id: 'merchandise-perpetual-cash-sale',
    version: 1,
    replaces: 'cash-and-deposits-check-drawn',
    parameters: {
      quantity: createRange(6, 30),
      unitPrice: createRange(2_000, 8_000, 1_000),
      costPercent: [60, 70, 80],
    },
    deriveValues: ({quantity, unitPrice, costPercent}) => {
      const unitCost = (unitPrice * costPercent) / 100;
      return {
        unitCost,
        sales: unitPrice * quantity,
        cost: unitCost * quantity,
        margin: (unitPrice - unitCost) * quantity,
      };
    },
    text: '商品{quantity}個（原価は1個¥{unitCost}）を1個¥{unitPrice}で販売し、代金は現金で受け取った。記帳は、販売のつど原価を売上原価勘定に振り替える方法による。',
    entry: {
      debit: {現金: 'sales', 売上原価: 'cost'},
      credit: {売上: 'sales', 商品: 'cost'},
    },
    wrongEntries: [
      {
        debit: {現金: 'sales'},
        credit: {商品: 'cost', 売上: 'margin'},
        note: '売価と原価の差額（利益）ですが、売上は売価、売上原価は原価の総額で記入します。',
      },
      {
        debit: {現金: 'unitPrice', 売上原価: 'unitCost'},
        credit: {売上: 'unitPrice', 商品: 'unitCost'},
        note: '1個分の金額なので、販売した数量（{quantity}個）を掛けます。',
      },
    ],
    accountDistractors: {
      仕入: '仕入は三分法の勘定で、この記帳方法では、販売した分の原価を商品から売上原価へ振り替えます。',
      繰越商品: CARRIED_FORWARD_MERCHANDISE_NOTE,
    },
    explanation: [
      'まず売価で、現金（資産の増加）を借方に、売上（収益の発生）を貸方に記入します。',
      '{unitPrice} × {quantity}個 = {sales}',
      'この記帳方法（売上原価対立法）では同時に、引き渡した分の原価を売上原価（費用の発生）として借方に、商品（資産の減少）として貸方に記入します。',
      '{unitCost} × {quantity}個 = {cost}',
    ],
  }),
];
