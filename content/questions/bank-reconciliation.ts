import {createRange, defineQuestion} from '../template';

export default [
  defineQuestion({
    id: 'bank-reconciliation-unnotified-collection',
    version: 1,
    parameters: {
      collection: createRange(60_000, 480_000, 10_000),
      deposit: createRange(50_000, 620_000, 10_000),
    },
    deriveValues: ({collection, deposit}) => ({
      total: collection + deposit,
      difference: Math.abs(collection - deposit),
    }),
    text: '当座預金の残高が銀行側と一致せず、必要な修正を行った。原因は、売掛金の振込み¥{collection}の通知未達と、現金の時間外預入れ¥{deposit}である。',
    entry: {debit: {当座預金: 'collection'}, credit: {売掛金: 'collection'}},
    accountDistractors: {
      現金: '時間外の預入れは当社では正しく記帳してあるので、現金は修正しません。',
      普通預金:
        '振込みがあったのは当座預金口座なので、普通預金は修正しません。',
      買掛金:
        '未記帳なのは売掛金の回収で、仕入代金を支払う義務は増減していません。',
      仮受金: '振込みは売掛金の回収とわかっているので、仮受金にはしません。',
      売上: '売上は販売したときに計上済みなので、代金の回収時には計上しません。',
      現金過不足:
        '現金過不足は手元の現金と帳簿の食い違いに使う勘定で、預金残高の不一致には使いません。',
    },
    amountDistractors: {
      deposit:
        '時間外の預入れは翌日に銀行が処理すれば一致するので、当社の仕訳は不要です。',
      total: '仕訳の要らない時間外の預入れ¥{deposit}まで加えた金額です。',
      difference:
        '帳簿残高と銀行残高の差額ですが、修正するのは当社が記帳していない振込みの全額です。',
    },
    explanation: [
      '銀行残高との不一致のうち、仕訳が必要なのは当社の帳簿を直すべき項目だけです。',
      '通知が未達だった振込み¥{collection}は未記帳なので、当座預金（資産の増加）を借方に、売掛金（資産の減少）を貸方に記入します。',
      '時間外の預入れ¥{deposit}は銀行側で調整する項目なので、仕訳しません。',
    ],
  }),
];
