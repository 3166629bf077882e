export const ja = {
  title: '解答の振り返り',
  yourEntry: 'あなたの解答',
  correctEntry: '正しい仕訳',
  noLines: 'なし',
  wrongCell: '{{content}}（誤り）',
  correctedCell: '{{content}}（正しくはこちら）',
  glossaryHint: '勘定科目をタップすると意味を確認できます',
  differencesTitle: '間違えたところ',
  differences: {
    wrongSide: '「{{account}} {{amount}}」は{{side}}です',
    missingLine: '{{side}}に「{{account}} {{amount}}」が足りません',
    extraLine: '{{side}}の「{{account}} {{amount}}」は不要です',
    wrongAmount: '{{account}}：{{submitted}} → {{expected}}',
    notNetted: '{{account}}を相殺していません',
    wronglyNetted: '{{account}}は相殺しません',
  },
  notes: {
    notNetted:
      '差し引きの金額は合っています。借方と貸方に同じ勘定科目があるときは、相殺して1行にまとめます。',
    wronglyNetted:
      '差し引きの金額は合っていますが、この問題では借方と貸方の両方に記入します。',
    increase: '{{account}}が{{amount}}円増えるので、{{side}}に記入します。',
    decrease: '{{account}}が{{amount}}円減るので、{{side}}に記入します。',
    misplaced: {
      account: 'この取引で{{account}}を記入するのは、{{side}}だけです。',
      amount: '{{amount}}は、{{side}}の{{account}}に入る金額です。',
    },
    summed: '同じ側にある同じ勘定科目は、金額を合計して採点します。',
    cancelledOut:
      '借方と貸方で打ち消し合うので、どちらの行も不要です。{{distractorNote}}',
  },
  explanationTitle: '解説',
  timeoutCorrect:
    '仕訳は合っていますが、時間切れのため0点になり、コンボも途切れました。',
  timeoutIncorrect: '時間切れのため、その時点の解答で採点しました。',
  pointsFormula: '残り{{seconds}}秒：{{basePoints}} × {{multiplier}}',
  questionRemoved:
    'この問題は収録を終えました。解答したときの記録だけを表示しています。',
  questionChanged:
    'この問題は解答後に改訂されました。解答したときの記録だけを表示しています。',
  next: '次の問題へ',
  showSummary: '結果を見る',
};

export const en: typeof ja = {
  title: 'Your answer',
  yourEntry: 'Your entry',
  correctEntry: 'Correct entry',
  noLines: 'None',
  wrongCell: '{{content}} (wrong)',
  correctedCell: '{{content}} (correction)',
  glossaryHint: 'Tap an account to see what it means',
  differencesTitle: 'What went wrong',
  differences: {
    wrongSide: '{{account}} {{amount}} belongs on the {{side}} side',
    missingLine: 'Missing on the {{side}} side: {{account}} {{amount}}',
    extraLine: 'Not needed on the {{side}} side: {{account}} {{amount}}',
    wrongAmount: '{{account}}: {{submitted}} → {{expected}}',
    notNetted: '{{account}} was not netted',
    wronglyNetted: '{{account}} should not be netted',
  },
  notes: {
    notNetted:
      'The net amount is right. When an account is on both sides, net it into one line.',
    wronglyNetted:
      'The net amount is right, but this question asks for the account on both sides.',
    increase:
      '{{account}} increases by {{amount}}, which is recorded on the {{side}} side.',
    decrease:
      '{{account}} decreases by {{amount}}, which is recorded on the {{side}} side.',
    misplaced: {
      account: 'In this transaction, {{account}} is on the {{side}} side only.',
      amount: '{{amount}} belongs to {{account}} on the {{side}} side.',
    },
    summed: 'Lines with the same side and account are added together.',
    cancelledOut:
      'The two lines cancel out, so neither is needed. {{distractorNote}}',
  },
  explanationTitle: 'Explanation',
  timeoutCorrect:
    'The entry is right, but time ran out, so it earns no points and the combo ends.',
  timeoutIncorrect: 'Time ran out, so your entry was graded as it stood.',
  pointsFormula: '{{seconds}} s left: {{basePoints}} × {{multiplier}}',
  questionRemoved:
    'This question has since been removed. Only your entry and its result are shown.',
  questionChanged:
    'This question has since been changed. Only your entry and its result are shown.',
  next: 'Next',
  showSummary: 'See results',
};
