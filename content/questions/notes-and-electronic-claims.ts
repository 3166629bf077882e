import {deriveDigitErrors, DIGIT_ERROR_NOTES} from '../digitErrors';
import {createRange, defineQuestion} from '../template';

export default [
  defineQuestion({
    id: 'notes-and-electronic-claims-note-received',
    version: 1,
    isRemovedIn2027: true,
    parameters: {
      price: createRange(400_000, 1_200_000, 50_000),
      costPercent: [60, 70, 80],
      faceValue: createRange(120_000, 600_000, 20_000),
    },
    deriveValues: ({price, costPercent, faceValue}) => {
      const cost = (price * costPercent) / 100;
      return {
        cost,
        receivable: price - faceValue,
        costLessFaceValue: cost - faceValue,
        pricePlusFaceValue: price + faceValue,
      };
    },
    text: '原価¥{cost}の商品を¥{price}で販売し、代金のうち¥{faceValue}は得意先振出しの約束手形で受け取り、残額は掛けとした。記帳は三分法による。',
    entry: {
      debit: {受取手形: 'faceValue', 売掛金: 'receivable'},
      credit: {売上: 'price'},
    },
    wrongEntries: [
      {
        debit: {受取手形: 'faceValue', 売掛金: 'costLessFaceValue'},
        credit: {売上: 'cost'},
        note: '原価をもとにした金額ですが、売上と掛けの残額は売価¥{price}から求めます。',
      },
      {
        debit: {受取手形: 'faceValue', 売掛金: 'price'},
        credit: {売上: 'pricePlusFaceValue'},
        note: '手形は代金¥{price}の一部として受け取ったので、売上には上乗せしません。',
      },
    ],
    accountDistractors: {
      支払手形: {confusedWith: '受取手形'},
      現金: '約束手形は満期日に支払いを受ける証券なので、小切手と違って現金には含めません。',
      手形貸付金:
        '手形貸付金はお金を貸して手形を受け取ったときの勘定で、商品の代金には使いません。',
    },
    explanation: [
      '代金の受取り方にかかわらず、売価の全額を売上（収益の発生）として貸方に記入します。',
      '約束手形で受け取った分は受取手形、残額は売掛金とし、どちらも資産の増加として借方に記入します。',
      '{price} − {faceValue} = {receivable}',
    ],
  }),

  defineQuestion({
    id: 'notes-and-electronic-claims-note-issued',
    version: 1,
    isRemovedIn2027: true,
    parameters: {amount: createRange(160_000, 940_000, 10_000)},
    deriveValues: ({amount}) => deriveDigitErrors(amount),
    text: '先月掛けで仕入れた商品の代金¥{amount}を支払うため、2か月後を満期日とする約束手形を振り出して仕入先に渡した。',
    entry: {debit: {買掛金: 'amount'}, credit: {支払手形: 'amount'}},
    accountDistractors: {
      受取手形: {confusedWith: '支払手形'},
      手形借入金: {confusedWith: '支払手形'},
      当座預金:
        '当座預金が減るのは手形が決済される満期日で、振り出した時点では減りません。',
      仕入: '仕入は商品を受け取った先月に計上済みなので、手形の振出時には計上しません。',
    },
    amountDistractors: DIGIT_ERROR_NOTES,
    explanation: [
      '掛け代金の支払いに約束手形を振り出すと、買掛金¥{amount}は、満期日に手形の金額を支払う義務に変わります。',
      '買掛金（負債の減少）を借方に、支払手形（負債の増加）を貸方に記入します。',
    ],
  }),

  defineQuestion({
    id: 'notes-and-electronic-claims-borrowing-on-note',
    version: 1,
    isRemovedIn2027: true,
    parameters: {
      principal: createRange(1_200_000, 6_000_000, 200_000),
      ratePercent: createRange(1.5, 4.5, 0.5),
      monthCount: createRange(3, 9),
    },
    deriveValues: ({principal, ratePercent, monthCount}) => {
      const annualInterest = (principal * ratePercent) / 100;
      const interest = (annualInterest * monthCount) / 12;
      return {
        annualInterest,
        interest,
        proceeds: principal - interest,
        principalLessAnnualInterest: principal - annualInterest,
        principalPlusInterest: principal + interest,
      };
    },
    text: '約束手形を振り出して銀行から¥{principal}を借り入れ、{monthCount}か月分の利息（年利率{ratePercent}%、月割計算）を差し引かれた残額が当座預金口座に入金された。',
    entry: {
      debit: {当座預金: 'proceeds', 支払利息: 'interest'},
      credit: {手形借入金: 'principal'},
    },
    wrongEntries: [
      {
        debit: {
          当座預金: 'principalLessAnnualInterest',
          支払利息: 'annualInterest',
        },
        credit: {手形借入金: 'principal'},
        note: '利息を1年分で計算した場合の金額ですが、借入期間は{monthCount}か月です。',
      },
      {
        debit: {当座預金: 'principal', 支払利息: 'interest'},
        credit: {手形借入金: 'principalPlusInterest'},
        note: '利息は入金の際に差し引かれているので、借入額には上乗せしません。',
      },
    ],
    accountDistractors: {
      支払手形: {confusedWith: '手形借入金'},
      手形貸付金:
        '手形貸付金は手形を受け取ってお金を貸した側の勘定で、当社は借りた側です。',
      受取利息: {confusedWith: '支払利息'},
    },
    explanation: [
      '借入れのために振り出した手形は支払手形と区別し、借入額の全額を手形借入金（負債の増加）として貸方に記入します。',
      '利息 {principal} × {ratePercent}% × {monthCount}か月 ÷ 12か月 = {interest}',
      '入金額 {principal} − {interest} = {proceeds}',
      '差し引かれた利息は支払利息（費用の発生）、入金額は当座預金（資産の増加）として借方に記入します。',
    ],
  }),

  defineQuestion({
    id: 'notes-and-electronic-claims-receivable-registered',
    version: 1,
    parameters: {
      amount: createRange(200_000, 900_000, 10_000),
      remainder: createRange(100_000, 600_000, 50_000),
    },
    deriveValues: ({amount, remainder}) => ({
      balance: amount + remainder,
      shiftedAmount: deriveDigitErrors(amount).shiftedAmount,
    }),
    text: '得意先に対する掛け代金¥{balance}のうち¥{amount}について、電子債権記録機関で発生記録が行われたとの通知を取引銀行から受けた。',
    entry: {debit: {電子記録債権: 'amount'}, credit: {売掛金: 'amount'}},
    accountDistractors: {
      電子記録債務: {confusedWith: '電子記録債権'},
      買掛金: {confusedWith: '売掛金'},
      当座預金:
        '代金が入金されるのは支払期日で、発生記録の時点では預金は増えません。',
      売上: '売上は商品を引き渡したときに計上済みなので、発生記録の時点では計上しません。',
    },
    amountDistractors: {
      balance:
        '掛け代金の全額ですが、振り替えるのは発生記録が行われた分だけです。',
      remainder: '発生記録が行われず、売掛金のまま残る金額です。',
      shiftedAmount: DIGIT_ERROR_NOTES.shiftedAmount,
    },
    explanation: [
      '得意先に対する売掛金のうち、発生記録が行われた¥{amount}だけが電子記録債権に変わります。',
      '当社は代金を受け取る側なので、電子記録債権（資産の増加）を借方に、売掛金（資産の減少）を貸方に記入します。',
    ],
  }),

  defineQuestion({
    id: 'notes-and-electronic-claims-payable-registered',
    version: 1,
    parameters: {
      price: createRange(320_000, 980_000, 10_000),
      returnedCost: createRange(20_000, 80_000, 5_000),
    },
    deriveValues: ({price, returnedCost}) => ({
      payable: price - returnedCost,
      priceLessReturnTwice: price - returnedCost * 2,
    }),
    text: '先月掛けで仕入れた商品¥{price}のうち、¥{returnedCost}は返品して記帳済みである。残りの代金について、電子債権記録機関で発生記録が行われた。',
    entry: {debit: {買掛金: 'payable'}, credit: {電子記録債務: 'payable'}},
    accountDistractors: {
      電子記録債権: {confusedWith: '電子記録債務'},
      売掛金: {confusedWith: '買掛金'},
      当座預金:
        '代金が引き落とされるのは支払期日で、発生記録の時点では預金は減りません。',
      仕入: '仕入れも返品も記帳済みなので、発生記録の時点では仕入は増減しません。',
    },
    amountDistractors: {
      price:
        '返品する前の代金ですが、返品した¥{returnedCost}は支払う必要がありません。',
      returnedCost:
        '返品した商品の金額で、すでに買掛金から差し引いてあります。',
      priceLessReturnTwice:
        '代金から返品額¥{returnedCost}を二重に差し引いた金額です。',
    },
    explanation: [
      '発生記録を行うと、返品後に残っている買掛金が電子記録債務に変わります。',
      '{price} − {returnedCost} = {payable}',
      '当社は代金を支払う側なので、買掛金（負債の減少）を借方に、電子記録債務（負債の増加）を貸方に記入します。',
    ],
  }),

  defineQuestion({
    id: 'notes-and-electronic-claims-payable-settled',
    version: 1,
    parameters: {amount: createRange(180_000, 960_000, 10_000)},
    deriveValues: ({amount}) => deriveDigitErrors(amount),
    text: '電子債権記録機関での発生記録にもとづいて計上していた仕入代金の債務¥{amount}が、支払期日に当座預金口座から引き落とされた。',
    entry: {debit: {電子記録債務: 'amount'}, credit: {当座預金: 'amount'}},
    accountDistractors: {
      買掛金:
        '買掛金は発生記録のときに電子記録債務へ振り替えてあるので、決済時には残っていません。',
      電子記録債権: {confusedWith: '電子記録債務'},
      普通預金: {confusedWith: '当座預金'},
      仕入: '仕入は商品を受け取ったときに計上済みなので、代金の決済時には計上しません。',
    },
    amountDistractors: DIGIT_ERROR_NOTES,
    explanation: [
      '仕入代金¥{amount}は発生記録のときに電子記録債務へ振り替えてあるので、決済で消えるのは買掛金ではなく電子記録債務です。',
      '電子記録債務（負債の減少）を借方に、当座預金（資産の減少）を貸方に記入します。',
    ],
  }),

  defineQuestion({
    id: 'notes-and-electronic-claims-receivable-collected',
    version: 1,
    replaces: 'notes-and-electronic-claims-borrowing-on-note',
    parameters: {
      amount: createRange(150_000, 850_000, 10_000),
      remainder: createRange(100_000, 700_000, 50_000),
    },
    deriveValues: ({amount, remainder}) => ({
      balance: amount + remainder,
      shiftedAmount: deriveDigitErrors(amount).shiftedAmount,
    }),
    text: '発生記録にもとづいて売掛金から振り替えていた債権¥{balance}のうち、¥{amount}が支払期日を迎え、普通預金口座に入金された。',
    entry: {debit: {普通預金: 'amount'}, credit: {電子記録債権: 'amount'}},
    accountDistractors: {
      売掛金:
        '売掛金は発生記録のときに電子記録債権へ振り替えてあるので、入金時には残っていません。',
      電子記録債務: {confusedWith: '電子記録債権'},
      当座預金: {confusedWith: '普通預金'},
      売上: '売上は商品を引き渡したときに計上済みなので、代金の回収時には計上しません。',
    },
    amountDistractors: {
      balance: '債権の全額ですが、減らすのは支払期日に入金された分だけです。',
      remainder: 'まだ支払期日が来ておらず、電子記録債権のまま残る金額です。',
      shiftedAmount: DIGIT_ERROR_NOTES.shiftedAmount,
    },
    explanation: [
      '発生記録によって売掛金から振り替えた債権は電子記録債権で、入金された¥{amount}だけが消滅します。',
      '普通預金（資産の増加）を借方に、電子記録債権（資産の減少）を貸方に記入します。',
    ],
  }),
];
