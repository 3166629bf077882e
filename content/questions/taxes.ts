import {createRange, defineQuestion} from '../template';

export default [
  defineQuestion({
    id: 'taxes-purchase-invoice',
    version: 1,
    parameters: {
      quantity: createRange(12, 48),
      unitPrice: createRange(2_000, 9_000, 500),
    },
    deriveValues: ({quantity, unitPrice}) => {
      const netPrice = unitPrice * quantity;
      const tax = netPrice / 10;
      return {
        netPrice,
        tax,
        grossPrice: netPrice + tax,
        netPriceLessTax: netPrice - tax,
        unitTax: unitPrice / 10,
        netPricePlusUnitTax: netPrice + unitPrice / 10,
      };
    },
    text: '商品を仕入れ、品物とともに請求書（数量{quantity}個、税抜単価¥{unitPrice}、消費税率10%、支払期限は翌月末）を受け取った。記帳は三分法、消費税は税抜方式による。',
    entry: {
      debit: {仕入: 'netPrice', 仮払消費税: 'tax'},
      credit: {買掛金: 'grossPrice'},
    },
    wrongEntries: [
      {
        debit: {仕入: 'netPriceLessTax', 仮払消費税: 'tax'},
        credit: {買掛金: 'netPrice'},
        note: '単価はもともと税抜きなので、そこから消費税を差し引く必要はありません。',
      },
      {
        debit: {仕入: 'netPrice', 仮払消費税: 'unitTax'},
        credit: {買掛金: 'netPricePlusUnitTax'},
        note: '消費税を1個分だけで計算した金額ですが、消費税は{quantity}個すべてにかかります。',
      },
    ],
    accountDistractors: {
      仮受消費税: {confusedWith: '仮払消費税'},
      租税公課:
        '税抜方式では、仕入れで負担した消費税を費用にせず、仮払消費税に記入します。',
      未払金: {confusedWith: '買掛金'},
    },
    explanation: [
      '税抜方式では、税抜価格を仕入（費用の発生）、消費税を仮払消費税（資産の増加）として借方に分けて記入します。',
      '税抜価格 {unitPrice} × {quantity}個 = {netPrice}',
      '消費税 {netPrice} × 10% = {tax}',
      '仕入先には消費税も合わせて支払うので、貸方の買掛金（負債の増加）は税込みの金額です。',
      '{netPrice} + {tax} = {grossPrice}',
    ],
  }),

  defineQuestion({
    id: 'taxes-sale-with-consumption-tax',
    version: 1,
    parameters: {
      netPrice: createRange(200_000, 880_000, 20_000),
      cash: createRange(30_000, 150_000, 10_000),
    },
    deriveValues: ({netPrice, cash}) => {
      const tax = netPrice / 10;
      const grossPrice = netPrice + tax;
      const overstatedTax = grossPrice / 10;
      return {
        tax,
        grossPrice,
        receivable: grossPrice - cash,
        overstatedTax,
        understatedSales: grossPrice - overstatedTax,
        overstatedReceivable: grossPrice + overstatedTax - cash,
      };
    },
    text: '商品を税込価格¥{grossPrice}（消費税率10%）で販売し、代金のうち¥{cash}は現金で受け取り、残額は掛けとした。消費税は税抜方式で記帳する。',
    entry: {
      debit: {現金: 'cash', 売掛金: 'receivable'},
      credit: {売上: 'netPrice', 仮受消費税: 'tax'},
    },
    wrongEntries: [
      {
        debit: {現金: 'cash', 売掛金: 'receivable'},
        credit: {売上: 'understatedSales', 仮受消費税: 'overstatedTax'},
        note: '消費税を税込価格の10%とした場合の金額ですが、消費税は税抜価格の10%です。',
      },
      {
        debit: {現金: 'cash', 売掛金: 'overstatedReceivable'},
        credit: {売上: 'grossPrice', 仮受消費税: 'overstatedTax'},
        note: '税込価格¥{grossPrice}に、さらに消費税を上乗せして求めた残額です。',
      },
    ],
    accountDistractors: {
      仮払消費税: {confusedWith: '仮受消費税'},
      未払消費税:
        '未払消費税は決算で納付額を求めたときの勘定で、販売時には仮受消費税を使います。',
    },
    amountDistractors: {
      grossPrice:
        '税込みの代金の総額ですが、税抜方式では売上と仮受消費税に分けて記入します。',
    },
    explanation: [
      '税抜方式では、税抜価格を売上（収益の発生）、預かった消費税を仮受消費税（負債の増加）として貸方に分けて記入します。',
      '税抜価格 {grossPrice} ÷ 1.1 = {netPrice}',
      '消費税 {netPrice} × 10% = {tax}',
      '受け取る代金は税込みの金額で、現金と売掛金（どちらも資産の増加）に分けて借方に記入します。',
      '売掛金 {grossPrice} − {cash} = {receivable}',
    ],
  }),

  defineQuestion({
    id: 'taxes-consumption-tax-settlement',
    version: 1,
    parameters: {
      outputTax: createRange(620_000, 980_000, 10_000),
      inputTax: createRange(340_000, 570_000, 10_000),
    },
    deriveValues: ({outputTax, inputTax}) => ({
      taxPayable: outputTax - inputTax,
      taxSum: outputTax + inputTax,
      shiftedInputTax: inputTax / 10,
      shiftedTaxPayable: outputTax - inputTax / 10,
    }),
    text: '決算で、後日納付する消費税を計上した。当期に仕入れなどで負担した消費税は¥{inputTax}、販売で預かった消費税は¥{outputTax}で、記帳は税抜方式による。',
    entry: {
      debit: {仮受消費税: 'outputTax'},
      credit: {仮払消費税: 'inputTax', 未払消費税: 'taxPayable'},
    },
    wrongEntries: [
      {
        debit: {仮受消費税: 'outputTax', 仮払消費税: 'inputTax'},
        credit: {未払消費税: 'taxSum'},
        note: '2つの消費税の合計ですが、納めるのは預かった額から負担した額を差し引いた残りです。',
      },
      {
        debit: {仮受消費税: 'outputTax'},
        credit: {
          仮払消費税: 'shiftedInputTax',
          未払消費税: 'shiftedTaxPayable',
        },
        note: '負担した消費税¥{inputTax}を、1桁少なく読んだ場合の金額です。',
      },
    ],
    accountDistractors: {
      租税公課: {confusedWith: '未払消費税'},
      未払法人税等:
        '未払法人税等は会社の所得に課される税金の未払額で、消費税は含めません。',
      普通預金: '納付するのは後日なので、決算の時点では預金は減りません。',
    },
    explanation: [
      '会社が納める消費税は、販売で預かった額から仕入れなどで負担した額を差し引いた残りです。',
      '{outputTax} − {inputTax} = {taxPayable}',
      '仮受消費税（負債）を借方に、仮払消費税（資産）を貸方に記入して両方の残高を消し、差額を貸方の未払消費税（負債の増加）とします。',
    ],
  }),

  defineQuestion({
    id: 'taxes-interim-payment',
    version: 1,
    parameters: {
      corporateTax: createRange(200_000, 900_000, 50_000),
      residentTaxPercent: [12, 14, 16, 18],
      enterpriseTaxPercent: [30, 32, 34, 36],
      wrongMultiplier: [0.5, 2],
    },
    deriveValues: ({
      corporateTax,
      residentTaxPercent,
      enterpriseTaxPercent,
      wrongMultiplier,
    }) => {
      const residentTax = (corporateTax * residentTaxPercent) / 100;
      const enterpriseTax = (corporateTax * enterpriseTaxPercent) / 100;
      const total = corporateTax + residentTax + enterpriseTax;
      return {
        residentTax,
        enterpriseTax,
        total,
        scaledTotal: total * wrongMultiplier,
        totalWithoutEnterpriseTax: corporateTax + residentTax,
        totalWithoutResidentTax: corporateTax + enterpriseTax,
      };
    },
    text: '当社の法人税¥{corporateTax}、住民税¥{residentTax}、事業税¥{enterpriseTax}を普通預金口座から納付した。納付書の申告区分は、いずれも「中間申告」であった。',
    entry: {debit: {仮払法人税等: 'total'}, credit: {普通預金: 'total'}},
    accountDistractors: {
      未払法人税等: {confusedWith: '仮払法人税等'},
      '法人税、住民税及び事業税':
        '費用に計上するのは決算で当期の税額が確定したときで、中間納付は仮払いとして処理します。',
      租税公課:
        '租税公課は固定資産税や印紙税の勘定で、会社の所得に課される税金には使いません。',
      住民税預り金:
        '納めたのは会社自身の住民税で、従業員の給料から預かった住民税ではありません。',
    },
    amountDistractors: {
      corporateTax:
        '法人税だけの金額ですが、「法人税等」には住民税と事業税も含めます。',
      scaledTotal:
        '納付額の合計を{wrongMultiplier}倍した金額ですが、半年分や1年分には換算せず、納めた額をそのまま記入します。',
      totalWithoutEnterpriseTax:
        '事業税¥{enterpriseTax}が抜けた金額ですが、事業税も「法人税等」に含めます。',
      totalWithoutResidentTax:
        '住民税¥{residentTax}が抜けた金額ですが、会社の住民税も「法人税等」に含めます。',
    },
    explanation: [
      '中間申告による納付は当期の税額が確定する前の仮払いなので、3つの税金をまとめて仮払法人税等（資産の増加）として借方に記入します。',
      '{corporateTax} + {residentTax} + {enterpriseTax} = {total}',
      '口座から納付しているので、貸方は普通預金（資産の減少）です。',
    ],
  }),

  defineQuestion({
    id: 'taxes-income-taxes-at-year-end',
    version: 1,
    parameters: {
      pretaxIncome: createRange(2_000_000, 8_000_000, 100_000),
      taxPercent: [25, 30, 35],
      interimPayment: createRange(200_000, 1_200_000, 10_000),
    },
    firstVariant: {taxPercent: 30},
    deriveValues: ({pretaxIncome, taxPercent, interimPayment}) => {
      const annualTax = (pretaxIncome * taxPercent) / 100;
      return {
        annualTax,
        taxPayable: annualTax - interimPayment,
        taxPlusInterim: annualTax + interimPayment,
        taxLessInterimTwice: annualTax - interimPayment * 2,
      };
    },
    constraints: {
      isInterimPaymentRealistic: ({interimPayment, annualTax}) =>
        interimPayment >= annualTax * 0.35,
    },
    text: '決算で、税引前当期純利益¥{pretaxIncome}の{taxPercent}%を法人税、住民税及び事業税として計上した。中間納付した¥{interimPayment}は仮払いとして処理してある。',
    entry: {
      debit: {'法人税、住民税及び事業税': 'annualTax'},
      credit: {仮払法人税等: 'interimPayment', 未払法人税等: 'taxPayable'},
    },
    wrongEntries: [
      {
        debit: {'法人税、住民税及び事業税': 'taxPlusInterim'},
        credit: {仮払法人税等: 'interimPayment', 未払法人税等: 'annualTax'},
        note: '中間納付額は当期の税額¥{annualTax}の一部なので、上乗せしません。',
      },
      {
        debit: {'法人税、住民税及び事業税': 'taxPayable'},
        credit: {
          仮払法人税等: 'interimPayment',
          未払法人税等: 'taxLessInterimTwice',
        },
        note: '当期の税額から中間納付額¥{interimPayment}を二重に差し引いた金額です。',
      },
    ],
    accountDistractors: {
      租税公課: {confusedWith: '法人税、住民税及び事業税'},
      普通預金:
        '中間納付は記帳済みで、残りを納めるのは次期なので、決算では預金は減りません。',
      未払消費税:
        '未払消費税は消費税の納付額の勘定で、法人税等の未払額は未払法人税等です。',
    },
    explanation: [
      '当期の税額の全額を、「法人税、住民税及び事業税」（費用の発生）として借方に記入します。',
      '{pretaxIncome} × {taxPercent}% = {annualTax}',
      '中間納付で納め終えた分は仮払法人税等（資産の減少）、これから納める残額は未払法人税等（負債の増加）として貸方に記入します。',
      '{annualTax} − {interimPayment} = {taxPayable}',
    ],
  }),

  defineQuestion({
    id: 'taxes-final-return-payment',
    version: 1,
    parameters: {
      annualTax: createRange(700_000, 980_000, 10_000),
      interimPayment: createRange(280_000, 480_000, 10_000),
      consumptionTax: createRange(210_000, 590_000, 10_000),
    },
    deriveValues: ({annualTax, interimPayment, consumptionTax}) => ({
      incomeTaxPayable: annualTax - interimPayment,
      total: annualTax - interimPayment + consumptionTax,
      totalWithAnnualTax: annualTax + consumptionTax,
      totalWithInterimPayment: interimPayment + consumptionTax,
    }),
    text: '確定申告で、前期末に計上した法人税等¥{annualTax}から中間納付額¥{interimPayment}を除いた残額と、消費税の未払額¥{consumptionTax}を普通預金口座から納付した。',
    entry: {
      debit: {未払法人税等: 'incomeTaxPayable', 未払消費税: 'consumptionTax'},
      credit: {普通預金: 'total'},
    },
    wrongEntries: [
      {
        debit: {未払法人税等: 'annualTax', 未払消費税: 'consumptionTax'},
        credit: {普通預金: 'totalWithAnnualTax'},
        note: '法人税等の全額を納めるとした金額ですが、中間納付済みの¥{interimPayment}は差し引きます。',
      },
      {
        debit: {未払法人税等: 'interimPayment', 未払消費税: 'consumptionTax'},
        credit: {普通預金: 'totalWithInterimPayment'},
        note: '中間納付額を未払額と取り違えた場合の金額で、今回納める法人税等はその残りです。',
      },
    ],
    accountDistractors: {
      仮払法人税等:
        '中間納付の仮払法人税等は前期の決算で精算済みなので、残高はありません。',
      '法人税、住民税及び事業税':
        '税金の費用は前期の決算で計上済みなので、納付時には計上しません。',
      仮受消費税:
        '仮受消費税は前期の決算で精算済みで、納める額は未払消費税に残っています。',
    },
    explanation: [
      '前期の決算では、法人税等から中間納付額を差し引いた残りを未払法人税等に計上しています。',
      '{annualTax} − {interimPayment} = {incomeTaxPayable}',
      '納付で義務がなくなるので、未払法人税等と未払消費税（どちらも負債の減少）を借方に、合計額を普通預金（資産の減少）として貸方に記入します。',
      '{incomeTaxPayable} + {consumptionTax} = {total}',
    ],
  }),
];
