import {createRange, defineQuestion} from '../template';

export default [
  defineQuestion({
    id: 'fixed-assets-equipment-with-installation',
    version: 1,
    parameters: {
      price: createRange(420_000, 980_000, 10_000),
      installationFee: createRange(12_000, 38_000, 1_000),
    },
    deriveValues: ({price, installationFee}) => ({
      cost: price + installationFee,
      priceLessFee: price - installationFee,
      costWithFeeTwice: price + installationFee * 2,
    }),
    text: '店舗で使う陳列棚を¥{price}で購入し、代金は翌月末に支払うことにした。これとは別に、据付けの手数料¥{installationFee}を現金で支払った。',
    entry: {
      debit: {備品: 'cost'},
      credit: {未払金: 'price', 現金: 'installationFee'},
    },
    wrongEntries: [
      {
        debit: {備品: 'price'},
        credit: {未払金: 'priceLessFee', 現金: 'installationFee'},
        note: '据付けの手数料は陳列棚の代金とは別の支払いなので、代金からは差し引きません。',
      },
      {
        debit: {備品: 'costWithFeeTwice'},
        credit: {未払金: 'cost', 現金: 'installationFee'},
        note: '据付けの手数料¥{installationFee}を二重に加えた金額です。',
      },
    ],
    accountDistractors: {
      買掛金: {confusedWith: '未払金'},
      支払手数料: {confusedWith: '備品'},
      仕入: {confusedWith: '備品'},
    },
    explanation: [
      '固定資産を使えるようにするまでの付随費用は取得原価に含め、合計額を備品（資産の増加）として借方に記入します。',
      '{price} + {installationFee} = {cost}',
      '商品以外の代金の後払いは未払金（負債の増加）、手数料の支払いは現金（資産の減少）として貸方に記入します。',
    ],
  }),

  defineQuestion({
    id: 'fixed-assets-land-with-incidental-costs',
    version: 1,
    parameters: {
      area: createRange(200, 400, 20),
      unitPrice: createRange(40_000, 80_000, 5_000),
      brokerageFee: createRange(240_000, 720_000, 20_000),
      gradingCost: createRange(150_000, 550_000, 50_000),
    },
    deriveValues: ({area, unitPrice, brokerageFee, gradingCost}) => {
      const price = unitPrice * area;
      return {
        price,
        incidentalCosts: brokerageFee + gradingCost,
        cost: price + brokerageFee + gradingCost,
        costWithoutBrokerage: price + gradingCost,
        costWithoutGrading: price + brokerageFee,
      };
    },
    constraints: {
      isBrokerageFeeRealistic: ({brokerageFee, price}) =>
        brokerageFee <= price * 0.03,
    },
    text: '店舗用の土地{area}㎡を1㎡あたり¥{unitPrice}で購入し、代金は翌月払いとした。仲介手数料¥{brokerageFee}と整地費用¥{gradingCost}は普通預金口座から支払った。',
    entry: {
      debit: {土地: 'cost'},
      credit: {未払金: 'price', 普通預金: 'incidentalCosts'},
    },
    wrongEntries: [
      {
        debit: {土地: 'costWithoutBrokerage', 支払手数料: 'brokerageFee'},
        credit: {未払金: 'price', 普通預金: 'incidentalCosts'},
        note: '仲介手数料¥{brokerageFee}が抜けていますが、これも土地の取得原価に含めます。',
      },
      {
        debit: {土地: 'costWithoutGrading', 修繕費: 'gradingCost'},
        credit: {未払金: 'price', 普通預金: 'incidentalCosts'},
        note: '整地費用¥{gradingCost}が抜けていますが、これも土地の取得原価に含めます。',
      },
    ],
    accountDistractors: {
      支払手数料: {confusedWith: '土地'},
      修繕費: {confusedWith: '土地'},
      買掛金: {confusedWith: '未払金'},
    },
    amountDistractors: {
      brokerageFee:
        '仲介手数料だけの金額ですが、単独の費用にはせず、整地費用とともに土地の取得原価に含めます。',
      gradingCost:
        '整地費用だけの金額ですが、単独の費用にはせず、仲介手数料とともに土地の取得原価に含めます。',
    },
    explanation: [
      '仲介手数料と整地費用は付随費用なので取得原価に含め、土地（資産の増加）として借方に記入します。',
      '代金 {unitPrice} × {area}㎡ = {price}',
      '付随費用 {brokerageFee} + {gradingCost} = {incidentalCosts}',
      '取得原価 {price} + {incidentalCosts} = {cost}',
      '後払いの代金は未払金（負債の増加）、付随費用の支払いは普通預金（資産の減少）として貸方に記入します。',
    ],
  }),

  defineQuestion({
    id: 'fixed-assets-equipment-and-supplies-invoice',
    version: 1,
    parameters: {
      computerCount: createRange(2, 6),
      computerPrice: createRange(140_000, 320_000, 10_000),
      boxCount: createRange(3, 10),
      boxPrice: createRange(2_500, 4_500, 500),
      capitalizationThreshold: [100_000],
    },
    deriveValues: ({computerCount, computerPrice, boxCount, boxPrice}) => {
      const equipmentCost = computerPrice * computerCount;
      const suppliesCost = boxPrice * boxCount;
      return {
        equipmentCost,
        suppliesCost,
        total: equipmentCost + suppliesCost,
        totalWithOneComputer: computerPrice + suppliesCost,
        totalWithOneBox: equipmentCost + boxPrice,
      };
    },
    text: '事務用のパソコン{computerCount}台（1台¥{computerPrice}）とコピー用紙{boxCount}箱（1箱¥{boxPrice}）を翌月払いで購入した。単価¥{capitalizationThreshold}以上の物品は固定資産とする。',
    entry: {
      debit: {備品: 'equipmentCost', 消耗品費: 'suppliesCost'},
      credit: {未払金: 'total'},
    },
    wrongEntries: [
      {
        debit: {備品: 'computerPrice', 消耗品費: 'suppliesCost'},
        credit: {未払金: 'totalWithOneComputer'},
        note: 'パソコンを1台として計算した金額ですが、購入したのは{computerCount}台です。',
      },
      {
        debit: {備品: 'equipmentCost', 消耗品費: 'boxPrice'},
        credit: {未払金: 'totalWithOneBox'},
        note: 'コピー用紙を1箱として計算した金額ですが、購入したのは{boxCount}箱です。',
      },
    ],
    accountDistractors: {
      仕入: 'パソコンもコピー用紙も、販売する商品ではなく自社で使うものなので、仕入にはしません。',
      買掛金: {confusedWith: '未払金'},
      未収入金: {confusedWith: '未払金'},
    },
    explanation: [
      '高額で長く使うパソコンは備品（資産の増加）、少額で使い切るコピー用紙は消耗品費（費用の発生）として借方に記入します。',
      'パソコン {computerPrice} × {computerCount}台 = {equipmentCost}',
      'コピー用紙 {boxPrice} × {boxCount}箱 = {suppliesCost}',
      'どちらも商品ではないので、後払いの合計額は未払金（負債の増加）として貸方に記入します。',
      '{equipmentCost} + {suppliesCost} = {total}',
    ],
  }),

  defineQuestion({
    id: 'fixed-assets-improvement-and-repair',
    version: 1,
    parameters: {
      total: createRange(1_500_000, 6_000_000, 100_000),
      improvementPercent: [40, 60, 65, 70, 75, 80],
    },
    deriveValues: ({total, improvementPercent}) => {
      const improvement = (total * improvementPercent) / 100;
      return {
        improvement,
        repair: total - improvement,
        totalPlusImprovement: total + improvement,
        shiftedImprovement: improvement / 10,
        totalLessShiftedImprovement: total - improvement / 10,
      };
    },
    text: '自社の倉庫の工事が完了し、代金¥{total}を普通預金口座から支払った。うち{improvementPercent}%は耐用年数を延ばす耐震補強、残りは屋根を元に戻す修理の代金である。',
    entry: {
      debit: {建物: 'improvement', 修繕費: 'repair'},
      credit: {普通預金: 'total'},
    },
    wrongEntries: [
      {
        debit: {建物: 'improvement', 修繕費: 'total'},
        credit: {普通預金: 'totalPlusImprovement'},
        note: '耐震補強の支出は代金¥{total}に含まれているので、上乗せしません。',
      },
      {
        debit: {
          建物: 'shiftedImprovement',
          修繕費: 'totalLessShiftedImprovement',
        },
        credit: {普通預金: 'total'},
        note: '代金の{improvementPercent}%にあたる耐震補強の支出を、1桁少なく計算した場合の金額です。',
      },
    ],
    accountDistractors: {
      減価償却費: {confusedWith: '修繕費'},
      備品: '耐震補強は倉庫そのものの価値を高めるので、備品ではなく建物に加えます。',
      未払金: '代金は工事の完了時に支払っているので、未払金は生じません。',
    },
    explanation: [
      '耐用年数を延ばす支出（資本的支出）は建物（資産の増加）、元の状態に戻す支出（収益的支出）は修繕費（費用の発生）として借方に記入します。',
      '建物 {total} × {improvementPercent}% = {improvement}',
      '修繕費 {total} − {improvement} = {repair}',
      '支払った代金の全額を、普通預金（資産の減少）として貸方に記入します。',
    ],
  }),

  defineQuestion({
    id: 'fixed-assets-vehicle-sale-at-gain',
    version: 1,
    parameters: {
      cost: createRange(2_000_000, 4_800_000, 100_000),
      depreciatedPercent: [40, 60, 80],
      gain: createRange(30_000, 250_000, 10_000),
    },
    deriveValues: ({cost, depreciatedPercent, gain}) => {
      const accumulatedDepreciation = (cost * depreciatedPercent) / 100;
      const bookValue = cost - accumulatedDepreciation;
      const price = bookValue + gain;
      return {
        accumulatedDepreciation,
        bookValue,
        price,
        costLessPrice: cost - price,
      };
    },
    text: '期首に、トラック（取得原価¥{cost}、減価償却累計額¥{accumulatedDepreciation}、間接法）を¥{price}で売却し、代金は月末に受け取ることにした。',
    entry: {
      debit: {
        車両運搬具減価償却累計額: 'accumulatedDepreciation',
        未収入金: 'price',
      },
      credit: {車両運搬具: 'cost', 固定資産売却益: 'gain'},
    },
    wrongEntries: [
      {
        debit: {未収入金: 'price'},
        credit: {車両運搬具: 'bookValue', 固定資産売却益: 'gain'},
        note: 'トラックの帳簿価額ですが、間接法では取得原価と減価償却累計額を別々に取り除きます。',
      },
      {
        debit: {未収入金: 'price', 固定資産売却損: 'costLessPrice'},
        credit: {車両運搬具: 'cost'},
        note: '取得原価と売却価額の差額ですが、売却損益は帳簿価額¥{bookValue}と比べて求めます。',
      },
    ],
    accountDistractors: {
      売掛金: {confusedWith: '未収入金'},
      固定資産売却損:
        '売却価額¥{price}が帳簿価額¥{bookValue}を上回るので、売却損ではなく売却益が生じます。',
    },
    explanation: [
      '間接法では、車両運搬具を取得原価で貸方に、その減価償却累計額を借方に記入して、トラックを帳簿から取り除きます。',
      '帳簿価額 {cost} − {accumulatedDepreciation} = {bookValue}',
      '売却益 {price} − {bookValue} = {gain}',
      '後で受け取る商品以外の代金は未収入金（資産の増加）として借方に、帳簿価額を上回る額は固定資産売却益（収益の発生）として貸方に記入します。',
    ],
  }),

  defineQuestion({
    id: 'fixed-assets-midyear-sale-at-loss',
    version: 1,
    parameters: {
      cost: createRange(360_000, 960_000, 60_000),
      usefulLife: [5, 6, 8, 10],
      elapsedYears: [2, 3, 4],
      saleMonth: createRange(5, 12),
      price: createRange(50_000, 450_000, 10_000),
    },
    deriveValues: ({cost, usefulLife, elapsedYears, saleMonth, price}) => {
      const monthCount = saleMonth - 3;
      const annualDepreciation = cost / usefulLife;
      const accumulatedDepreciation = annualDepreciation * elapsedYears;
      const depreciation = (annualDepreciation * monthCount) / 12;
      const openingBookValue = cost - accumulatedDepreciation;
      return {
        monthCount,
        annualDepreciation,
        accumulatedDepreciation,
        depreciation,
        bookValue: openingBookValue - depreciation,
        loss: openingBookValue - depreciation - price,
        lossWithoutDepreciation: openingBookValue - price,
        lossWithAnnualDepreciation:
          openingBookValue - annualDepreciation - price,
      };
    },
    text: '{saleMonth}月末に備品（取得原価¥{cost}、期首の減価償却累計額¥{accumulatedDepreciation}、間接法）を¥{price}で売却した。代金は翌月受け取る。決算は毎年3月末で、定額法（耐用年数{usefulLife}年、残存価額ゼロ）により月割りで償却する。',
    entry: {
      debit: {
        備品減価償却累計額: 'accumulatedDepreciation',
        減価償却費: 'depreciation',
        未収入金: 'price',
        固定資産売却損: 'loss',
      },
      credit: {備品: 'cost'},
    },
    wrongEntries: [
      {
        debit: {
          備品減価償却累計額: 'accumulatedDepreciation',
          未収入金: 'price',
          固定資産売却損: 'lossWithoutDepreciation',
        },
        credit: {備品: 'cost'},
        note: '期首の帳簿価額で求めた売却損で、当期の{monthCount}か月分の減価償却が抜けています。',
      },
      {
        debit: {
          備品減価償却累計額: 'accumulatedDepreciation',
          減価償却費: 'annualDepreciation',
          未収入金: 'price',
          固定資産売却損: 'lossWithAnnualDepreciation',
        },
        credit: {備品: 'cost'},
        note: '当期に1年分を償却した場合の金額ですが、使ったのは4月から{saleMonth}月までの{monthCount}か月です。',
      },
    ],
    accountDistractors: {
      固定資産売却益:
        '売却価額¥{price}が売却時の帳簿価額¥{bookValue}を下回るので、売却益ではなく売却損が生じます。',
      売掛金: {confusedWith: '未収入金'},
    },
    explanation: [
      '期中に売却したときは、期首の4月から{saleMonth}月までの減価償却費（費用の発生）を借方に記入します。',
      '{cost} ÷ {usefulLife}年 × {monthCount}か月 ÷ 12か月 = {depreciation}',
      '備品は取得原価で貸方に、期首の減価償却累計額は借方に記入して取り除きます。',
      '帳簿価額 {cost} − {accumulatedDepreciation} − {depreciation} = {bookValue}',
      '売却損 {bookValue} − {price} = {loss}',
      '後で受け取る代金は未収入金（資産の増加）、帳簿価額を下回る額は固定資産売却損（費用の発生）として借方に記入します。',
    ],
  }),

  defineQuestion({
    id: 'fixed-assets-land-sale-at-gain',
    version: 1,
    parameters: {
      purchasePrice: createRange(8_000_000, 24_000_000, 1_000_000),
      feePercent: [2, 3],
      priceIncrease: createRange(1_000_000, 4_000_000, 100_000),
    },
    deriveValues: ({purchasePrice, feePercent, priceIncrease}) => {
      const fee = (purchasePrice * feePercent) / 100;
      return {
        fee,
        cost: purchasePrice + fee,
        salePrice: purchasePrice + priceIncrease,
        gain: priceIncrease - fee,
        purchasePriceLessFee: purchasePrice - fee,
        priceIncreasePlusFee: priceIncrease + fee,
      };
    },
    text: '資材置場の土地（購入代金¥{purchasePrice}、購入時の仲介手数料¥{fee}）を¥{salePrice}で売却し、代金は普通預金口座に振り込まれた。',
    entry: {
      debit: {普通預金: 'salePrice'},
      credit: {土地: 'cost', 固定資産売却益: 'gain'},
    },
    wrongEntries: [
      {
        debit: {普通預金: 'salePrice'},
        credit: {土地: 'purchasePrice', 固定資産売却益: 'priceIncrease'},
        note: '購入代金だけを帳簿価額とした場合の金額ですが、購入時の仲介手数料も帳簿価額に含まれています。',
      },
      {
        debit: {普通預金: 'salePrice'},
        credit: {
          土地: 'purchasePriceLessFee',
          固定資産売却益: 'priceIncreasePlusFee',
        },
        note: '購入代金から仲介手数料を差し引いた場合の金額ですが、付随費用は取得原価に加えます。',
      },
    ],
    accountDistractors: {
      売上: '自社で使っていた土地は商品ではないので、売上にはせず、帳簿価額との差額を売却損益にします。',
      支払手数料:
        '仲介手数料は購入時に土地の取得原価に含めてあるので、支払手数料にはしません。',
      固定資産売却損:
        '売却価額¥{salePrice}が帳簿価額¥{cost}を上回るので、売却損ではなく売却益が生じます。',
    },
    explanation: [
      '土地は減価償却をしないので、購入時の仲介手数料を含む取得原価のまま、土地（資産の減少）を貸方に記入します。',
      '取得原価 {purchasePrice} + {fee} = {cost}',
      '売却益 {salePrice} − {cost} = {gain}',
      '売却代金は普通預金（資産の増加）として借方に、取得原価を上回る額は固定資産売却益（収益の発生）として貸方に記入します。',
    ],
  }),

  defineQuestion({
    id: 'fixed-assets-retirement-without-scrap-value',
    version: 1,
    replaces: 'notes-and-electronic-claims-note-issued',
    parameters: {
      cost: createRange(360_000, 1_200_000, 40_000),
      usefulLife: [8, 10],
      elapsedYears: createRange(5, 7),
    },
    deriveValues: ({cost, usefulLife, elapsedYears}) => {
      const annualDepreciation = cost / usefulLife;
      const accumulatedDepreciation = annualDepreciation * elapsedYears;
      const loss = cost - accumulatedDepreciation;
      return {
        annualDepreciation,
        accumulatedDepreciation,
        loss,
        lossAfterOneYear: cost - annualDepreciation,
        depreciationWithExtraYear: accumulatedDepreciation + annualDepreciation,
        lossWithExtraYear: loss - annualDepreciation,
      };
    },
    text: '期首に、処分価値のない備品（取得原価¥{cost}、間接法）を除却した。前期末までに定額法（耐用年数{usefulLife}年、残存価額ゼロ）で{elapsedYears}年分を償却している。',
    entry: {
      debit: {
        備品減価償却累計額: 'accumulatedDepreciation',
        固定資産除却損: 'loss',
      },
      credit: {備品: 'cost'},
    },
    wrongEntries: [
      {
        debit: {
          備品減価償却累計額: 'annualDepreciation',
          固定資産除却損: 'lossAfterOneYear',
        },
        credit: {備品: 'cost'},
        note: '減価償却累計額を1年分とした場合の金額ですが、前期末までに{elapsedYears}年分を償却しています。',
      },
      {
        debit: {
          備品減価償却累計額: 'depreciationWithExtraYear',
          固定資産除却損: 'lossWithExtraYear',
        },
        credit: {備品: 'cost'},
        note: '当期の1年分も償却した場合の金額ですが、期首に除却したので当期分の償却はありません。',
      },
    ],
    accountDistractors: {
      固定資産売却損: {confusedWith: '固定資産除却損'},
      減価償却費: '期首に除却したので、当期に計上する減価償却費はありません。',
      貯蔵品: '除却した資産を貯蔵品とするのは、処分価値があるときだけです。',
    },
    explanation: [
      '除却した備品は、取得原価を貸方に、前期末までの減価償却累計額を借方に記入して、帳簿から取り除きます。',
      '{cost} ÷ {usefulLife}年 × {elapsedYears}年 = {accumulatedDepreciation}',
      '処分価値がないので、残っている帳簿価額の全額を固定資産除却損（費用の発生）として借方に記入します。',
      '{cost} − {accumulatedDepreciation} = {loss}',
    ],
  }),
];
