import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {MODE_ICONS} from '../../components/modeIcons';
import {SectionCard} from '../../components/SectionCard';
import type {LevelFilter} from '../../domain/content';
import {buildDailyQueue} from '../../domain/dailyQueue';
import {getUpcomingExamDate} from '../../domain/examDate';
import {findLastExamScore} from '../../domain/mockExam';
import type {SelectionContext} from '../../domain/selection';
import {ExamCountdown} from './ExamCountdown';
import {ExamDateRow} from './ExamDateRow';

interface ExamPracticeCardProps {
  readonly level: LevelFilter;
  readonly context: SelectionContext;
}

export function ExamPracticeCard({
  level,
  context,
}: ExamPracticeCardProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const queue = buildDailyQueue(context);
  const dueCount = queue.dueQuestions.length;
  const unseenCount = queue.unseenQuestions.length;
  const lastExam = findLastExamScore(context.stats, level);
  const {settings, today} = context;
  const examDate = getUpcomingExamDate(settings, today);
  const rows = [
    {
      mode: 'dailyReview',
      value:
        dueCount + unseenCount === 0
          ? t('home.dailyDone')
          : t('home.dailyQueue', {dueCount, unseenCount}),
    },
    {
      mode: 'mockExam',
      value: lastExam
        ? t('home.lastExam', {
            score: t('common.examScore', lastExam),
          })
        : t('home.noExam'),
    },
  ] as const;
  return (
    <SectionCard
      isList
      title={t('home.examPractice')}
      accessory={
        examDate !== null && (
          <ExamCountdown
            testID="exam-countdown"
            examDate={examDate}
            today={today}
          />
        )
      }>
      {rows.map(({mode, value}) => (
        <ListRow
          key={mode}
          testID={`mode-${mode}`}
          icon={MODE_ICONS[mode]}
          title={t(`common.modes.${mode}`)}
          value={value}
          onPress={() => navigation.navigate('ModeSetup', {mode})}
        />
      ))}
      <ExamDateRow examDate={settings.examDate} today={today} />
    </SectionCard>
  );
}
