export const ja = {
  exportLabel: 'バックアップを書き出す',
  exportDetail:
    '学習履歴をファイルに保存します。機種変更の前に書き出してください。',
  importLabel: 'バックアップを読み込む',
  importDetail: 'ファイルの記録を、いまの履歴に追加します。',
  tasks: {
    export: '書き出しています',
    read: 'ファイルを確認しています',
    merge: '履歴に追加しています',
  },
  titles: {
    exported: '書き出しました',
    nothingToExport: '書き出す履歴がありません',
    exportCancelled: '書き出しを中止しました',
    exportFailed: '書き出せませんでした',
    validated: 'この記録を読み込みますか？',
    imported: '読み込みました',
    nothingToImport: '新しい記録はありません',
    importCancelled: '読み込みを中止しました',
    importFailed: '読み込めませんでした',
  },
  messages: {
    exported: '新しい端末では、このファイルを「設定」から読み込んでください。',
    nothingToExport: '問題を解くと、書き出せるようになります。',
    exportCancelled: 'ファイルは保存していません。',
    validated:
      'この端末にない記録だけを追加します。いまの履歴と設定はそのまま残ります。',
    imported: '成績とベストスコアも更新しました。',
    nothingToImport: 'このファイルの記録は、すべてこの端末にあります。',
    importCancelled: 'ファイルが選ばれませんでした。',
  },
  totalCounts: {sessionCount: '学習回数', attemptCount: '解答数'},
  addedCounts: {
    sessionCount: '追加した学習回数',
    attemptCount: '追加した解答数',
  },
  dates: {
    firstStudyDate: '最初の学習日',
    lastStudyDate: '最後の学習日',
    exportedAt: '書き出した日',
  },
  confirmImport: '読み込む',
  pickAgain: '選び直す',
  valuePath: '該当箇所：{{path}}',
  unchanged: '学習履歴は変更していません。',
  exportErrors: {
    readFailed:
      '端末から学習履歴を読み出せませんでした。アプリを開き直して、もう一度お試しください。',
    tooLarge:
      '学習履歴が、バックアップの上限（{{maxMegabytes}}MB）を超えています。',
    writeFailed:
      'ファイルを保存できませんでした。空き容量を確かめるか、別の保存先を選んでください。',
  },
  importErrors: {
    tooLarge:
      'ファイルが上限（{{maxMegabytes}}MB）を超えています。仕訳ふだで書き出したファイルか確かめてください。',
    unreadable:
      'ファイルを開けませんでした。クラウド上にある場合は、端末にダウンロードしてから選んでください。',
    empty: 'ファイルが空です。元の端末でもう一度書き出してください。',
    wrongEncoding:
      'ファイルの文字コードが変わり、文字化けしています。書き出したままのファイル（UTF-8）を選んでください。',
    invalidJson:
      'ファイルが途中で切れているか、バックアップとは別の種類のファイルです。コピーし直すか、別のファイルを選んでください。',
    otherFormat:
      '仕訳ふだのバックアップではありません。名前が「shiwakefuda」で始まるファイルを選んでください。',
    newerVersion:
      '新しいバージョンの仕訳ふだで書き出されたファイルです。アプリを更新してから読み込んでください。',
    impossibleValue:
      'ファイルに正しくない値があり、編集されたか壊れています。元の端末でもう一度書き出してください。',
    conflict:
      'ファイルの記録が、この端末にある同じ回の記録と食い違っています。別のバックアップを選んでください。',
    storageLimit:
      'いまの履歴と合わせると、アプリに保存できる量を超えてしまいます。',
    storageFailed:
      '端末の保存データを更新できませんでした。空き容量を確かめて、もう一度お試しください。',
  },
};

export const en: typeof ja = {
  exportLabel: 'Export backup',
  exportDetail:
    'Saves your history to a file. Do this before you change phones.',
  importLabel: 'Import backup',
  importDetail: 'Adds a file’s sessions to your history.',
  tasks: {
    export: 'Exporting your history',
    read: 'Reading the file',
    merge: 'Adding to your history',
  },
  titles: {
    exported: 'Backup exported',
    nothingToExport: 'Nothing to export yet',
    exportCancelled: 'Export cancelled',
    exportFailed: 'Could not export',
    validated: 'Import this backup?',
    imported: 'Backup imported',
    nothingToImport: 'Nothing new to import',
    importCancelled: 'Import cancelled',
    importFailed: 'Could not import',
  },
  messages: {
    exported: 'On a new phone, import this file from Settings.',
    nothingToExport:
      'You can export a backup once you have answered a question.',
    exportCancelled: 'No file was saved.',
    validated:
      'Only what is missing from this device is added. Your history and preferences are kept.',
    imported: 'Your stats and bests are up to date.',
    nothingToImport: 'Everything in this file is already in your history.',
    importCancelled: 'No file was chosen.',
  },
  totalCounts: {sessionCount: 'Sessions', attemptCount: 'Attempts'},
  addedCounts: {sessionCount: 'Sessions added', attemptCount: 'Attempts added'},
  dates: {
    firstStudyDate: 'First studied',
    lastStudyDate: 'Last studied',
    exportedAt: 'Exported',
  },
  confirmImport: 'Import',
  pickAgain: 'Choose file',
  valuePath: 'Found at: {{path}}',
  unchanged: 'Your history has not changed.',
  exportErrors: {
    readFailed:
      'Your history could not be read from this device. Reopen the app and try again.',
    tooLarge:
      'Your history is larger than the {{maxMegabytes}} MB that a backup can hold.',
    writeFailed:
      'The file could not be saved. Check your free storage, or choose another location.',
  },
  importErrors: {
    tooLarge:
      'The file is larger than the {{maxMegabytes}} MB limit. Check that it was exported from Shiwakefuda.',
    unreadable:
      'The file could not be opened. If it is in cloud storage, download it to this device first.',
    empty: 'The file is empty. Export it again on the original device.',
    wrongEncoding:
      'The file’s text encoding was changed, which garbled it. Choose the file as it was exported (UTF-8).',
    invalidJson:
      'The file is cut short, or is another kind of file. Copy the backup again, or choose another file.',
    otherFormat:
      'The file is not a Shiwakefuda backup. Look for a name that starts with “shiwakefuda”.',
    newerVersion:
      'The file comes from a newer version of Shiwakefuda. Update the app, then import it.',
    impossibleValue:
      'The file holds impossible values, so it was edited or damaged. Export it again on the original device.',
    conflict:
      'A session in the file contradicts the same session on this device. Choose another backup.',
    storageLimit:
      'Together with your history, the file holds more than the app can store.',
    storageFailed:
      'The data on this device could not be updated. Check your free storage and try again.',
  },
};
