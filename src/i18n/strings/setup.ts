export const ja = {
  rulesTitle: 'ルール',
  rules: {
    standard: [
      '選んだ論点からランダムに10問を出題します。',
      '時間制限はありません。1問ごとに正解と解説を確認できます。',
    ],
    timeAttack: [
      '15問を1問20秒で解きます。0秒になると自動で採点します。',
      '正解すると「100点 + 残り秒数 × 5点」。連続正解で倍率が0.1ずつ、最大2倍まで上がります。',
      '不正解や時間切れは0点で、コンボも途切れます。',
    ],
    weakness: [
      'これまでに間違えた問題から、最大10問を出題します。',
      '続けて間違えた問題や、苦手な論点の問題が先に出ます。',
    ],
    dailyReview: [
      '忘れかけたころの問題と、まだ解いていない問題を、1回20問まで出題します。',
      '間違えた問題は翌日に、正解した問題は間隔をあけて、もう一度出題します。',
    ],
    mockExam: [
      '{{questionCount}}問（各{{pointsPerQuestion}}点）を{{minutes}}分で解きます。時間は学習の目安で、公式の制限時間ではありません。',
      '金額は電卓で入力します。問題は自由に行き来でき、最後にまとめて採点します。',
      'ネット試験と同じく、同じ勘定科目は借方・貸方で1回ずつしか使えません。',
    ],
  },
  nettingRule:
    '問題に指示がないかぎり、借方と貸方に同じ勘定科目があれば相殺して答えます。',
  topicsTitle: '論点',
  selectAll: 'すべて選択',
  selectNone: 'すべて解除',
  keypad: '金額を電卓で入力',
  keypadDetail: '金額カードを使わず、本試験のように自分で計算します。',
  qualifyingCount: '対象の問題',
  lastMissedCount: 'うち前回も不正解',
  dueCount: '復習する問題',
  unseenCount: '新しい問題',
  plannedCount_one: '{{count}}問を出題します',
  plannedCount_other: '{{count}}問を出題します',
  noTopics: '論点を1つ以上選んでください',
  noQuestions: {
    weakness: 'まだ間違えた問題はありません\n通常ドリルを解いてみましょう',
    dailyReview: '今日の復習は終わりました。また明日続けましょう',
  },
  start: 'はじめる',
  replaceTitle: '途中の模試があります',
  replaceMessage:
    '新しくはじめると、途中の模試は採点されずに終了します。続きはホームから再開できます。',
  replaceConfirm: 'はじめる',
};

export const en: typeof ja = {
  rulesTitle: 'Rules',
  rules: {
    standard: [
      'Ten questions, drawn at random from the topics you choose.',
      'There is no time limit. You see the answer and an explanation after each one.',
    ],
    timeAttack: [
      'Fifteen questions, 20 seconds each. At 0 your entry is submitted as it stands.',
      'A correct answer earns 100 points plus 5 per second left. Each one in a row adds 0.1 to the multiplier, up to ×2.',
      'A wrong answer or a timeout earns nothing and ends the combo.',
    ],
    weakness: [
      'Up to ten of the questions you have missed.',
      'Repeated misses and weak topics come first.',
    ],
    dailyReview: [
      'Questions you are about to forget, plus some you have not seen, up to 20 at a time.',
      'A miss comes back tomorrow. A correct answer comes back after a longer gap.',
    ],
    mockExam: [
      '{{questionCount}} questions, {{pointsPerQuestion}} points each, in {{minutes}} minutes. The time is study-guide pacing, not an official limit.',
      'Type amounts on the keypad. Move freely between questions; all are graded at the end.',
      'As in the computer-based exam, an account can be used once per side.',
    ],
  },
  nettingRule:
    'Unless the question says otherwise, net an account that would appear on both sides.',
  topicsTitle: 'Topics',
  selectAll: 'All',
  selectNone: 'None',
  keypad: 'Use the keypad',
  keypadDetail: 'No amount cards: work out each figure, as in the exam.',
  qualifyingCount: 'Questions that qualify',
  lastMissedCount: 'Missed last time',
  dueCount: 'Due for review',
  unseenCount: 'New today',
  plannedCount_one: '{{count}} question in this session',
  plannedCount_other: '{{count}} questions in this session',
  noTopics: 'Choose at least one topic',
  noQuestions: {
    weakness: 'No missed questions yet — try a Standard Drill',
    dailyReview: 'Nothing is left for today — come back tomorrow',
  },
  start: 'Start',
  replaceTitle: 'You have an unfinished mock',
  replaceMessage:
    'Starting now ends that mock without grading it. You can resume it from Home instead.',
  replaceConfirm: 'Start anyway',
};
