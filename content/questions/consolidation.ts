import {createRange, defineQuestion} from '../template';

export default [
  defineQuestion({
    id: 'consolidation-investment-elimination',
    version: 1,
    parameters: {
      capital: createRange(4_000_000, 9_000_000, 1_000_000),
      capitalSurplus: createRange(1_000_000, 3_000_000, 500_000),
      retainedEarnings: createRange(1_200_000, 4_800_000, 100_000),
      parentPercent: [60, 70, 75, 80, 90],
      investment: createRange(5_000_000, 16_000_000, 100_000),
    },
    deriveValues: ({
      capital,
      capitalSurplus,
      retainedEarnings,
      parentPercent,
      investment,
    }) => {
      const paidInCapital = capital + capitalSurplus;
      const netAssets = paidInCapital + retainedEarnings;
      const nonControllingPercent = 100 - parentPercent;
      const interestFromInvestment = (investment * nonControllingPercent) / 100;
      return {
        netAssets,
        nonControllingPercent,
        nonControllingInterest: (netAssets * nonControllingPercent) / 100,
        goodwill: investment - (netAssets * parentPercent) / 100,
        interestFromInvestment,
        goodwillFromInvestment: investment + interestFromInvestment - netAssets,
        interestWithoutEarnings: (paidInCapital * nonControllingPercent) / 100,
        goodwillWithoutEarnings:
          investment - (paidInCapital * parentPercent) / 100,
      };
    },
    constraints: {
      isGoodwillBelowQuarterOfInvestment: ({goodwill, investment}) =>
        goodwill < investment / 4,
    },
    text: 'S社株式の{parentPercent}%を¥{investment}で取得し、支配獲得日の連結修正仕訳を行った。同日のS社の純資産は、資本金¥{capital}、資本剰余金¥{capitalSurplus}、利益剰余金¥{retainedEarnings}である。',
    entry: {
      debit: {
        資本金: 'capital',
        資本剰余金: 'capitalSurplus',
        利益剰余金: 'retainedEarnings',
        のれん: 'goodwill',
      },
      credit: {
        子会社株式: 'investment',
        非支配株主持分: 'nonControllingInterest',
      },
    },
    wrongEntries: [
      {
        debit: {
          資本金: 'capital',
          資本剰余金: 'capitalSurplus',
          利益剰余金: 'retainedEarnings',
          のれん: 'goodwillFromInvestment',
        },
        credit: {
          子会社株式: 'investment',
          非支配株主持分: 'interestFromInvestment',
        },
        note: '非支配株主持分を株式の取得原価から求めた場合の金額ですが、{nonControllingPercent}%はS社の純資産に掛けます。',
      },
      {
        debit: {
          資本金: 'capital',
          資本剰余金: 'capitalSurplus',
          のれん: 'goodwillWithoutEarnings',
        },
        credit: {
          子会社株式: 'investment',
          非支配株主持分: 'interestWithoutEarnings',
        },
        note: '利益剰余金を除いて計算した金額ですが、支配獲得日の利益剰余金も消去する資本に含めます。',
      },
    ],
    accountDistractors: {
      負ののれん発生益:
        '取得原価がS社の純資産のうち親会社の持分を上回るので、差額は負ののれん発生益ではなくのれんです。',
      関連会社株式:
        '支配を獲得した会社の株式は、関連会社株式ではなく子会社株式に計上してあります。',
    },
    explanation: [
      '親会社の投資と子会社の資本はグループ内部の出資なので、S社の純資産の各科目を借方に、子会社株式を貸方に記入して消去します。',
      '純資産 {capital} + {capitalSurplus} + {retainedEarnings} = {netAssets}',
      '純資産のうち親会社以外の株主の分は、非支配株主持分として貸方に記入します。',
      '{netAssets} × {nonControllingPercent}% = {nonControllingInterest}',
      '株式の取得原価が親会社の持分を上回る額は、のれん（資産）として借方に記入します。',
      '{investment} − {netAssets} × {parentPercent}% = {goodwill}',
    ],
  }),

  defineQuestion({
    id: 'consolidation-upstream-unrealized-profit',
    version: 1,
    parameters: {
      inventory: createRange(400_000, 2_400_000, 100_000),
      marginPercent: [15, 20, 25, 30, 40],
      parentPercent: [60, 70, 75, 80],
    },
    deriveValues: ({inventory, marginPercent, parentPercent}) => {
      const unrealizedProfit = (inventory * marginPercent) / 100;
      const nonControllingPercent = 100 - parentPercent;
      const cost = inventory - unrealizedProfit;
      return {
        unrealizedProfit,
        nonControllingPercent,
        cost,
        nonControllingShare: (unrealizedProfit * nonControllingPercent) / 100,
        parentShare: (unrealizedProfit * parentPercent) / 100,
        nonControllingShareOfCost: (cost * nonControllingPercent) / 100,
      };
    },
    text: '親会社の期末商品¥{inventory}は、{parentPercent}%所有の子会社が当期に売上総利益率{marginPercent}%で販売したものである。連結上、未実現利益の消去と非支配株主への配分だけを行った（税効果は考慮しない）。',
    entry: {
      debit: {
        売上原価: 'unrealizedProfit',
        非支配株主持分: 'nonControllingShare',
      },
      credit: {
        商品: 'unrealizedProfit',
        非支配株主に帰属する当期純利益: 'nonControllingShare',
      },
    },
    wrongEntries: [
      {
        debit: {売上原価: 'unrealizedProfit', 非支配株主持分: 'parentShare'},
        credit: {
          商品: 'unrealizedProfit',
          非支配株主に帰属する当期純利益: 'parentShare',
        },
        note: '親会社の持分に当たる金額ですが、未実現利益は全額を消去し、その{nonControllingPercent}%を非支配株主に配分します。',
      },
      {
        debit: {売上原価: 'cost', 非支配株主持分: 'nonControllingShareOfCost'},
        credit: {
          商品: 'cost',
          非支配株主に帰属する当期純利益: 'nonControllingShareOfCost',
        },
        note: '子会社の原価をもとにした金額ですが、消去するのは期末商品に含まれる利益の部分です。',
      },
    ],
    accountDistractors: {
      売上: '売上を減らすのは内部取引高の相殺消去で、未実現利益は売上原価を増やして消去します。',
      仕入: '連結修正仕訳は財務諸表の科目で行うので、仕入ではなく売上原価を使います。',
      利益剰余金:
        '利益剰余金を修正するのは期首商品の未実現利益で、期末商品の分は当期の売上原価を修正します。',
      商品評価損:
        '商品の価値が下がったのではなく、グループ内部の利益を除く処理なので、商品評価損にはしません。',
    },
    explanation: [
      'グループの外へまだ販売していない商品の利益は、売上原価を借方に、商品を貸方に記入して全額を消去します。',
      '{inventory} × {marginPercent}% = {unrealizedProfit}',
      '子会社が販売した場合（アップストリーム）は子会社の利益が減るので、非支配株主にも持分に応じて負担させます。',
      '{unrealizedProfit} × {nonControllingPercent}% = {nonControllingShare}',
      '非支配株主に配分する利益が減るので、非支配株主持分（純資産の減少）を借方に、非支配株主に帰属する当期純利益を貸方に記入します。',
    ],
  }),
];
