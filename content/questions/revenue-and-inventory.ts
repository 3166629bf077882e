import {createRange, defineQuestion} from '../template';

export default [
  defineQuestion({
    id: 'revenue-and-inventory-moving-average-sale',
    version: 1,
    parameters: {
      openingQuantity: createRange(20, 100, 10),
      purchasedQuantity: createRange(100, 300, 10),
      soldQuantity: createRange(60, 240, 10),
      openingUnitCost: createRange(1_200, 2_400, 100),
      unitCostChange: [-300, -200, -150, -100, 100, 150, 200, 300],
      unitPrice: createRange(3_000, 4_200, 100),
    },
    deriveValues: ({
      openingQuantity,
      purchasedQuantity,
      soldQuantity,
      openingUnitCost,
      unitCostChange,
      unitPrice,
    }) => {
      const purchaseUnitCost = openingUnitCost + unitCostChange;
      const openingCost = openingUnitCost * openingQuantity;
      const totalCost = openingCost + purchaseUnitCost * purchasedQuantity;
      const totalQuantity = openingQuantity + purchasedQuantity;
      const averageUnitCost = totalCost / totalQuantity;
      return {
        purchaseUnitCost,
        totalCost,
        totalQuantity,
        averageUnitCost,
        sales: unitPrice * soldQuantity,
        cost: averageUnitCost * soldQuantity,
        fifoCost:
          openingCost + purchaseUnitCost * (soldQuantity - openingQuantity),
        simpleAverageCost:
          ((openingUnitCost + purchaseUnitCost) / 2) * soldQuantity,
      };
    },
    constraints: {
      isAverageUnitCostRound: ({averageUnitCost}) => averageUnitCost % 10 === 0,
      exceedsOpeningQuantity: ({soldQuantity, openingQuantity}) =>
        soldQuantity > openingQuantity,
      hasRemainingInventory: ({soldQuantity, totalQuantity}) =>
        soldQuantity < totalQuantity,
    },
    text: '前月繰越{openingQuantity}個（単価¥{openingUnitCost}）と当月仕入{purchasedQuantity}個（単価¥{purchaseUnitCost}）の商品から、{soldQuantity}個を単価¥{unitPrice}で掛け販売した。原価は移動平均法で求め、販売のつど売上原価勘定に振り替える。',
    entry: {
      debit: {売掛金: 'sales', 売上原価: 'cost'},
      credit: {売上: 'sales', 商品: 'cost'},
    },
    wrongEntries: [
      {
        debit: {売掛金: 'sales', 売上原価: 'fifoCost'},
        credit: {売上: 'sales', 商品: 'fifoCost'},
        note: '前月繰越分から先に払い出す先入先出法で計算した原価です。',
      },
      {
        debit: {売掛金: 'sales', 売上原価: 'simpleAverageCost'},
        credit: {売上: 'sales', 商品: 'simpleAverageCost'},
        note: '2つの単価を足して2で割った場合の原価ですが、平均単価は在庫の金額を在庫の数量で割って求めます。',
      },
    ],
    accountDistractors: {
      仕入: '販売のつど売上原価に振り替える方法では、仕入れた商品を商品勘定に記録するので、仕入勘定は使いません。',
      繰越商品:
        '繰越商品は三分法の勘定で、販売のつど売上原価に振り替える方法では商品勘定を減らします。',
      未収入金: {confusedWith: '売掛金'},
      役務原価: 'サービスの原価は役務原価、販売した商品の原価は売上原価です。',
    },
    explanation: [
      'まず売価で、売掛金（資産の増加）を借方に、売上（収益の発生）を貸方に記入します。',
      '{unitPrice} × {soldQuantity}個 = {sales}',
      '移動平均法では、販売直前の在庫の金額を数量で割った平均単価で原価を求めます。',
      '在庫 {openingUnitCost} × {openingQuantity}個 + {purchaseUnitCost} × {purchasedQuantity}個 = {totalCost}',
      '平均単価 {totalCost} ÷ {totalQuantity}個 = {averageUnitCost}',
      '原価 {averageUnitCost} × {soldQuantity}個 = {cost}',
      'この原価を、売上原価（費用の発生）として借方に、商品（資産の減少）として貸方に記入します。',
    ],
  }),

  defineQuestion({
    id: 'revenue-and-inventory-shrinkage-and-write-down',
    version: 1,
    parameters: {
      bookQuantity: createRange(300, 900, 50),
      missingQuantity: createRange(5, 25, 5),
      unitCost: createRange(800, 2_400, 100),
      unitDecline: createRange(20, 160, 20),
    },
    deriveValues: ({bookQuantity, missingQuantity, unitCost, unitDecline}) => {
      const actualQuantity = bookQuantity - missingQuantity;
      const netRealizableValue = unitCost - unitDecline;
      const shrinkage = unitCost * missingQuantity;
      const writeDown = unitDecline * actualQuantity;
      const writeDownOnBookQuantity = unitDecline * bookQuantity;
      const understatedShrinkage = netRealizableValue * missingQuantity;
      return {
        actualQuantity,
        netRealizableValue,
        shrinkage,
        writeDown,
        total: shrinkage + writeDown,
        writeDownOnBookQuantity,
        overstatedTotal: shrinkage + writeDownOnBookQuantity,
        understatedShrinkage,
        understatedTotal: understatedShrinkage + writeDown,
      };
    },
    text: '期末商品（帳簿{bookQuantity}個、実地{actualQuantity}個、1個の原価¥{unitCost}、正味売却価額¥{netRealizableValue}）の減耗と評価損を計上した。帳簿棚卸高は三分法で振替済みで、減耗と評価損は売上原価に振り替えない。',
    entry: {
      debit: {棚卸減耗損: 'shrinkage', 商品評価損: 'writeDown'},
      credit: {繰越商品: 'total'},
    },
    wrongEntries: [
      {
        debit: {棚卸減耗損: 'shrinkage', 商品評価損: 'writeDownOnBookQuantity'},
        credit: {繰越商品: 'overstatedTotal'},
        note: '評価損を帳簿数量で計算した場合の金額ですが、対象は実際に残っている{actualQuantity}個だけです。',
      },
      {
        debit: {棚卸減耗損: 'understatedShrinkage', 商品評価損: 'writeDown'},
        credit: {繰越商品: 'understatedTotal'},
        note: '減耗を正味売却価額で計算した場合の金額ですが、不足した数量には原価を掛けます。',
      },
    ],
    accountDistractors: {
      雑損: {confusedWith: '棚卸減耗損'},
      商品: {confusedWith: '繰越商品'},
      仕入: '帳簿棚卸高は仕入から繰越商品へ振替済みなので、減らすのは繰越商品です。',
      売上原価:
        '売上原価には振り替えないので、減耗と評価損はそれぞれの勘定に記入します。',
      仕掛品:
        '仕掛品は未完成の製品やサービスの原価で、期末の商品は繰越商品に記録してあります。',
    },
    explanation: [
      '先に数量の不足分を原価で計算し、次に残っている商品の値下がり分を計算します。',
      '減耗 {unitCost} × ({bookQuantity}個 − {actualQuantity}個) = {shrinkage}',
      '評価損 ({unitCost} − {netRealizableValue}) × {actualQuantity}個 = {writeDown}',
      '棚卸減耗損と商品評価損は費用の発生として借方に、その合計は繰越商品（資産の減少）として貸方に記入します。',
      '{shrinkage} + {writeDown} = {total}',
    ],
  }),

  defineQuestion({
    id: 'revenue-and-inventory-card-sale-with-tax',
    version: 1,
    parameters: {
      price: createRange(80_000, 640_000, 20_000),
      feePercent: [2, 3, 4, 5],
      taxPercent: [10],
    },
    deriveValues: ({price, feePercent, taxPercent}) => {
      const tax = (price * taxPercent) / 100;
      const fee = (price * feePercent) / 100;
      const priceWithTax = price + tax;
      const feeOnPriceWithTax = (priceWithTax * feePercent) / 100;
      return {
        tax,
        fee,
        priceWithTax,
        receivable: priceWithTax - fee,
        feeOnPriceWithTax,
        understatedReceivable: priceWithTax - feeOnPriceWithTax,
        receivableWithoutTax: price - fee,
      };
    },
    text: '商品¥{price}（税抜）をクレジット払いで販売し、税抜価格の{feePercent}%の手数料（非課税）を計上して債権額から差し引いた。消費税は{taxPercent}%で、税抜方式による。',
    entry: {
      debit: {クレジット売掛金: 'receivable', 支払手数料: 'fee'},
      credit: {売上: 'price', 仮受消費税: 'tax'},
    },
    wrongEntries: [
      {
        debit: {
          クレジット売掛金: 'understatedReceivable',
          支払手数料: 'feeOnPriceWithTax',
        },
        credit: {売上: 'price', 仮受消費税: 'tax'},
        note: '手数料を税込価格で計算した場合の金額ですが、{feePercent}%を掛けるのは税抜価格です。',
      },
      {
        debit: {クレジット売掛金: 'receivableWithoutTax', 支払手数料: 'fee'},
        credit: {売上: 'price'},
        note: '信販会社から受け取る額から、消費税¥{tax}が抜けています。',
      },
      {
        debit: {クレジット売掛金: 'receivable', 支払手数料: 'fee'},
        credit: {売上: 'priceWithTax'},
        note: '税込価格ですが、売上は税抜価格で、クレジット売掛金は手数料を差し引いた額で記入します。',
      },
    ],
    accountDistractors: {
      仮払消費税: {confusedWith: '仮受消費税'},
      未払消費税:
        '未払消費税は決算で納付額を計上する勘定で、販売時に預かる消費税は仮受消費税です。',
      売掛金: {confusedWith: 'クレジット売掛金'},
      受取手数料: {confusedWith: '支払手数料'},
    },
    explanation: [
      '税抜方式では、税抜価格を売上（収益の発生）、預かる消費税を仮受消費税（負債の増加）として貸方に記入します。',
      '消費税 {price} × {taxPercent}% = {tax}',
      '借方は支払手数料（費用の発生）と、税込価格から手数料を差し引いたクレジット売掛金（資産の増加）です。',
      '手数料 {price} × {feePercent}% = {fee}',
      '受取額 {price} + {tax} − {fee} = {receivable}',
    ],
  }),

  defineQuestion({
    id: 'revenue-and-inventory-contract-asset',
    version: 1,
    parameters: {
      deliveredPrice: createRange(120_000, 780_000, 20_000),
      undeliveredPrice: createRange(120_000, 780_000, 20_000),
      deliveredItem: ['A', 'B'],
    },
    firstVariant: {deliveredItem: 'A'},
    deriveValues: ({deliveredPrice, undeliveredPrice, deliveredItem}) => ({
      undeliveredItem: deliveredItem === 'A' ? 'B' : 'A',
      total: deliveredPrice + undeliveredPrice,
      averagePrice: (deliveredPrice + undeliveredPrice) / 2,
    }),
    text: '商品AとBを総額¥{total}（うち{undeliveredItem}は¥{undeliveredPrice}）で販売する契約を結び、{deliveredItem}だけを引き渡した。AとBは別の履行義務で、代金は両方を引き渡すまで請求できない。',
    entry: {
      debit: {契約資産: 'deliveredPrice'},
      credit: {売上: 'deliveredPrice'},
    },
    accountDistractors: {
      売掛金:
        '商品{undeliveredItem}を引き渡すまでは代金を請求できないので、売掛金ではなく契約資産にします。',
      契約負債: {confusedWith: '契約資産'},
      未収入金:
        '未収入金は商品以外の売却代金に使う勘定で、まだ請求できない商品の対価は契約資産です。',
      役務収益: {confusedWith: '売上'},
      仕入: '当社は商品を販売する側なので、仕入は計上しません。',
      返金負債:
        'リベートなどで代金を返す約束はないので、返金負債は生じません。',
    },
    amountDistractors: {
      total:
        '契約の総額ですが、収益にするのは引き渡した商品{deliveredItem}の分だけです。',
      undeliveredPrice:
        'まだ引き渡していない商品の価格なので、収益にはできません。',
      averagePrice:
        '契約の総額を2等分した金額ですが、収益は引き渡した商品{deliveredItem}の価格で計上します。',
    },
    explanation: [
      '収益は履行義務を果たすごとに認識するので、引き渡した商品{deliveredItem}の分だけを売上（収益の発生）として貸方に記入します。',
      '契約総額 {total} − 未引渡分 {undeliveredPrice} = {deliveredPrice}',
      'この対価は残りの商品を引き渡すまで請求できないため、借方は売掛金ではなく契約資産（資産の増加）です。',
    ],
  }),

  defineQuestion({
    id: 'revenue-and-inventory-expected-rebate',
    version: 1,
    parameters: {
      quantity: createRange(200, 700, 50),
      thresholdQuantity: [800, 1_000, 1_200],
      unitPrice: createRange(1_200, 3_600, 200),
      unitRebate: createRange(40, 160, 20),
    },
    deriveValues: ({quantity, thresholdQuantity, unitPrice, unitRebate}) => {
      const receivable = unitPrice * quantity;
      const rebate = unitRebate * quantity;
      const thresholdRebate = unitRebate * thresholdQuantity;
      return {
        receivable,
        rebate,
        sales: receivable - rebate,
        thresholdRebate,
        understatedSales: receivable - thresholdRebate,
        receivablePlusRebate: receivable + rebate,
      };
    },
    text: '新規の得意先に商品{quantity}個を1個¥{unitPrice}で掛け販売した。月間{thresholdQuantity}個に達すれば全数に1個¥{unitRebate}のリベートを支払う契約で、達成の可能性は高い。',
    entry: {
      debit: {売掛金: 'receivable'},
      credit: {売上: 'sales', 返金負債: 'rebate'},
    },
    wrongEntries: [
      {
        debit: {売掛金: 'receivable'},
        credit: {売上: 'understatedSales', 返金負債: 'thresholdRebate'},
        note: 'リベートを{thresholdQuantity}個分で計算した場合の金額ですが、見積もるのは今回販売した{quantity}個分です。',
      },
      {
        debit: {売掛金: 'receivablePlusRebate'},
        credit: {売上: 'receivable', 返金負債: 'rebate'},
        note: 'リベートは売上から除くもので、得意先への請求額には上乗せしません。',
      },
    ],
    accountDistractors: {
      契約負債: {confusedWith: '返金負債'},
      契約資産:
        '商品を引き渡して代金の全額を請求できるので、契約資産ではなく売掛金にします。',
      未払金:
        'リベートの支払いはまだ確定していないので、見込みの段階では返金負債にします。',
      仕入割戻: '仕入割戻は、リベートを受け取る買い手の側で使う勘定です。',
      支払手数料:
        '得意先に支払うと見込むリベートは、費用にせず売上から除きます。',
    },
    explanation: [
      '得意先には販売価格の全額を請求するので、その額を売掛金（資産の増加）として借方に記入します。',
      '{unitPrice} × {quantity}個 = {receivable}',
      '貸方は、リベートとして返すと見込む額を返金負債（負債の増加）とし、残りだけを売上（収益の発生）とします。',
      '返金負債 {unitRebate} × {quantity}個 = {rebate}',
      '売上 {receivable} − {rebate} = {sales}',
    ],
  }),

  defineQuestion({
    id: 'revenue-and-inventory-service-completed',
    version: 1,
    parameters: {
      revenue: createRange(800_000, 1_500_000, 50_000),
      accumulatedCost: createRange(340_000, 620_000, 10_000),
      subcontractingCost: createRange(40_000, 140_000, 10_000),
    },
    deriveValues: ({revenue, accumulatedCost, subcontractingCost}) => ({
      totalCost: accumulatedCost + subcontractingCost,
      margin: revenue - accumulatedCost - subcontractingCost,
      costLessSubcontracting: accumulatedCost - subcontractingCost,
    }),
    text: '代金¥{revenue}を全額前受けしていた調査業務を完了し、収益と原価を計上した。原価は仕掛品¥{accumulatedCost}と、未記帳の外注費¥{subcontractingCost}（掛け）である。',
    entry: {
      debit: {契約負債: 'revenue', 役務原価: 'totalCost'},
      credit: {
        役務収益: 'revenue',
        仕掛品: 'accumulatedCost',
        買掛金: 'subcontractingCost',
      },
    },
    wrongEntries: [
      {
        debit: {契約負債: 'revenue'},
        credit: {
          役務収益: 'margin',
          仕掛品: 'accumulatedCost',
          買掛金: 'subcontractingCost',
        },
        note: '代金から原価を差し引いた利益ですが、役務収益と役務原価はそれぞれ総額で記入します。',
      },
      {
        debit: {契約負債: 'revenue', 役務原価: 'accumulatedCost'},
        credit: {
          役務収益: 'revenue',
          仕掛品: 'costLessSubcontracting',
          買掛金: 'subcontractingCost',
        },
        note: '追加の外注費は仕掛品¥{accumulatedCost}に含まれていないので、差し引かずに原価へ加えます。',
      },
    ],
    accountDistractors: {
      契約資産: {confusedWith: '契約負債'},
      売掛金:
        '代金は全額を前受けしているので、これから請求する売掛金は生じません。',
      仕入: '外注費は商品の購入代金ではなくサービスの原価なので、役務原価に含めます。',
    },
    explanation: [
      'サービスの提供を終えたので、前受けしていた契約負債（負債の減少）を借方に、役務収益（収益の発生）を貸方に記入します。',
      '同時に、このサービスにかかった費用の全額を役務原価（費用の発生）として借方に記入します。',
      '{accumulatedCost} + {subcontractingCost} = {totalCost}',
      '集計済みの分は仕掛品（資産の減少）、本業の外注費の後払いは買掛金（負債の増加）として貸方に記入します。',
    ],
  }),
];
