import {deriveDigitErrors, DIGIT_ERROR_NOTES} from '../digitErrors';
import {createRange, defineQuestion} from '../template';

export default [
  defineQuestion({
    id: 'corrections-and-slips-collection-recorded-as-sale',
    version: 1,
    parameters: {amount: createRange(110_000, 890_000, 10_000)},
    deriveValues: ({amount}) => deriveDigitErrors(amount),
    text: '今月、得意先から掛け代金¥{amount}が普通預金口座に振り込まれた際、誤って貸方を売上と記帳していたことがわかった。誤っている部分だけを訂正した。',
    entry: {debit: {売上: 'amount'}, credit: {売掛金: 'amount'}},
    accountDistractors: {
      普通預金:
        '借方の普通預金は正しく記帳されているので、訂正する必要はありません。',
      買掛金: {confusedWith: '売掛金'},
      仮受金:
        '入金の内容は掛け代金の回収とわかっているので、仮受金は使いません。',
      前受金:
        '入金は販売済みの商品の代金であり、引渡し前の手付金ではありません。',
    },
    amountDistractors: DIGIT_ERROR_NOTES,
    explanation: [
      '正しくは「普通預金／売掛金」とするところを「普通預金／売上」と記帳しており、誤りは貸方だけです。',
      '余分に計上した売上¥{amount}を借方に記入して取り消し、減らしていなかった売掛金（資産の減少）を貸方に記入します。',
    ],
  }),

  defineQuestion({
    id: 'corrections-and-slips-equipment-recorded-as-purchase',
    version: 1,
    parameters: {
      quantity: createRange(2, 4),
      unitPrice: createRange(420_000, 680_000, 10_000),
      installationFee: createRange(12_000, 36_000, 2_000),
    },
    deriveValues: ({quantity, unitPrice, installationFee}) => ({
      price: unitPrice * quantity,
      cost: unitPrice * quantity + installationFee,
      unitPricePlusFee: unitPrice + installationFee,
      costWithFeePerUnit: (unitPrice + installationFee) * quantity,
    }),
    text: '今月購入した事務用の複合機{quantity}台（1台¥{unitPrice}）と設置費用（合計¥{installationFee}）を、誤って商品の掛け仕入れとして記帳していたので訂正した。全額が未払いである。',
    entry: {
      debit: {備品: 'cost', 買掛金: 'cost'},
      credit: {仕入: 'cost', 未払金: 'cost'},
    },
    wrongEntries: [
      {
        debit: {備品: 'price', 支払手数料: 'installationFee', 買掛金: 'cost'},
        credit: {仕入: 'cost', 未払金: 'cost'},
        note: '本体の代金と設置費用を分けた場合の金額ですが、設置費用も備品の取得原価に含めます。',
      },
      {
        debit: {備品: 'unitPricePlusFee', 買掛金: 'unitPricePlusFee'},
        credit: {仕入: 'unitPricePlusFee', 未払金: 'unitPricePlusFee'},
        note: '複合機を1台として計算した金額ですが、購入したのは{quantity}台です。',
      },
    ],
    accountDistractors: {
      消耗品費: {confusedWith: '備品'},
      支払手数料: {confusedWith: '備品'},
    },
    amountDistractors: {
      costWithFeePerUnit:
        '設置費用にも台数を掛けた金額ですが、¥{installationFee}は{quantity}台分の合計です。',
    },
    explanation: [
      '訂正仕訳は、誤った仕訳の逆仕訳と正しい仕訳を合わせたものです。',
      'まず買掛金を借方に、仕入を貸方に記入して、誤った仕訳を取り消します。',
      '自社で使う複合機は商品ではないので、設置費用を含む取得原価で、備品（資産の増加）を借方に、未払金（負債の増加）を貸方に記入します。',
      '{unitPrice} × {quantity}台 + {installationFee} = {cost}',
    ],
  }),

  defineQuestion({
    id: 'corrections-and-slips-transfer-slip',
    version: 1,
    parameters: {
      cash: createRange(30_000, 150_000, 10_000),
      remainder: createRange(180_000, 640_000, 10_000),
      isCashAddedTwice: [true, false],
    },
    deriveValues: ({cash, remainder, isCashAddedTwice}) => ({
      price: cash + remainder,
      wrongPrice: isCashAddedTwice ? remainder + cash * 2 : remainder - cash,
      errorDescription: isCashAddedTwice
        ? '二重に加えた'
        : '残額から差し引いた',
    }),
    text: '商品を販売し、¥{cash}は現金で受け取り、残額¥{remainder}は掛けとした。入金伝票が「売掛金 ¥{cash}」のとき、振替伝票の仕訳を答えなさい。',
    entry: {debit: {売掛金: 'price'}, credit: {売上: 'price'}},
    accountDistractors: {
      現金: '現金の受取りは入金伝票に記入するので、振替伝票には現金を記入しません。',
      買掛金: {confusedWith: '売掛金'},
      未収入金: {confusedWith: '売掛金'},
      仕入: {confusedWith: '売上'},
    },
    amountDistractors: {
      remainder:
        '取引を現金販売と掛け販売に分ける方法の金額ですが、その方法なら入金伝票の科目は売上になります。',
      cash: '入金伝票に記入した額で、振替伝票には販売代金の全額を記入します。',
      wrongPrice:
        '現金の分を{errorDescription}金額ですが、販売代金は¥{cash}と¥{remainder}の合計です。',
    },
    explanation: [
      '入金伝票の科目が売掛金なので、いったん全額を掛けで販売し、すぐに一部を現金で回収したとみなす方法だとわかります。',
      '販売代金 {cash} + {remainder} = {price}',
      '振替伝票にはこの全額で、売掛金（資産の増加）を借方に、売上（収益の発生）を貸方に記入します。',
    ],
  }),
];
