export const ja = {
  saveFailed:
    '保存できませんでした。端末の空き容量を確かめて、もう一度お試しください。',
  dataLoss:
    '保存データの一部が壊れていたため、読み込めませんでした。ほかの記録はそのまま使えます。',
  sideFull:
    '置けるのは片側4行までです。不要なカードをタップして戻してください。',
  repeatedAccount:
    '「{{account}}」はこちら側ですでに使っています。本試験と同じく、同じ勘定科目は借方・貸方で1回ずつです。金額は合計して入力してください。',
  historyReset: '学習履歴をリセットしました。',
  adsRemoved: '広告を非表示にしました。',
  nothingRestored: '復元できる購入はありませんでした。',
  storeUnavailable: 'ストアに接続できません。時間をおいてお試しください。',
  purchaseNotSaved:
    '購入は完了しましたが、端末に保存できませんでした。「購入を復元」をお試しください。',
};

export const en: typeof ja = {
  saveFailed: 'Could not save. Check your free storage and try again.',
  dataLoss:
    'Some saved data was damaged and could not be read. The rest of your history is intact.',
  sideFull: 'A side holds up to 4 lines. Tap a placed card to take it back.',
  repeatedAccount:
    '{{account}} is already on this side. As in the exam, an account is used once per side, so enter the total amount.',
  historyReset: 'Your history was reset.',
  adsRemoved: 'Banners are now hidden.',
  nothingRestored: 'No purchase was restored.',
  storeUnavailable: 'Store unavailable, try later',
  purchaseNotSaved:
    'Your purchase went through but could not be saved on this device. Try Restore purchase.',
};
