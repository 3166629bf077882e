import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionCard} from '../../components/SectionCard';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {updateSettings} from '../../store/learnerThunks';
import {selectSettings} from '../../store/selectors';
import {ControlRow} from './ControlRow';
import {useExamDateText} from './useExamDateText';

const QUOTA_OPTIONS = ['5', '10', '15', '20'];

export function DailyQuotaCard(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const quota = useAppSelector(state => selectSettings(state).dailyUnseenQuota);
  const date = useExamDateText();
  return (
    <SectionCard isList title={t('common.modes.dailyReview')}>
      <ControlRow
        testID="daily-quota"
        icon="calendar-plus"
        title={t('settings.dailyQuota.label')}
        subtitle={
          date === null
            ? t('settings.dailyQuota.detail')
            : t('settings.dailyQuota.examDateDetail', {date})
        }>
        {date === null && (
          <SegmentedControl
            testIdPrefix="daily-quota"
            label={t('settings.dailyQuota.label')}
            values={QUOTA_OPTIONS}
            selectedValue={String(quota)}
            getTitle={option => option}
            onSelect={option =>
              dispatch(updateSettings({dailyUnseenQuota: Number(option)}))
            }
          />
        )}
      </ControlRow>
    </SectionCard>
  );
}
