import {createRange, defineQuestion} from '../template';

export default [
  defineQuestion({
    id: 'expenses-and-rent-stamps-purchased',
    version: 1,
    parameters: {
      revenueStampPrice: [200, 400],
      revenueStampCount: createRange(4, 25),
      postageStampPrice: [110, 140, 180],
      postageStampCount: createRange(10, 60, 10),
    },
    deriveValues: ({
      revenueStampPrice,
      revenueStampCount,
      postageStampPrice,
      postageStampCount,
    }) => {
      const stampTax = revenueStampPrice * revenueStampCount;
      const postage = postageStampPrice * postageStampCount;
      const swappedStampTax = revenueStampPrice * postageStampCount;
      const swappedPostage = postageStampPrice * revenueStampCount;
      return {
        stampTax,
        postage,
        total: stampTax + postage,
        swappedStampTax,
        swappedPostage,
        swappedTotal: swappedStampTax + swappedPostage,
        unitPriceTotal: revenueStampPrice + postageStampPrice,
      };
    },
    text: '郵便局で¥{revenueStampPrice}の収入印紙を{revenueStampCount}枚、¥{postageStampPrice}の郵便切手を{postageStampCount}枚購入し、代金は現金で支払った。いずれもその日のうちに使用した。',
    entry: {
      debit: {租税公課: 'stampTax', 通信費: 'postage'},
      credit: {現金: 'total'},
    },
    wrongEntries: [
      {
        debit: {租税公課: 'swappedStampTax', 通信費: 'swappedPostage'},
        credit: {現金: 'swappedTotal'},
        note: '収入印紙（{revenueStampCount}枚）と郵便切手（{postageStampCount}枚）の枚数を取り違えた場合の金額です。',
      },
      {
        debit: {租税公課: 'revenueStampPrice', 通信費: 'postageStampPrice'},
        credit: {現金: 'unitPriceTotal'},
        note: '1枚ずつ買った場合の金額なので、それぞれの枚数を掛けます。',
      },
    ],
    accountDistractors: {
      貯蔵品:
        '貯蔵品にするのは決算で未使用の分だけで、すぐに使った収入印紙や郵便切手は費用にします。',
      消耗品費:
        '収入印紙は税金、郵便切手は郵便料金の支払いなので、消耗品費にはしません。',
      '法人税、住民税及び事業税': {confusedWith: '租税公課'},
    },
    explanation: [
      '収入印紙は印紙税を納めるためのものなので租税公課、郵便切手は郵便料金なので通信費で処理します。',
      '収入印紙 {revenueStampPrice} × {revenueStampCount}枚 = {stampTax}',
      '郵便切手 {postageStampPrice} × {postageStampCount}枚 = {postage}',
      'どちらも費用の発生として借方に、合計額を現金（資産の減少）として貸方に記入します。',
      '{stampTax} + {postage} = {total}',
    ],
  }),

  defineQuestion({
    id: 'expenses-and-rent-property-tax-paid',
    version: 1,
    parameters: {
      annualTax: createRange(120_000, 720_000, 12_000),
      wrongInstallmentCount: [2, 12],
    },
    deriveValues: ({annualTax, wrongInstallmentCount}) => ({
      installment: annualTax / 4,
      unpaidTax: (annualTax * 3) / 4,
      wrongInstallment: annualTax / wrongInstallmentCount,
    }),
    text: '固定資産税の納税通知書（年税額¥{annualTax}、4期に均等分割）を受け取り、第1期分を普通預金口座から納付した。納付のつど、納付額を費用とする。',
    entry: {
      debit: {租税公課: 'installment'},
      credit: {普通預金: 'installment'},
    },
    accountDistractors: {
      '法人税、住民税及び事業税': {confusedWith: '租税公課'},
      仮払法人税等:
        '仮払法人税等は法人税等の中間納付に使う勘定で、固定資産税の分割納付には使いません。',
      建物: '固定資産税は所有している間に毎年かかる費用なので、建物の取得原価には加えません。',
      未払金: '納付のつど費用に計上する方法なので、未払金は計上しません。',
    },
    amountDistractors: {
      annualTax: '1年分の税額ですが、費用にするのは納付した第1期分だけです。',
      unpaidTax: 'まだ納付していない第2期から第4期までの合計額です。',
      wrongInstallment:
        '年税額を{wrongInstallmentCount}回に分けた金額ですが、この税金は4期に分けて納めます。',
    },
    explanation: [
      '事業に使う建物や土地にかかる固定資産税は、租税公課（費用の発生）として借方に記入します。',
      '{annualTax} ÷ 4期 = {installment}',
      '納付のつど費用にするので金額は第1期分だけで、貸方は普通預金（資産の減少）です。',
    ],
  }),

  defineQuestion({
    id: 'expenses-and-rent-advertising-with-fee',
    version: 1,
    parameters: {
      unitPrice: createRange(18_000, 75_000, 1_000),
      insertionCount: createRange(2, 5),
      fee: createRange(300, 800, 100),
    },
    deriveValues: ({unitPrice, insertionCount, fee}) => {
      const advertising = unitPrice * insertionCount;
      return {
        advertising,
        withdrawal: advertising + fee,
        advertisingLessFee: advertising - fee,
        unitPricePlusFee: unitPrice + fee,
      };
    },
    text: '情報誌に載せた広告{insertionCount}回分の料金（1回¥{unitPrice}）を普通預金口座から振り込み、費用に計上した。これとは別に、振込手数料¥{fee}が同じ口座から引き落とされた。',
    entry: {
      debit: {広告宣伝費: 'advertising', 支払手数料: 'fee'},
      credit: {普通預金: 'withdrawal'},
    },
    wrongEntries: [
      {
        debit: {広告宣伝費: 'advertisingLessFee', 支払手数料: 'fee'},
        credit: {普通預金: 'advertising'},
        note: '振込手数料は広告の料金とは別に引き落とされているので、料金からは差し引きません。',
      },
      {
        debit: {広告宣伝費: 'unitPrice', 支払手数料: 'fee'},
        credit: {普通預金: 'unitPricePlusFee'},
        note: '広告を1回分として計算した金額ですが、支払ったのは{insertionCount}回分です。',
      },
    ],
    accountDistractors: {
      通信費: {confusedWith: '広告宣伝費'},
      受取手数料: {confusedWith: '支払手数料'},
      未払金:
        '広告の料金は振り込んだときに費用に計上しているので、未払金は増減しません。',
    },
    explanation: [
      '広告の料金は広告宣伝費、銀行に支払う振込手数料は支払手数料とし、費用の発生として借方に分けて記入します。',
      '{unitPrice} × {insertionCount}回 = {advertising}',
      '口座からは両方が出ていくので、合計額を普通預金（資産の減少）として貸方に記入します。',
      '{advertising} + {fee} = {withdrawal}',
    ],
  }),

  defineQuestion({
    id: 'expenses-and-rent-employee-expense-claim',
    version: 1,
    parameters: {
      oneWayFare: createRange(2_400, 8_800, 200),
      lodging: createRange(8_000, 14_000, 500),
      stationery: createRange(1_100, 3_900, 100),
    },
    deriveValues: ({oneWayFare, lodging, stationery}) => {
      const roundTripFare = oneWayFare * 2;
      return {
        roundTripFare,
        travel: roundTripFare + lodging,
        total: roundTripFare + lodging + stationery,
        totalWithoutLodging: roundTripFare + stationery,
        oneWayTravel: oneWayFare + lodging,
        oneWayTotal: oneWayFare + lodging + stationery,
      };
    },
    text: '出張した従業員から、往復の電車代（片道¥{oneWayFare}）、宿泊代¥{lodging}、業務用の文房具代¥{stationery}を立て替えたと報告を受けた。全額を来月、本人に支払う。',
    entry: {
      debit: {旅費交通費: 'travel', 消耗品費: 'stationery'},
      credit: {未払金: 'total'},
    },
    wrongEntries: [
      {
        debit: {旅費交通費: 'oneWayTravel', 消耗品費: 'stationery'},
        credit: {未払金: 'oneWayTotal'},
        note: '電車代を片道分で計算した金額ですが、往復なので2倍します。',
      },
      {
        debit: {旅費交通費: 'roundTripFare', 消耗品費: 'stationery'},
        credit: {未払金: 'totalWithoutLodging'},
        note: '宿泊代¥{lodging}が抜けた金額ですが、出張の宿泊代も旅費交通費に含めます。',
      },
    ],
    accountDistractors: {
      従業員立替金: {confusedWith: '未払金'},
      仮払金:
        '出張の前に概算額を渡してはいないので、精算する仮払金はありません。',
      現金: '支払ったのは従業員個人で、会社の現金はまだ減っていません。',
    },
    explanation: [
      '従業員が立て替えても会社の費用なので、電車代と宿泊代は旅費交通費、文房具代は消耗品費とし、費用の発生として借方に記入します。',
      '{oneWayFare} × 2 + {lodging} = {travel}',
      '会社には合計額を本人に支払う義務が生じるので、貸方は未払金（負債の増加）です。',
      '{travel} + {stationery} = {total}',
    ],
  }),

  defineQuestion({
    id: 'expenses-and-rent-land-rent-and-utilities',
    version: 1,
    parameters: {
      landRent: createRange(50_000, 180_000, 10_000),
      electricity: createRange(21_000, 68_000, 1_000),
      water: createRange(4_000, 12_000, 1_000),
    },
    deriveValues: ({landRent, electricity, water}) => ({
      utilities: electricity + water,
      total: landRent + electricity + water,
      totalWithoutWater: landRent + electricity,
      shiftedRent: landRent / 10,
      shiftedTotal: landRent / 10 + electricity + water,
    }),
    text: '来客用の駐車場として借りている土地の賃借料¥{landRent}と、店舗の電気料金¥{electricity}、水道料金¥{water}が、普通預金口座から引き落とされた。',
    entry: {
      debit: {支払地代: 'landRent', 水道光熱費: 'utilities'},
      credit: {普通預金: 'total'},
    },
    wrongEntries: [
      {
        debit: {支払地代: 'landRent', 水道光熱費: 'electricity'},
        credit: {普通預金: 'totalWithoutWater'},
        note: '水道料金¥{water}が抜けた金額ですが、水道料金も水道光熱費に含めます。',
      },
      {
        debit: {支払地代: 'shiftedRent', 水道光熱費: 'utilities'},
        credit: {普通預金: 'shiftedTotal'},
        note: '土地の賃借料¥{landRent}を、1桁少なく読んだ場合の金額です。',
      },
    ],
    accountDistractors: {
      支払家賃: {confusedWith: '支払地代'},
      土地: {confusedWith: '支払地代'},
      通信費:
        '通信費は電話や郵便の料金の勘定で、電気や水道の料金は水道光熱費です。',
    },
    amountDistractors: {
      water:
        '水道料金だけの金額なので、電気料金¥{electricity}と合計して水道光熱費にします。',
    },
    explanation: [
      '土地の賃借料は支払地代、電気と水道の料金はまとめて水道光熱費とし、費用の発生として借方に記入します。',
      '{electricity} + {water} = {utilities}',
      '引き落とされた合計額は、普通預金（資産の減少）として貸方に記入します。',
      '{landRent} + {utilities} = {total}',
    ],
  }),

  defineQuestion({
    id: 'expenses-and-rent-office-contract',
    version: 1,
    parameters: {
      monthlyRent: createRange(100_000, 360_000, 20_000),
      depositMonths: createRange(3, 6),
    },
    deriveValues: ({monthlyRent, depositMonths}) => {
      const deposit = monthlyRent * depositMonths;
      const brokerageFee = monthlyRent / 2;
      return {
        deposit,
        brokerageFee,
        total: deposit + brokerageFee + monthlyRent,
        totalWithOneMonthDeposit: monthlyRent * 2 + brokerageFee,
        depositPlusFee: deposit + brokerageFee,
      };
    },
    text: '事務所を月額¥{monthlyRent}で借りる契約を結び、敷金（家賃の{depositMonths}か月分）、仲介手数料¥{brokerageFee}、当月の家賃1か月分を普通預金口座から支払った。',
    entry: {
      debit: {
        差入保証金: 'deposit',
        支払手数料: 'brokerageFee',
        支払家賃: 'monthlyRent',
      },
      credit: {普通預金: 'total'},
    },
    wrongEntries: [
      {
        debit: {
          差入保証金: 'monthlyRent',
          支払手数料: 'brokerageFee',
          支払家賃: 'monthlyRent',
        },
        credit: {普通預金: 'totalWithOneMonthDeposit'},
        note: '敷金を家賃の1か月分とした合計額ですが、敷金は{depositMonths}か月分です。',
      },
      {
        debit: {差入保証金: 'depositPlusFee', 支払家賃: 'monthlyRent'},
        credit: {普通預金: 'total'},
        note: '仲介手数料は解約しても返されない費用なので、敷金には含めません。',
      },
    ],
    accountDistractors: {
      建物: '事務所は借りただけで取得していないので、敷金、仲介手数料、家賃のどれも建物には含めません。',
      前払金:
        '前払金は商品の手付金の勘定で、解約時に返される敷金や当月の家賃には使いません。',
    },
    explanation: [
      '敷金は解約時に返してもらえるので、差入保証金（資産の増加）として借方に記入します。',
      '{monthlyRent} × {depositMonths}か月 = {deposit}',
      '返されない仲介手数料と家賃は、費用の発生として借方の支払手数料と支払家賃に記入します。',
      '{deposit} + {brokerageFee} + {monthlyRent} = {total}',
      'この合計額が、貸方の普通預金（資産の減少）になります。',
    ],
  }),

  defineQuestion({
    id: 'expenses-and-rent-deposit-refunded',
    version: 1,
    parameters: {
      deposit: createRange(400_000, 1_200_000, 20_000),
      repairCost: createRange(45_000, 185_000, 5_000),
    },
    deriveValues: ({deposit, repairCost}) => ({
      refund: deposit - repairCost,
      depositPlusRepair: deposit + repairCost,
      depositLessRepairTwice: deposit - repairCost * 2,
    }),
    text: '事務所の退去にあたり、契約時に支払った敷金¥{deposit}から当社負担の修理代¥{repairCost}が差し引かれ、残額が普通預金口座に振り込まれた。',
    entry: {
      debit: {普通預金: 'refund', 修繕費: 'repairCost'},
      credit: {差入保証金: 'deposit'},
    },
    wrongEntries: [
      {
        debit: {普通預金: 'deposit', 修繕費: 'repairCost'},
        credit: {差入保証金: 'depositPlusRepair'},
        note: '¥{deposit}は修理代を差し引く前の敷金の全額なので、修理代は上乗せしません。',
      },
      {
        debit: {普通預金: 'depositLessRepairTwice', 修繕費: 'repairCost'},
        credit: {差入保証金: 'refund'},
        note: '敷金から修理代¥{repairCost}を二重に差し引いた金額です。',
      },
    ],
    accountDistractors: {
      支払家賃:
        '精算した敷金と修理代はどちらも毎月の賃料ではないので、支払家賃は使いません。',
      建物: '借りていた事務所を元の状態に戻すための支出なので、当社の建物は増えません。',
      未払金:
        '修理代は敷金から差し引かれて精算が済んでいるので、未払金は残りません。',
    },
    explanation: [
      '敷金は退去によってすべて精算されたので、全額を差入保証金（資産の減少）として貸方に記入します。',
      '元の状態に戻すための修理代は修繕費（費用の発生）、返された残額は普通預金（資産の増加）として借方に記入します。',
      '{deposit} − {repairCost} = {refund}',
    ],
  }),
];
