export const ja = {
  storageTitle: '学習データを読み込めません',
  storageMessage:
    '保存されている記録は変更していません。\nもう一度お試しください。',
  contentTitle: '問題データを読み込めません',
  contentMessage:
    'アプリに収録されたデータに誤りがあります。アプリを最新版に更新してください。学習履歴はそのまま残っています。',
  crashTitle: 'エラーが発生しました',
  crashMessage: '解答済みの記録は保存されています。\nもう一度お試しください。',
};

export const en: typeof ja = {
  storageTitle: 'Could not read your study data',
  storageMessage: 'Nothing that was saved has been changed. Please try again.',
  contentTitle: 'Could not read the questions',
  contentMessage:
    'The data that came with the app has an error. Please update the app. Your history is safe.',
  crashTitle: 'Something went wrong',
  crashMessage: 'The answers you submitted are saved. Please try again.',
};
