import {parseISO} from 'date-fns/parseISO';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppDialog, DIALOG_PADDING} from '../../components/AppDialog';
import {AppText} from '../../components/AppText';
import {MonthCalendar} from '../../components/calendar/MonthCalendar';
import {Row} from '../../components/Row';
import {Touchable} from '../../components/Touchable';
import {useLanguage} from '../../context/useLanguage';
import {getUpcomingExamDate} from '../../domain/examDate';
import type {LocalDate} from '../../domain/primitives';
import {useAppDispatch} from '../../store/hooks';
import {updateSettings} from '../../store/learnerThunks';
import {formatDate} from '../../utils/formatDate';
import {ExamCountdown} from './ExamCountdown';

interface ExamDateDialogProps {
  /** The stored date, which may be past. */
  readonly examDate: LocalDate | null;
  readonly today: LocalDate;
  readonly onClose: () => void;
}

export function ExamDateDialog({
  examDate,
  today,
  onClose,
}: ExamDateDialogProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const [draftDate, setDraftDate] = useState(examDate);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const selectedDate = getUpcomingExamDate({examDate: draftDate}, today);

  async function saveDate(date: LocalDate | null): Promise<void> {
    if (await dispatch(updateSettings({examDate: date}))) {
      onClose();
    } else {
      setHasSaveFailed(true);
    }
  }

  return (
    <AppDialog
      isFullBleed
      title={t('calendar.examDate')}
      onCancel={onClose}
      confirmAction={{
        title: t('calendar.saveExamDate'),
        disabled: selectedDate === null,
        onPress: () => saveDate(selectedDate),
      }}>
      {hasSaveFailed && (
        <AppText
          testID="exam-date-error"
          role="alert"
          color="error"
          style={styles.inset}>
          {t('notices.saveFailed')}
        </AppText>
      )}
      <View>
        <Row style={[styles.inset, styles.selection]}>
          <View accessible aria-live="polite" style={styles.selectionText}>
            {selectedDate === null ? (
              <AppText>{t('calendar.pickExamDate')}</AppText>
            ) : (
              <>
                <AppText isBold>
                  {formatDate(
                    parseISO(selectedDate),
                    language,
                    'fullWithWeekday',
                  )}
                </AppText>
                <ExamCountdown examDate={selectedDate} today={today} />
              </>
            )}
          </View>
          {examDate !== null && (
            <Touchable testID="clear-exam-date" onPress={() => saveDate(null)}>
              <AppText color="primary" isBold>
                {t('calendar.clearExamDate')}
              </AppText>
            </Touchable>
          )}
        </Row>
        <View style={styles.calendar}>
          <MonthCalendar
            testID="exam-calendar"
            today={today}
            minDate={today}
            selectedDate={selectedDate}
            onSelect={setDraftDate}
          />
        </View>
      </View>
      <AppText size="caption" color="secondary" style={styles.inset}>
        {t('calendar.examDateEffect')}
      </AppText>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  inset: {paddingHorizontal: DIALOG_PADDING},
  selection: {minHeight: 44},
  selectionText: {flex: 1},
  // As tall as a six-week month, so the arrows stay under the finger.
  calendar: {minHeight: 328, width: '100%', maxWidth: 336, alignSelf: 'center'},
});
