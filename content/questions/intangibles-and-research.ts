import {createRange, defineQuestion} from '../template';

export default [
  defineQuestion({
    id: 'intangibles-and-research-research-costs',
    version: 1,
    parameters: {
      salaries: createRange(600_000, 1_800_000, 50_000),
      materials: createRange(80_000, 380_000, 10_000),
      equipment: createRange(400_000, 2_400_000, 100_000),
    },
    deriveValues: ({salaries, materials, equipment}) => ({
      payment: salaries + materials,
      total: salaries + materials + equipment,
      totalWithoutSalaries: materials + equipment,
      totalWithoutMaterials: salaries + equipment,
    }),
    text: '新技術の研究のため、研究員の給料¥{salaries}と実験用の消耗品代¥{materials}を普通預金口座から支払い、この研究にしか使えない機器¥{equipment}を翌月払いで購入した。',
    entry: {
      debit: {研究開発費: 'total'},
      credit: {普通預金: 'payment', 未払金: 'equipment'},
    },
    wrongEntries: [
      {
        debit: {研究開発費: 'totalWithoutSalaries', 給料: 'salaries'},
        credit: {普通預金: 'payment', 未払金: 'equipment'},
        note: '給料を別の科目に分けた場合の金額ですが、研究員の給料は研究開発費に含めます。',
      },
      {
        debit: {研究開発費: 'totalWithoutMaterials', 消耗品費: 'materials'},
        credit: {普通預金: 'payment', 未払金: 'equipment'},
        note: '消耗品代を別の科目に分けた場合の金額ですが、実験用の消耗品代は研究開発費に含めます。',
      },
    ],
    accountDistractors: {
      給料: {confusedWith: '研究開発費'},
      備品: {confusedWith: '研究開発費'},
      消耗品費:
        '研究のために使う消耗品の代金は、消耗品費ではなく研究開発費で処理します。',
      買掛金: {confusedWith: '未払金'},
      特許権:
        '研究のための支出は成果が得られるか不確実なので、特許権などの資産にはしません。',
    },
    explanation: [
      '研究のための支出は、人件費や消耗品代も、ほかの目的に使えない機器の代金も、すべて研究開発費（費用の発生）として借方に記入します。',
      '{salaries} + {materials} + {equipment} = {total}',
      '支払った給料と消耗品代は普通預金（資産の減少）、後払いの機器代は未払金（負債の増加）として貸方に記入します。',
      '{salaries} + {materials} = {payment}',
    ],
  }),

  defineQuestion({
    id: 'intangibles-and-research-software-completed',
    version: 1,
    parameters: {
      contractPrice: createRange(6_000_000, 18_000_000, 500_000),
      annualMaintenance: createRange(240_000, 720_000, 60_000),
      maintenanceYears: [3, 4, 5],
    },
    deriveValues: ({contractPrice, annualMaintenance, maintenanceYears}) => {
      const maintenance = annualMaintenance * maintenanceYears;
      return {
        maintenance,
        cost: contractPrice - maintenance,
        priceLessAnnualMaintenance: contractPrice - annualMaintenance,
        pricePlusMaintenance: contractPrice + maintenance,
      };
    },
    constraints: {
      isMaintenanceBelowHalfOfCost: ({maintenance, cost}) =>
        maintenance < cost / 2,
    },
    text: '外注した自社利用のシステムが完成し、使用を始めた。全額を支払って仮勘定に計上済みの契約総額¥{contractPrice}には、今後{maintenanceYears}年分の保守料（年額¥{annualMaintenance}、すべて長期の前払いとする）が含まれる。',
    entry: {
      debit: {ソフトウェア: 'cost', 長期前払費用: 'maintenance'},
      credit: {ソフトウェア仮勘定: 'contractPrice'},
    },
    wrongEntries: [
      {
        debit: {
          ソフトウェア: 'priceLessAnnualMaintenance',
          長期前払費用: 'annualMaintenance',
        },
        credit: {ソフトウェア仮勘定: 'contractPrice'},
        note: '保守料を1年分とした場合の金額ですが、契約総額には{maintenanceYears}年分が含まれています。',
      },
      {
        debit: {ソフトウェア: 'contractPrice', 長期前払費用: 'maintenance'},
        credit: {ソフトウェア仮勘定: 'pricePlusMaintenance'},
        note: '保守料は契約総額に含まれているので、上乗せしません。',
      },
    ],
    accountDistractors: {
      建設仮勘定: {confusedWith: 'ソフトウェア仮勘定'},
      保守費:
        '保守のサービスはこれから受けるので、期間が経過するまでは費用にしません。',
      研究開発費:
        '自社の業務に使うために外注したシステムは、研究開発費ではなくソフトウェア（資産）とします。',
      未払金: '代金は全額を支払済みなので、未払金は生じません。',
      ソフトウェア償却:
        '償却は使用した期間に応じて行うので、使い始めた時点では計上しません。',
    },
    explanation: [
      'システムが完成したので、支払額を記録していたソフトウェア仮勘定（資産の減少）を全額、貸方に記入します。',
      '保守料はこれから受けるサービスの代金なので長期前払費用（資産の増加）、残りはソフトウェア（資産の増加）として借方に記入します。',
      '保守料 {annualMaintenance} × {maintenanceYears}年 = {maintenance}',
      '取得原価 {contractPrice} − {maintenance} = {cost}',
    ],
  }),
];
