import {createRange, defineQuestion} from '../template';

export default [
  defineQuestion({
    id: 'equity-and-mergers-incorporation-minimum-capital',
    version: 1,
    parameters: {
      shareCount: createRange(200, 900, 50),
      authorizedMultiple: [3, 4],
      sharePrice: createRange(10_000, 40_000, 2_000),
      issuanceCost: createRange(120_000, 380_000, 20_000),
    },
    deriveValues: ({
      shareCount,
      authorizedMultiple,
      sharePrice,
      issuanceCost,
    }) => {
      const proceeds = sharePrice * shareCount;
      return {
        proceeds,
        halfProceeds: proceeds / 2,
        authorizedShareCount: shareCount * authorizedMultiple,
        authorizedProceeds: proceeds * authorizedMultiple,
        halfAuthorizedProceeds: (proceeds * authorizedMultiple) / 2,
        halfNetProceeds: (proceeds - issuanceCost) / 2,
      };
    },
    text: '会社の設立時に発行可能株式総数{authorizedShareCount}株のうち{shareCount}株を1株¥{sharePrice}で発行し、払込金を当座預金とした。資本金は会社法が認める最低額とし、発行費用¥{issuanceCost}は現金で支払った。',
    entry: {
      debit: {当座預金: 'proceeds', 創立費: 'issuanceCost'},
      credit: {
        資本金: 'halfProceeds',
        資本準備金: 'halfProceeds',
        現金: 'issuanceCost',
      },
    },
    wrongEntries: [
      {
        debit: {当座預金: 'authorizedProceeds', 創立費: 'issuanceCost'},
        credit: {
          資本金: 'halfAuthorizedProceeds',
          資本準備金: 'halfAuthorizedProceeds',
          現金: 'issuanceCost',
        },
        note: '発行可能株式総数で計算した金額ですが、実際に発行したのは{shareCount}株です。',
      },
      {
        debit: {当座預金: 'proceeds'},
        credit: {
          資本金: 'halfNetProceeds',
          資本準備金: 'halfNetProceeds',
          現金: 'issuanceCost',
        },
        note: '発行費用を差し引いてから2分の1にした金額ですが、発行費用は払込額から引かずに創立費とします。',
      },
    ],
    accountDistractors: {
      開業費: {confusedWith: '創立費'},
      株式交付費: {confusedWith: '創立費'},
      利益準備金: {confusedWith: '資本準備金'},
    },
    explanation: [
      '会社法が認める資本金の最低額は払込額の2分の1で、残りは資本準備金とします。',
      '払込額 {sharePrice} × {shareCount}株 = {proceeds}',
      '最低額 {proceeds} ÷ 2 = {halfProceeds}',
      '当座預金（資産の増加）を借方に、資本金と資本準備金（純資産の増加）を貸方に記入します。',
      '設立時の株式の発行費用は創立費（費用の発生）として借方に、支払った現金（資産の減少）を貸方に記入します。',
    ],
  }),

  defineQuestion({
    id: 'equity-and-mergers-subscription-deposits-converted',
    version: 1,
    parameters: {
      shareCount: createRange(400, 1_500, 100),
      sharePrice: createRange(8_000, 30_000, 2_000),
      capitalPercent: [60, 70, 75, 80],
    },
    deriveValues: ({shareCount, sharePrice, capitalPercent}) => {
      const proceeds = sharePrice * shareCount;
      const capital = (proceeds * capitalPercent) / 100;
      const reserve = proceeds - capital;
      return {
        proceeds,
        capital,
        reserve,
        halfProceeds: proceeds / 2,
        shiftedProceeds: proceeds / 10,
        shiftedCapital: capital / 10,
        shiftedReserve: reserve / 10,
      };
    },
    text: '増資の払込期日に、新株{shareCount}株の申込証拠金（1株¥{sharePrice}）を払込金に充ててその{capitalPercent}%を資本金とし、証拠金と同額の別段預金を当座預金に預け替えた。',
    entry: {
      debit: {株式申込証拠金: 'proceeds', 当座預金: 'proceeds'},
      credit: {資本金: 'capital', 資本準備金: 'reserve', 別段預金: 'proceeds'},
    },
    wrongEntries: [
      {
        debit: {株式申込証拠金: 'proceeds', 当座預金: 'proceeds'},
        credit: {
          資本金: 'halfProceeds',
          資本準備金: 'halfProceeds',
          別段預金: 'proceeds',
        },
        note: '会社法が認める最低額（2分の1）ですが、この増資では払込金の{capitalPercent}%を資本金とします。',
      },
      {
        debit: {株式申込証拠金: 'shiftedProceeds', 当座預金: 'shiftedProceeds'},
        credit: {
          資本金: 'shiftedCapital',
          資本準備金: 'shiftedReserve',
          別段預金: 'shiftedProceeds',
        },
        note: '{shareCount}株分の払込金を、1桁少なく計算した場合の金額です。',
      },
    ],
    accountDistractors: {
      利益準備金: {confusedWith: '資本準備金'},
      その他資本剰余金:
        '払込金のうち資本金としなかった額は、会社法により資本準備金とします。',
      現金: '別段預金から当座預金へ直接預け替えているので、手元の現金は増減しません。',
    },
    explanation: [
      '払込期日には、株式申込証拠金を借方に記入して貸方の資本金に振り替え、資本金としない残額は資本準備金とします。',
      '払込金 {sharePrice} × {shareCount}株 = {proceeds}',
      '資本金 {proceeds} × {capitalPercent}% = {capital}',
      '資本準備金 {proceeds} − {capital} = {reserve}',
      '払込金は会社が自由に使えるようになるので、当座預金（資産の増加）を借方に、別段預金（資産の減少）を貸方に記入して預け替えます。',
    ],
  }),

  defineQuestion({
    id: 'equity-and-mergers-dividend-reserve-cap',
    version: 1,
    parameters: {
      capital: createRange(20_000_000, 60_000_000, 4_000_000),
      earningsReserve: createRange(1_020_000, 2_480_000, 20_000),
      capitalReserve: createRange(3_000_000, 13_000_000, 500_000),
      dividend: createRange(1_500_000, 5_000_000, 100_000),
      generalReserve: createRange(400_000, 1_200_000, 100_000),
    },
    deriveValues: ({
      capital,
      earningsReserve,
      capitalReserve,
      dividend,
      generalReserve,
    }) => {
      const reserveShortfall = capital / 4 - capitalReserve - earningsReserve;
      const dividendTenth = dividend / 10;
      const totalWithoutReserve = dividend + generalReserve;
      return {
        reserveShortfall,
        dividendTenth,
        totalWithoutReserve,
        total: totalWithoutReserve + reserveShortfall,
        uncappedTotal: totalWithoutReserve + dividendTenth,
      };
    },
    constraints: {
      isReserveCapped: ({reserveShortfall, dividendTenth}) =>
        reserveShortfall < dividendTenth,
    },
    text: '株主総会で、繰越利益剰余金からの配当¥{dividend}と、別途積立金¥{generalReserve}および会社法が定める準備金の積立てを決議した。決議前の資本金は¥{capital}、資本準備金は¥{capitalReserve}、利益準備金は¥{earningsReserve}である。',
    entry: {
      debit: {繰越利益剰余金: 'total'},
      credit: {
        未払配当金: 'dividend',
        利益準備金: 'reserveShortfall',
        別途積立金: 'generalReserve',
      },
    },
    wrongEntries: [
      {
        debit: {繰越利益剰余金: 'uncappedTotal'},
        credit: {
          未払配当金: 'dividend',
          利益準備金: 'dividendTenth',
          別途積立金: 'generalReserve',
        },
        note: '配当の10分の1を積み立てた場合の金額ですが、積立ては準備金の合計が資本金の4分の1に達するまでです。',
      },
      {
        debit: {繰越利益剰余金: 'totalWithoutReserve'},
        credit: {未払配当金: 'dividend', 別途積立金: 'generalReserve'},
        note: '配当と別途積立金だけの合計で、利益準備金の積立額が抜けています。',
      },
    ],
    accountDistractors: {
      資本準備金:
        '繰越利益剰余金から配当するときに積み立てるのは、資本準備金ではなく利益準備金です。',
      損益: {confusedWith: '繰越利益剰余金'},
      普通預金:
        '配当は決議しただけでまだ支払っていないので、預金は減りません。',
      受取配当金:
        '受取配当金は配当を受け取る株主の側の収益で、配当する会社は未払配当金を計上します。',
    },
    explanation: [
      '利益準備金は、配当の10分の1と、準備金の合計が資本金の4分の1に達するまでの不足額のうち、小さいほうを積み立てます。',
      '配当 {dividend} ÷ 10 = {dividendTenth}',
      '不足額 {capital} ÷ 4 − ({capitalReserve} + {earningsReserve}) = {reserveShortfall}',
      '不足額のほうが小さいので、積立額は¥{reserveShortfall}です。',
      '貸方は未払配当金（負債の増加）、利益準備金と別途積立金（純資産の増加）で、その合計が借方の繰越利益剰余金（純資産の減少）です。',
      '{dividend} + {reserveShortfall} + {generalReserve} = {total}',
    ],
  }),

  defineQuestion({
    id: 'equity-and-mergers-legal-reserves-released',
    version: 1,
    parameters: {
      capitalReserveRelease: createRange(1_000_000, 4_000_000, 100_000),
      earningsReserveRelease: createRange(300_000, 1_200_000, 50_000),
      remainingCapitalReserve: createRange(2_000_000, 5_000_000, 500_000),
      remainingEarningsReserve: createRange(500_000, 1_500_000, 100_000),
    },
    deriveValues: ({
      capitalReserveRelease,
      earningsReserveRelease,
      remainingCapitalReserve,
      remainingEarningsReserve,
    }) => ({
      capitalReserve: capitalReserveRelease + remainingCapitalReserve,
      earningsReserve: earningsReserveRelease + remainingEarningsReserve,
      totalRelease: capitalReserveRelease + earningsReserveRelease,
    }),
    text: '株主総会の決議により、資本準備金を¥{capitalReserve}から¥{remainingCapitalReserve}に、利益準備金を¥{earningsReserve}から¥{remainingEarningsReserve}に減らし、剰余金に振り替えた。',
    entry: {
      debit: {
        資本準備金: 'capitalReserveRelease',
        利益準備金: 'earningsReserveRelease',
      },
      credit: {
        その他資本剰余金: 'capitalReserveRelease',
        繰越利益剰余金: 'earningsReserveRelease',
      },
    },
    wrongEntries: [
      {
        debit: {
          資本準備金: 'capitalReserveRelease',
          利益準備金: 'earningsReserveRelease',
        },
        credit: {繰越利益剰余金: 'totalRelease'},
        note: '2つの減少額の合計ですが、株主の払込みと利益は区別するので、1つの剰余金にはまとめません。',
      },
      {
        debit: {
          資本準備金: 'remainingCapitalReserve',
          利益準備金: 'remainingEarningsReserve',
        },
        credit: {
          その他資本剰余金: 'remainingCapitalReserve',
          繰越利益剰余金: 'remainingEarningsReserve',
        },
        note: '減らした後に残る準備金の額ですが、振り替えるのは減少額です。',
      },
    ],
    accountDistractors: {
      資本金: '準備金を剰余金に振り替える決議なので、資本金は増減しません。',
      損益: '準備金の取崩しは純資産の中での振替えで、収益や費用ではないため、損益勘定は使いません。',
      未払配当金: '配当は決議していないので、未払配当金は生じません。',
      当座預金: '純資産の内訳が変わるだけなので、預金は増減しません。',
    },
    explanation: [
      '株主の払込みと会社が稼いだ利益は区別するため、資本準備金はその他資本剰余金へ、利益準備金は繰越利益剰余金へ振り替えます。',
      '資本準備金 {capitalReserve} − {remainingCapitalReserve} = {capitalReserveRelease}',
      '利益準備金 {earningsReserve} − {remainingEarningsReserve} = {earningsReserveRelease}',
      'どれも純資産の勘定なので、減少する準備金を借方に、増加する剰余金を貸方に記入します。',
    ],
  }),

  defineQuestion({
    id: 'equity-and-mergers-absorption-with-goodwill',
    version: 1,
    parameters: {
      shareCount: createRange(1_000, 3_000, 200),
      sharePrice: createRange(3_000, 6_000, 500),
      receivables: createRange(1_500_000, 4_500_000, 100_000),
      landBookValue: createRange(4_000_000, 7_500_000, 500_000),
      landAppreciation: createRange(600_000, 2_400_000, 200_000),
      loans: createRange(1_500_000, 4_500_000, 500_000),
    },
    deriveValues: ({
      shareCount,
      sharePrice,
      receivables,
      landBookValue,
      landAppreciation,
      loans,
    }) => {
      const consideration = sharePrice * shareCount;
      const landFairValue = landBookValue + landAppreciation;
      const netAssets = receivables + landFairValue - loans;
      return {
        consideration,
        landFairValue,
        netAssets,
        halfConsideration: consideration / 2,
        goodwill: consideration - netAssets,
        goodwillAtBookValue: consideration - netAssets + landAppreciation,
        halfNetAssets: netAssets / 2,
      };
    },
    constraints: {
      isGoodwillBelowThirdOfNetAssets: ({goodwill, netAssets}) =>
        goodwill < netAssets / 3,
    },
    text: '他社を吸収合併し、売掛金（時価¥{receivables}）、土地（簿価¥{landBookValue}、時価¥{landFairValue}）、借入金（時価¥{loans}）を引き継いだ。対価は新株{shareCount}株（1株の時価¥{sharePrice}）で、半額ずつ資本金と資本準備金とする。',
    entry: {
      debit: {売掛金: 'receivables', 土地: 'landFairValue', のれん: 'goodwill'},
      credit: {
        借入金: 'loans',
        資本金: 'halfConsideration',
        資本準備金: 'halfConsideration',
      },
    },
    wrongEntries: [
      {
        debit: {
          売掛金: 'receivables',
          土地: 'landBookValue',
          のれん: 'goodwillAtBookValue',
        },
        credit: {
          借入金: 'loans',
          資本金: 'halfConsideration',
          資本準備金: 'halfConsideration',
        },
        note: '土地を簿価で引き継いだ場合の金額ですが、合併で取得した資産は時価で計上します。',
      },
      {
        debit: {売掛金: 'receivables', 土地: 'landFairValue'},
        credit: {
          借入金: 'loans',
          資本金: 'halfNetAssets',
          資本準備金: 'halfNetAssets',
        },
        note: '受け入れた純資産の半額ですが、資本金と資本準備金は交付した株式の時価をもとに計上します。',
      },
    ],
    accountDistractors: {
      負ののれん発生益: {confusedWith: 'のれん'},
      子会社株式:
        '吸収合併では相手の会社が消滅して資産と負債を直接引き継ぐので、子会社株式は計上しません。',
    },
    explanation: [
      '吸収合併では、引き継ぐ資産を借方に、負債を貸方に、どちらも時価で記入します。',
      '純資産 {receivables} + {landFairValue} − {loans} = {netAssets}',
      '交付した株式の時価が合併の対価で、その半額ずつを資本金と資本準備金（純資産の増加）として貸方に記入します。',
      '対価 {sharePrice} × {shareCount}株 = {consideration}',
      '半額 {consideration} ÷ 2 = {halfConsideration}',
      '対価が受け入れた純資産を上回る額は、のれん（資産の増加）として借方に記入します。',
      'のれん {consideration} − {netAssets} = {goodwill}',
    ],
  }),
];
