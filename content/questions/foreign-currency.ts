import {createRange, defineQuestion} from '../template';

export default [
  defineQuestion({
    id: 'foreign-currency-payable-settled',
    version: 1,
    parameters: {
      totalDollars: createRange(20_000, 40_000, 2_000),
      paidDollars: createRange(6_000, 18_000, 1_000),
      bookedRate: createRange(132, 152),
      rateIncrease: createRange(2, 7),
    },
    deriveValues: ({totalDollars, paidDollars, bookedRate, rateIncrease}) => {
      const settlementRate = bookedRate + rateIncrease;
      return {
        settlementRate,
        payable: bookedRate * paidDollars,
        payment: settlementRate * paidDollars,
        loss: rateIncrease * paidDollars,
        totalPayable: bookedRate * totalDollars,
        totalPayment: settlementRate * totalDollars,
        totalLoss: rateIncrease * totalDollars,
        payableLessLoss: (bookedRate - rateIncrease) * paidDollars,
      };
    },
    text: '当期に1ドル¥{bookedRate}で輸入した商品の掛け代金{totalDollars}ドルのうち{paidDollars}ドルを、本日の相場1ドル¥{settlementRate}で普通預金口座から支払った。',
    entry: {
      debit: {買掛金: 'payable', 為替差損益: 'loss'},
      credit: {普通預金: 'payment'},
    },
    wrongEntries: [
      {
        debit: {買掛金: 'totalPayable', 為替差損益: 'totalLoss'},
        credit: {普通預金: 'totalPayment'},
        note: '掛け代金の全額で計算した金額ですが、決済したのは{paidDollars}ドルだけです。',
      },
      {
        debit: {買掛金: 'payableLessLoss', 為替差損益: 'loss'},
        credit: {普通預金: 'payable'},
        note: '買掛金から為替差額を差し引いた金額ですが、買掛金は輸入時の相場で計上した額のまま減らします。',
      },
    ],
    accountDistractors: {
      仕入: '輸入後の相場変動による差額は、仕入を修正せず為替差損益で処理します。',
      売掛金: {confusedWith: '買掛金'},
      未払金: {confusedWith: '買掛金'},
      支払手数料:
        '支払額の増加は手数料ではなく相場の変動によるものなので、為替差損益で処理します。',
      当座預金: {confusedWith: '普通預金'},
    },
    explanation: [
      '買掛金（負債の減少）は輸入時の相場で借方に、普通預金（資産の減少）は支払時の相場で貸方に記入します。',
      '買掛金 {bookedRate} × {paidDollars}ドル = {payable}',
      '支払額 {settlementRate} × {paidDollars}ドル = {payment}',
      '円安で支払いが増えた分は損失なので、為替差損益の借方に記入します。',
      '{payment} − {payable} = {loss}',
    ],
  }),

  defineQuestion({
    id: 'foreign-currency-partly-hedged-export',
    version: 1,
    parameters: {
      hedgedDollars: createRange(10_000, 30_000, 5_000),
      unhedgedDollars: createRange(6_000, 50_000, 2_000),
      spotRate: createRange(134, 156),
      rateDifference: [-4, -3, -2, 2, 3],
    },
    deriveValues: ({
      hedgedDollars,
      unhedgedDollars,
      spotRate,
      rateDifference,
    }) => {
      const totalDollars = hedgedDollars + unhedgedDollars;
      const forwardRate = spotRate + rateDifference;
      const hedgedSales = forwardRate * hedgedDollars;
      const unhedgedSales = spotRate * unhedgedDollars;
      return {
        totalDollars,
        forwardRate,
        hedgedSales,
        unhedgedSales,
        sales: hedgedSales + unhedgedSales,
        salesAtSpotRate: spotRate * totalDollars,
        salesAtForwardRate: forwardRate * totalDollars,
        salesAtSwappedRates:
          spotRate * hedgedDollars + forwardRate * unhedgedDollars,
      };
    },
    text: '商品{totalDollars}ドルを掛けで輸出した（直物相場は1ドル¥{spotRate}）。うち{hedgedDollars}ドルは事前に1ドル¥{forwardRate}で為替予約を付しており、振当処理により予約相場で収益を計上する。',
    entry: {debit: {売掛金: 'sales'}, credit: {売上: 'sales'}},
    accountDistractors: {
      為替差損益:
        '予約した部分は売上も売掛金も予約相場で記録するので、為替差損益は生じません。',
      買掛金: {confusedWith: '売掛金'},
      未収入金: {confusedWith: '売掛金'},
      仕入: '輸出は商品の販売なので、仕入ではなく売上を計上します。',
      契約負債:
        '為替予約は決済の相場を決めておく契約で、代金を前受けしたわけではありません。',
      普通預金: '為替予約をしていても、代金が入金されるのは決済日です。',
    },
    amountDistractors: {
      salesAtSpotRate:
        '全額を直物相場で換算した金額ですが、予約した{hedgedDollars}ドルには予約相場を使います。',
      salesAtForwardRate:
        '全額を予約相場で換算した金額ですが、予約のない{unhedgedDollars}ドルには直物相場を使います。',
      salesAtSwappedRates:
        '予約した部分と予約のない部分で、使う相場を取り違えた金額です。',
      hedgedSales:
        '予約した部分だけの金額で、残りの{unhedgedDollars}ドルが抜けています。',
    },
    explanation: [
      '取引の前に為替予約を付した部分は予約相場で、残りは輸出時の直物相場で換算します。',
      '予約分 {forwardRate} × {hedgedDollars}ドル = {hedgedSales}',
      '残り {spotRate} × {unhedgedDollars}ドル = {unhedgedSales}',
      '合計 {hedgedSales} + {unhedgedSales} = {sales}',
      'この合計額で、売掛金（資産の増加）を借方に、売上（収益の発生）を貸方に記入します。',
    ],
  }),

  defineQuestion({
    id: 'foreign-currency-forward-on-existing-payable',
    version: 1,
    parameters: {
      dollars: createRange(8_000, 60_000, 2_000),
      bookedRate: createRange(132, 150),
      spotIncrease: createRange(2, 7),
      forwardSpread: [-2, -1, 1, 2, 3],
    },
    deriveValues: ({dollars, bookedRate, spotIncrease, forwardSpread}) => {
      const spotRate = bookedRate + spotIncrease;
      const forwardRate = spotRate + forwardSpread;
      return {
        spotRate,
        forwardRate,
        loss: (forwardRate - bookedRate) * dollars,
        spotDifference: spotIncrease * dollars,
        forwardDifference: Math.abs(forwardSpread) * dollars,
        hedgedPayable: forwardRate * dollars,
      };
    },
    constraints: {
      isForwardAboveBookedRate: ({forwardRate, bookedRate}) =>
        forwardRate > bookedRate,
    },
    text: '当期に1ドル¥{bookedRate}で計上した買掛金{dollars}ドルに、1ドル¥{forwardRate}で為替予約を付した（直物相場は¥{spotRate}）。振当処理により、差額はすべて当期の損益とする。',
    entry: {debit: {為替差損益: 'loss'}, credit: {買掛金: 'loss'}},
    accountDistractors: {
      仕入: '取引の後に付した為替予約の差額は、仕入を修正せず為替差損益で処理します。',
      売掛金: '為替予約を付したのは買掛金なので、売掛金は増減しません。',
      未払金: '予約によって増える支払額は、別の負債にせず買掛金に加えます。',
      普通預金:
        '為替予約は決済の相場を決めておく契約で、代金はまだ支払っていません。',
      前払費用:
        '差額はすべて当期の損益とするので、次期に繰り延べる額はありません。',
      支払手数料:
        '差額は手数料ではなく換算に使う相場の違いから生じるので、為替差損益で処理します。',
    },
    amountDistractors: {
      spotDifference:
        '予約時の直物相場で換算し直した場合の差額ですが、振当処理では予約相場を使います。',
      forwardDifference:
        '予約相場と予約時の直物相場の差額ですが、予約相場と比べるのは計上時の相場です。',
      hedgedPayable:
        '予約後の買掛金の総額ですが、記入するのは計上済みの額との差額だけです。',
    },
    explanation: [
      '為替予約で円での支払額が確定するので、振当処理では買掛金を予約相場で換算し直します。',
      '({forwardRate} − {bookedRate}) × {dollars}ドル = {loss}',
      '支払額が増えるので買掛金（負債の増加）を貸方に記入し、同額を当期の損失として為替差損益の借方に記入します。',
    ],
  }),
];
