import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppButton} from '../../../components/AppButton';
import {AppDialog} from '../../../components/AppDialog';
import {AppText} from '../../../components/AppText';
import {HeaderText} from '../../../components/StackHeader';
import {Touchable} from '../../../components/Touchable';
import type {SessionItem} from '../../../domain/session';
import {captureExam} from '../../../store/examThunks';
import {useAppDispatch} from '../../../store/hooks';
import {submitAnswer} from '../../../store/sessionThunks';
import {CONTROL_RADIUS} from '../../../theme/metrics';
import {createStylesHook} from '../../../theme/styles';
import {useSubmission} from '../useSubmission';
import {getAnswerStatus} from './answerStatus';

interface OpenItemCountsProps {
  readonly items: readonly SessionItem[];
}

/** How many questions the learner may still want to go back to. */
function OpenItemCounts({items}: OpenItemCountsProps): ReactElement[] {
  const {t} = useTranslation();
  return [
    ...(['blank', 'partial'] as const).map(status => ({
      status: t(`drill.exam.statuses.${status}`),
      count: items.filter(item => getAnswerStatus(item) === status).length,
    })),
    {
      status: t('drill.exam.flag'),
      count: items.filter(item => item.isFlagged).length,
    },
  ]
    .filter(({count}) => count > 0)
    .map(({status, count}) => (
      <AppText key={status} color="warning" isBold isCentered>
        {t('drill.exam.statusCount', {
          status,
          questionCount: t('common.questionCount', {count}),
        })}
      </AppText>
    ));
}

interface SubmitExamButtonProps {
  /** The footer offers it on the last question, in place of Next. */
  readonly placement: 'header' | 'footer';
}

export function SubmitExamButton({
  placement,
}: SubmitExamButtonProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const submitExam = useSubmission(submitAnswer);
  const [items, setItems] = useState<SessionItem[]>();
  const title = t('drill.exam.submit');
  const openDialog = (): void => setItems(dispatch(captureExam())?.items);
  const closeDialog = (): void => setItems(undefined);

  function confirmSubmission(): void {
    closeDialog();
    submitExam();
  }

  return (
    <>
      {placement === 'header' ? (
        <Touchable testID="submit-exam" onPress={openDialog}>
          <View style={styles.outline}>
            <HeaderText size="body" maxFontSizeMultiplier={1.1}>
              {title}
            </HeaderText>
          </View>
        </Touchable>
      ) : (
        <AppButton
          testID="finish-exam"
          flex={1}
          title={title}
          onPress={openDialog}
        />
      )}
      {items && (
        <AppDialog
          title={t('drill.exam.submitTitle')}
          cancelTitle={t('drill.warning.cancel')}
          onCancel={closeDialog}
          confirmAction={{title, onPress: confirmSubmission}}>
          <AppText isCentered>{t('drill.exam.submitMessage')}</AppText>
          <OpenItemCounts items={items} />
        </AppDialog>
      )}
    </>
  );
}

const useStyles = createStylesHook(palette => ({
  outline: {
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderColor: palette.onFill,
    borderWidth: 1,
    borderRadius: CONTROL_RADIUS,
  },
}));
