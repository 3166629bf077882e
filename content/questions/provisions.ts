import {deriveDigitErrors} from '../digitErrors';
import {createRange, defineQuestion} from '../template';

export default [
  defineQuestion({
    id: 'provisions-repair-with-improvement',
    version: 1,
    parameters: {
      payment: createRange(1_500_000, 4_800_000, 100_000),
      improvementPercent: [20, 25, 30, 40],
      provision: createRange(600_000, 2_400_000, 100_000),
    },
    deriveValues: ({payment, improvementPercent, provision}) => {
      const improvement = (payment * improvementPercent) / 100;
      const understatedImprovement =
        ((payment - provision) * improvementPercent) / 100;
      return {
        improvement,
        repairCost: payment - improvement,
        expense: payment - improvement - provision,
        understatedImprovement,
        overstatedExpense: payment - understatedImprovement - provision,
      };
    },
    constraints: {
      isMostlyProvidedFor: ({expense, provision}) => expense < provision,
    },
    text: '建物の改修が完了し、代金¥{payment}を普通預金口座から支払った。うち{improvementPercent}%は耐震性を高める改良で、残りは引当金¥{provision}を設定済みの定期修繕である。',
    entry: {
      debit: {建物: 'improvement', 修繕引当金: 'provision', 修繕費: 'expense'},
      credit: {普通預金: 'payment'},
    },
    wrongEntries: [
      {
        debit: {建物: 'improvement', 修繕費: 'repairCost'},
        credit: {普通預金: 'payment'},
        note: '修繕にあたる部分の全額ですが、先に引当金¥{provision}を充て、不足分だけを修繕費にします。',
      },
      {
        debit: {
          建物: 'understatedImprovement',
          修繕引当金: 'provision',
          修繕費: 'overstatedExpense',
        },
        credit: {普通預金: 'payment'},
        note: '引当金を差し引いてから改良分を求めた場合の金額ですが、{improvementPercent}%は代金の全額に掛けます。',
      },
    ],
    accountDistractors: {
      修繕引当金繰入: {confusedWith: '修繕引当金'},
      修繕引当金戻入:
        '引当金は目的どおり修繕に使い切っているので、収益に戻し入れる額はありません。',
      建設仮勘定:
        '工事は完了しているので、改良分は建設仮勘定ではなく建物に加えます。',
      修繕積立金:
        '修繕積立金は利益を積み立てた純資産で、費用を見積もって設定する引当金とは別の勘定です。',
    },
    explanation: [
      '建物の価値を高める改良分は資本的支出なので、建物（資産の増加）として借方に記入します。',
      '{payment} × {improvementPercent}% = {improvement}',
      '残りの修繕分には修繕引当金（負債の減少）を充て、足りない額を修繕費（費用の発生）として借方に記入します。',
      '{payment} − {improvement} − {provision} = {expense}',
      '貸方は、代金の全額を支払った普通預金（資産の減少）です。',
    ],
  }),

  defineQuestion({
    id: 'provisions-warranty-reversed-and-renewed',
    version: 1,
    parameters: {
      balance: createRange(12_000, 68_000, 2_000),
      sales: createRange(16_000_000, 48_000_000, 1_000_000),
      estimatePercent: [0.5, 0.8, 1, 1.2, 1.5],
    },
    deriveValues: ({balance, sales, estimatePercent}) => {
      const provision = Math.round((sales * estimatePercent) / 100);
      return {
        provision,
        provisionLessBalance: provision - balance,
        shiftedProvision: deriveDigitErrors(provision).shiftedAmount,
      };
    },
    text: '決算で、保証期間が終了した商品保証引当金の残高¥{balance}を洗替法で戻し入れ、当期の売上高¥{sales}の{estimatePercent}%を引き当てた。仕訳は相殺しない。',
    entry: {
      debit: {商品保証引当金: 'balance', 商品保証引当金繰入: 'provision'},
      credit: {商品保証引当金戻入: 'balance', 商品保証引当金: 'provision'},
    },
    wrongEntries: [
      {
        debit: {商品保証引当金繰入: 'provisionLessBalance'},
        credit: {商品保証引当金: 'provisionLessBalance'},
        note: '見積額から残高を差し引く差額補充法の金額ですが、洗替法では見積額の全額を繰り入れます。',
      },
      {
        debit: {
          商品保証引当金: 'balance',
          商品保証引当金繰入: 'shiftedProvision',
        },
        credit: {
          商品保証引当金戻入: 'balance',
          商品保証引当金: 'shiftedProvision',
        },
        note: '売上高の{estimatePercent}%を求めるときに、桁を1つ間違えた金額です。',
      },
    ],
    accountDistractors: {
      修繕費: {confusedWith: '商品保証引当金繰入'},
      修繕引当金:
        '修繕引当金は自社の固定資産の修繕に備えるもので、販売した商品の保証には使いません。',
      貸倒引当金繰入:
        '貸倒引当金繰入は債権の回収不能に備える費用で、商品の保証に備える費用ではありません。',
      雑益: '使わずに残った引当金は、雑益ではなく商品保証引当金戻入で処理します。',
      売上: '売上高は見積りの基礎に使うだけなので、売上勘定は増減しません。',
    },
    explanation: [
      '洗替法では、まず不要になった残高¥{balance}を商品保証引当金（負債の減少）として借方に、商品保証引当金戻入（収益の発生）として貸方に記入します。',
      '次に当期販売分の見積額の全額を、商品保証引当金繰入（費用の発生）として借方に、商品保証引当金（負債の増加）として貸方に記入します。',
      '{sales} × {estimatePercent}% = {provision}',
    ],
  }),

  defineQuestion({
    id: 'provisions-retirement-lump-sum',
    version: 1,
    parameters: {
      benefit: createRange(5_000_000, 14_000_000, 200_000),
      withholding: createRange(30_000, 190_000, 5_000),
    },
    deriveValues: ({benefit, withholding}) => {
      const {shiftedAmount: shiftedWithholding} =
        deriveDigitErrors(withholding);
      return {
        netPayment: benefit - withholding,
        benefitPlusWithholding: benefit + withholding,
        shiftedWithholding,
        benefitLessShiftedWithholding: benefit - shiftedWithholding,
      };
    },
    text: '従業員の退職一時金¥{benefit}（全額を引当金に計上済み）から源泉所得税¥{withholding}を差し引き、残額を普通預金口座から支払った。',
    entry: {
      debit: {退職給付引当金: 'benefit'},
      credit: {所得税預り金: 'withholding', 普通預金: 'netPayment'},
    },
    wrongEntries: [
      {
        debit: {退職給付引当金: 'benefitPlusWithholding'},
        credit: {所得税預り金: 'withholding', 普通預金: 'benefit'},
        note: '¥{benefit}は源泉所得税を差し引く前の総額なので、税額を加える必要はありません。',
      },
      {
        debit: {退職給付引当金: 'benefit'},
        credit: {
          所得税預り金: 'shiftedWithholding',
          普通預金: 'benefitLessShiftedWithholding',
        },
        note: '源泉所得税¥{withholding}の桁を1つ読み違えた場合の金額です。',
      },
    ],
    accountDistractors: {
      退職給付費用: {confusedWith: '退職給付引当金'},
      給料: '退職金は引当金を設定したときに費用にしてあるので、支払時に給料にはしません。',
      賞与引当金:
        '賞与引当金は賞与の支給に備えるもので、退職金には退職給付引当金を充てます。',
      仮払法人税等: {confusedWith: '所得税預り金'},
      租税公課: {confusedWith: '所得税預り金'},
    },
    explanation: [
      'この退職金は在職中の各期に費用として計上済みなので、支払時には総額を退職給付引当金（負債の減少）として借方に記入します。',
      '本人に代わって納める源泉所得税は所得税預り金（負債の増加）、残りの支払額は普通預金（資産の減少）として貸方に記入します。',
      '{benefit} − {withholding} = {netPayment}',
    ],
  }),
];
