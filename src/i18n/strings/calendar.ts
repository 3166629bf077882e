export const ja = {
  previousMonth: '前の月',
  nextMonth: '次の月',
  today: '今日',
  selected: '選択中',
  examDate: '試験日',
  examDateUnset: '未設定',
  examDaysLeft_one: '試験まで あと{{count}}日',
  examDaysLeft_other: '試験まで あと{{count}}日',
  examToday: '今日が試験日です',
  examPassed: '{{date}}の試験日を過ぎました',
  setNextExamDate: '次の試験日を設定',
  pickExamDate: '受験する日を選んでください',
  examDateEffect:
    '試験の1週間前までに全問を解けるよう新規の問題数を調整し、復習も試験日までに収めます。出題範囲が「自動」なら、試験日に合わせて切り替えます。',
  saveExamDate: '設定する',
  clearExamDate: '設定を解除',
};

export const en: typeof ja = {
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  today: 'Today',
  selected: 'Selected',
  examDate: 'Exam date',
  examDateUnset: 'Not set',
  examDaysLeft_one: '{{count}} day left',
  examDaysLeft_other: '{{count}} days left',
  examToday: 'The exam is today',
  examPassed: '{{date}} has passed',
  setNextExamDate: 'Set your next exam date',
  pickExamDate: 'Pick the day of your exam',
  examDateEffect:
    'Daily Review paces new questions to finish a week before this date, and schedules no review after it. The date also picks the syllabus edition, unless you chose one.',
  saveExamDate: 'Save',
  clearExamDate: 'Clear date',
};
