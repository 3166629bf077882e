export const ja = {
  ads: {
    title: '広告',
    buy: '広告を非表示にする',
    buyDetail: '買い切りです。問題やモードは、購入しなくてもすべて使えます。',
    removed: '広告は非表示です',
    removedDetail: 'ご購入ありがとうございます。',
    restore: '購入を復元',
    tracking: '広告のトラッキング',
    trackingStatuses: {
      notAsked: '未確認',
      granted: '許可',
      denied: '許可しない',
    },
  },
  general: {
    title: '音と表示',
    sound: '効果音',
    theme: 'テーマ',
    themes: {system: '端末の設定', light: 'ライト', dark: 'ダーク'},
    language: '言語',
    languageName: '日本語',
    languageDetail: '端末の設定に合わせます。',
  },
  edition: {
    title: '出題範囲',
    names: {
      auto: '自動',
      '2022': '2027年3月までに受験',
      '2027': '2027年4月以降に受験',
    },
    autoByToday: '{{edition}}（今日の日付で判定）',
    autoByExamDate: '{{edition}}（試験日の{{date}}で判定）',
    changes:
      '2027年4月以降の範囲では、紙の手形・小切手の問題がなくなり、リースが新しい会計基準になります。切り替えても学習履歴は残ります。',
  },
  dailyQuota: {
    label: '1日に出す新しい問題',
    detail: '復習する問題に加えて出題します。',
    examDateDetail:
      'いまは試験日（{{date}}）に間に合うペースで出題しています。試験日を解除すると、ここで問題数を選べます。',
  },
  dataTitle: '学習データ',
  reset: {
    label: '学習履歴をリセット',
    title: '学習履歴をリセットしますか？',
    message:
      '解答の記録、成績、ベストスコアをすべて削除します。テーマや試験日などの設定も初期状態に戻ります。',
    keptData: '購入済みの広告非表示と、トラッキングの設定はそのまま残ります。',
    warning: '元には戻せません。必要なら先にバックアップを書き出してください。',
    confirm: 'リセット',
  },
  disclaimer: {
    title: 'ご利用にあたって',
    paragraphs: [
      'このアプリは独自に制作した学習教材で、検定試験の主催団体とは関係ありません。最新の出題範囲と会計基準は、公式の情報でご確認ください。',
      '問題と解説はAIモデルが作成したもので、会計の専門家による監修は受けていません。',
      '収録しているのは商業簿記の仕訳だけです。2級の工業簿記は含みません。',
    ],
  },
  about: {
    title: 'このアプリについて',
    version: 'バージョン',
    licenses: 'ライセンス',
    licensesIntroduction:
      'このアプリは、次のフォントとオープンソースソフトウェアを使用しています。名前をタップするとライセンスの全文を表示します。',
  },
};

export const en: typeof ja = {
  ads: {
    title: 'Ads',
    buy: 'Remove ads',
    buyDetail: 'Pay once. All questions and modes are free either way.',
    removed: 'Ads removed',
    removedDetail: 'Thank you for your purchase.',
    restore: 'Restore purchase',
    tracking: 'Ad tracking',
    trackingStatuses: {
      notAsked: 'Not asked',
      granted: 'Allowed',
      denied: 'Denied',
    },
  },
  general: {
    title: 'Sound and display',
    sound: 'Sound',
    theme: 'Theme',
    themes: {system: 'Device', light: 'Light', dark: 'Dark'},
    language: 'Language',
    languageName: 'English',
    languageDetail: 'Follows your device. Questions are always in Japanese.',
  },
  edition: {
    title: 'Syllabus edition',
    names: {
      auto: 'Automatic',
      '2022': 'Exam by March 2027',
      '2027': 'From April 2027',
    },
    autoByToday: 'Picks “{{edition}}” from today’s date.',
    autoByExamDate: 'Picks “{{edition}}” from your exam date, {{date}}.',
    changes:
      'From April 2027, questions on paper notes and checks are dropped, and leases follow the new accounting standard. Switching keeps your history.',
  },
  dailyQuota: {
    label: 'New questions per day',
    detail: 'Added to the questions due for review.',
    examDateDetail:
      'Your exam date, {{date}}, sets the pace. Clear the date to choose a number here.',
  },
  dataTitle: 'Your data',
  reset: {
    label: 'Reset history',
    title: 'Reset your history?',
    message:
      'All sessions, answers, stats and bests are deleted. Preferences, such as the theme and exam date, return to their defaults.',
    keptData: 'Ad removal and your tracking choice are kept.',
    warning: 'This cannot be undone. Export a backup first if you may need it.',
    confirm: 'Reset',
  },
  disclaimer: {
    title: 'Disclaimer',
    paragraphs: [
      'This app is independent study material and is not affiliated with the exam’s organizing body. Check official sources for the current scope and accounting standards.',
      'The questions and explanations were written by an AI model and have not been reviewed by an accountant.',
      'It covers journal entries in commercial bookkeeping only. Level 2 industrial bookkeeping (工業簿記) is not covered.',
    ],
  },
  about: {
    title: 'About',
    version: 'Version',
    licenses: 'Licenses',
    licensesIntroduction:
      'This app uses the fonts and open-source software below. Tap a name to read its license.',
  },
};
