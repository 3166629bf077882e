import {deriveDigitErrors, DIGIT_ERROR_NOTES} from '../digitErrors';
import {createRange, defineQuestion} from '../template';

export default [
  defineQuestion({
    id: 'cash-and-deposits-open-accounts',
    version: 1,
    parameters: {
      checkingDeposit: createRange(200_000, 900_000, 50_000),
      timeDeposit: createRange(1_000_000, 3_000_000, 100_000),
    },
    deriveValues: ({checkingDeposit, timeDeposit}) => ({
      total: checkingDeposit + timeDeposit,
      difference: timeDeposit - checkingDeposit,
      shiftedDeposit: checkingDeposit / 10,
      shiftedTotal: checkingDeposit / 10 + timeDeposit,
    }),
    text: '当座預金口座と定期預金口座を開設し、普通預金口座から当座預金口座へ¥{checkingDeposit}、定期預金口座へ¥{timeDeposit}をそれぞれ預け入れた。',
    entry: {
      debit: {当座預金: 'checkingDeposit', 定期預金: 'timeDeposit'},
      credit: {普通預金: 'total'},
    },
    wrongEntries: [
      {
        debit: {当座預金: 'checkingDeposit', 定期預金: 'difference'},
        credit: {普通預金: 'timeDeposit'},
        note: '2つの預入額の差額ですが、どちらも普通預金から別々に移したお金なので、差し引きません。',
      },
      {
        debit: {当座預金: 'shiftedDeposit', 定期預金: 'timeDeposit'},
        credit: {普通預金: 'shiftedTotal'},
        note: '当座預金への預入額¥{checkingDeposit}を、1桁少なく読んだ場合の金額です。',
      },
    ],
    accountDistractors: {
      現金: '口座から口座へ直接移しているので、手元の現金は増減しません。',
      貸付金:
        '銀行に預けたお金は、貸付金ではなく預金の種類ごとの勘定で記録します。',
      小口現金:
        '小口現金は少額の支払い用に担当者へ渡すお金で、口座間の預け替えには使いません。',
    },
    explanation: [
      '預金は、種類ごとに別の勘定で記録します。',
      '預入先の当座預金と定期預金は資産の増加として借方に、引き出した普通預金は資産の減少として合計額を貸方に記入します。',
      '{checkingDeposit} + {timeDeposit} = {total}',
    ],
  }),

  defineQuestion({
    id: 'cash-and-deposits-transfer-between-banks',
    version: 1,
    parameters: {
      transfer: createRange(150_000, 900_000, 10_000),
      fee: createRange(300, 800, 100),
    },
    deriveValues: ({transfer, fee}) => ({
      withdrawal: transfer + fee,
      transferLessFee: transfer - fee,
      shiftedFee: fee * 10,
      shiftedWithdrawal: transfer + fee * 10,
    }),
    text: 'こぐま銀行の当座預金からひつじ銀行の普通預金へ、当社の資金¥{transfer}を移した。これとは別に、振込手数料¥{fee}が振込元の口座から引き落とされた。',
    entry: {
      debit: {普通預金ひつじ銀行: 'transfer', 支払手数料: 'fee'},
      credit: {当座預金こぐま銀行: 'withdrawal'},
    },
    wrongEntries: [
      {
        debit: {普通預金ひつじ銀行: 'transferLessFee', 支払手数料: 'fee'},
        credit: {当座預金こぐま銀行: 'transfer'},
        note: '手数料は振込額とは別に引き落とされているので、振込額からは差し引きません。',
      },
      {
        debit: {普通預金ひつじ銀行: 'transfer', 支払手数料: 'shiftedFee'},
        credit: {当座預金こぐま銀行: 'shiftedWithdrawal'},
        note: '振込手数料¥{fee}を、1桁多く読んだ場合の金額です。',
      },
    ],
    accountDistractors: {
      普通預金こぐま銀行:
        '振込元はこぐま銀行の当座預金、振込先はひつじ銀行の普通預金なので、こぐま銀行の普通預金は増減しません。',
      当座預金ひつじ銀行:
        '振込元はこぐま銀行の当座預金、振込先はひつじ銀行の普通預金なので、ひつじ銀行の当座預金は増減しません。',
      受取手数料: {confusedWith: '支払手数料'},
    },
    explanation: [
      '口座ごとに管理するときは、預金の種類に銀行名を付けた勘定を使います。',
      '振込先の預金（資産の増加）と支払手数料（費用の発生）は借方に記入します。',
      '振込元の預金は振込額と手数料の合計だけ減るので、その額を貸方に記入します。',
      '{transfer} + {fee} = {withdrawal}',
    ],
  }),

  defineQuestion({
    id: 'cash-and-deposits-check-received',
    version: 1,
    isRemovedIn2027: true,
    parameters: {amount: createRange(120_000, 880_000, 10_000)},
    deriveValues: ({amount}) => deriveDigitErrors(amount),
    text: '売掛金¥{amount}の回収として、得意先が振り出した小切手を受け取り、金庫に保管した。',
    entry: {debit: {現金: 'amount'}, credit: {売掛金: 'amount'}},
    accountDistractors: {
      当座預金:
        '他社が振り出した小切手は、口座に預け入れるまでは当座預金ではなく現金として扱います。',
      受取手形:
        '小切手は満期日を待たずに換金できるので、受取手形ではなく現金として扱います。',
      売上: '売上は商品を引き渡したときに計上済みなので、代金の回収時には計上しません。',
      買掛金: {confusedWith: '売掛金'},
    },
    amountDistractors: DIGIT_ERROR_NOTES,
    explanation: [
      '他社が振り出した小切手は銀行ですぐに換金できるため、簿記では現金として扱います。',
      '現金（資産の増加）を借方に、回収した売掛金（資産の減少）を貸方に記入します。',
    ],
  }),

  defineQuestion({
    id: 'cash-and-deposits-check-drawn',
    version: 1,
    isRemovedIn2027: true,
    parameters: {amount: createRange(110_000, 790_000, 10_000)},
    deriveValues: ({amount}) => deriveDigitErrors(amount),
    text: '先月掛けで仕入れた商品の代金¥{amount}を支払うため、小切手を振り出して仕入先に渡した。',
    entry: {debit: {買掛金: 'amount'}, credit: {当座預金: 'amount'}},
    accountDistractors: {
      現金: '現金として扱うのは他社振出しの小切手で、自社が振り出したときは当座預金を減らします。',
      仕入: '仕入は商品を受け取った先月に計上済みなので、代金の支払時には計上しません。',
      支払手形:
        '振り出したのは約束手形ではなく小切手なので、当座預金を減らします。',
      未払金: {confusedWith: '買掛金'},
    },
    amountDistractors: DIGIT_ERROR_NOTES,
    explanation: [
      '自社が振り出した小切手は当座預金口座から支払われるため、振り出した時点で当座預金を減らします。',
      '買掛金（負債の減少）を借方に、当座預金（資産の減少）を貸方に記入します。',
    ],
  }),

  defineQuestion({
    id: 'cash-and-deposits-overdraft-at-year-end',
    version: 1,
    parameters: {
      overdraft: createRange(60_000, 480_000, 10_000),
      limit: createRange(500_000, 1_500_000, 100_000),
    },
    deriveValues: ({overdraft, limit}) => ({
      unusedLimit: limit - overdraft,
      limitPlusOverdraft: limit + overdraft,
    }),
    text: '決算日に当座預金勘定が¥{overdraft}の貸方残高であったため、適切な負債の勘定に振り替えた。銀行とは限度額¥{limit}の当座借越契約を結んでいる。',
    entry: {debit: {当座預金: 'overdraft'}, credit: {当座借越: 'overdraft'}},
    accountDistractors: {
      未払金: {confusedWith: '当座借越'},
      貸付金:
        '当座預金の貸方残高は銀行から借りている額であり、当社が貸している額ではありません。',
      現金: '帳簿上で残高を振り替えるだけなので、現金は増減しません。',
      現金過不足:
        '現金過不足は手元の現金が帳簿と合わないときの勘定で、当座預金の貸方残高には使いません。',
    },
    amountDistractors: {
      limit: '限度額は借りられる上限であり、実際に借りている額ではありません。',
      unusedLimit: '限度額のうちまだ使っていない部分は、負債になりません。',
      limitPlusOverdraft:
        '限度額は借りられる上限にすぎないので、貸方残高には加えません。',
    },
    explanation: [
      '当座預金の貸方残高¥{overdraft}は、預金残高を超えて支払った分で、銀行からの借入れにあたります。',
      '当座預金を借方に記入して残高をゼロにし、同額を当座借越（負債の増加）として貸方に記入します。',
    ],
  }),

  defineQuestion({
    id: 'cash-and-deposits-shortage-found',
    version: 1,
    parameters: {
      banknotes: createRange(60_000, 240_000, 1_000),
      coins: createRange(1_200, 6_800, 100),
      shortage: createRange(1_100, 7_900, 100),
      stamps: createRange(1_100, 8_800, 1_100),
    },
    deriveValues: ({banknotes, coins, shortage, stamps}) => ({
      actualBalance: banknotes + coins,
      bookBalance: banknotes + coins + shortage,
      shortageWithoutCoins: shortage + coins,
      shortageWithStamps: Math.abs(shortage - stamps),
    }),
    text: '期中、金庫に紙幣¥{banknotes}、硬貨¥{coins}、費用処理済みの郵便切手¥{stamps}があった。現金の帳簿残高¥{bookBalance}との差額は、原因を調査する。',
    entry: {debit: {現金過不足: 'shortage'}, credit: {現金: 'shortage'}},
    accountDistractors: {
      雑損: {confusedWith: '現金過不足'},
      通信費:
        '郵便切手はすでに費用として処理してあるので、あらためて通信費にはしません。',
      仮払金:
        '仮払金は支払った事実があるときの勘定で、原因不明の現金の不足には使いません。',
      雑益: '雑益は決算でも原因がわからない過剰額の勘定で、期中に見つかった不足額には使いません。',
    },
    amountDistractors: {
      shortageWithStamps:
        '郵便切手を実際有高に含めた場合の差額ですが、切手は現金ではありません。',
      shortageWithoutCoins:
        '紙幣だけを帳簿残高と比べた差額で、硬貨¥{coins}が抜けています。',
      stamps:
        '郵便切手の金額ですが、記入するのは現金の実際有高と帳簿残高の差額です。',
      actualBalance: '実際有高そのものではなく、帳簿残高との差額を記入します。',
    },
    explanation: [
      '現金の実際有高は紙幣と硬貨の合計で、郵便切手は含めません。',
      '実際有高 {banknotes} + {coins} = {actualBalance}',
      '不足額 {bookBalance} − {actualBalance} = {shortage}',
      '帳簿を実際有高に合わせるため現金を貸方に記入し、借方は原因がわかるまで現金過不足としておきます。',
    ],
  }),

  defineQuestion({
    id: 'cash-and-deposits-shortage-cleared',
    version: 1,
    parameters: {
      shortage: createRange(6_000, 15_000, 500),
      phoneCharge: createRange(3_200, 9_800, 200),
      commission: createRange(1_000, 4_000, 500),
    },
    deriveValues: ({shortage, phoneCharge, commission}) => ({
      loss: shortage - phoneCharge + commission,
      lossWithoutCommission: shortage - phoneCharge,
      lossLessCommission: shortage - phoneCharge - commission,
    }),
    text: '決算で現金過不足の借方残高¥{shortage}を整理した。電話料金¥{phoneCharge}の支払いと手数料¥{commission}の受取りが記帳漏れで、残額は原因不明である。',
    entry: {
      debit: {通信費: 'phoneCharge', 雑損: 'loss'},
      credit: {現金過不足: 'shortage', 受取手数料: 'commission'},
    },
    wrongEntries: [
      {
        debit: {通信費: 'phoneCharge', 雑損: 'lossWithoutCommission'},
        credit: {現金過不足: 'shortage'},
        note: '電話料金だけを差し引いた残額で、手数料の受取り¥{commission}が計算から抜けています。',
      },
      {
        debit: {
          通信費: 'phoneCharge',
          受取手数料: 'commission',
          雑損: 'lossLessCommission',
        },
        credit: {現金過不足: 'shortage'},
        note: '受取りの記帳漏れは原因不明の不足額を増やすので、手数料¥{commission}は引かずに足します。',
      },
    ],
    accountDistractors: {
      雑益: '記帳漏れを反映した後も現金の不足が残るので、残額は雑益ではなく雑損です。',
      現金: '現金は不足を見つけたときに減らしてあるので、ここでは現金過不足の残高を消します。',
    },
    explanation: [
      '現金過不足は次期へ繰り越せない仮の勘定なので、借方残高の全額を貸方に記入して消します。',
      '記帳漏れの電話料金は通信費（費用の発生）として借方に、手数料は受取手数料（収益の発生）として貸方に記入します。',
      '{shortage} + {commission} − {phoneCharge} = {loss}',
      'この残額は原因不明の不足額なので、雑損（費用の発生）として借方に記入します。',
    ],
  }),

  defineQuestion({
    id: 'cash-and-deposits-petty-cash-report',
    version: 1,
    parameters: {
      fund: [30_000, 40_000, 50_000],
      fares: createRange(4_200, 12_800, 200),
      stationery: createRange(2_100, 6_900, 100),
      sundries: createRange(600, 1_900, 100),
    },
    deriveValues: ({fund, fares, stationery, sundries}) => ({
      total: fares + stationery + sundries,
      totalWithoutSundries: fares + stationery,
      remainderAsSundries: fund - fares - stationery,
    }),
    text: '¥{fund}を前渡ししてある小口現金係から、電車代¥{fares}、文房具代¥{stationery}、雑費¥{sundries}の支払報告を受けた。補給は翌週に行う。',
    entry: {
      debit: {旅費交通費: 'fares', 消耗品費: 'stationery', 雑費: 'sundries'},
      credit: {小口現金: 'total'},
    },
    wrongEntries: [
      {
        debit: {
          旅費交通費: 'fares',
          消耗品費: 'stationery',
          雑費: 'remainderAsSundries',
        },
        credit: {小口現金: 'fund'},
        note: '前渡額をすべて使ったとみなした金額ですが、記入するのは実際に支払った額だけです。',
      },
      {
        debit: {旅費交通費: 'fares', 消耗品費: 'stationery'},
        credit: {小口現金: 'totalWithoutSundries'},
        note: '支払額の合計から、雑費¥{sundries}が抜けています。',
      },
    ],
    accountDistractors: {
      雑損: {confusedWith: '雑費'},
      当座預金:
        '資金の補給は翌週なので、報告を受けた時点では預金は減りません。',
    },
    explanation: [
      '小口現金からの支払いは、係から報告を受けたときに仕訳します。',
      '電車代は旅費交通費、文房具代は消耗品費とし、雑費とともに費用の発生として借方に記入します。',
      '{fares} + {stationery} + {sundries} = {total}',
      '補給はまだなので、この合計額を小口現金（資産の減少）として貸方に記入します。',
    ],
  }),
];
