import {memo, useDeferredValue, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../../components/AppButton';
import {AppDialog} from '../../../components/AppDialog';
import {AppText} from '../../../components/AppText';
import {Row} from '../../../components/Row';
import {balanceChecked} from '../../../store/boardSlice';
import {
  findSubmitWarning,
  type SubmitWarning,
} from '../../../store/boardThunks';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {confirmKeypad} from '../../../store/keypadThunks';
import {selectCanSubmit} from '../../../store/selectors';
import {submitAnswer} from '../../../store/sessionThunks';
import {formatYen} from '../../../utils/format';
import {useSubmission} from '../useSubmission';

interface SubmitButtonProps {
  readonly isEnabled: boolean;
}

const SubmitButton = memo(function SubmitButtonView({
  isEnabled,
}: SubmitButtonProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const submitBoard = useSubmission(submitAnswer);
  const [warning, setWarning] = useState<SubmitWarning | null>(null);

  function requestSubmission(): void {
    if (!dispatch(confirmKeypad())) {
      return;
    }
    const nextWarning = dispatch(findSubmitWarning());
    if (nextWarning) {
      setWarning(nextWarning);
    } else {
      submitBoard();
    }
  }

  function confirmSubmission(): void {
    setWarning(null);
    submitBoard();
  }

  return (
    <>
      <AppButton
        testID="submit-answer"
        flex={1}
        title={t('drill.submit')}
        disabled={!isEnabled}
        onPress={requestSubmission}
      />
      {warning && (
        <AppDialog
          title={t('drill.warning.title')}
          cancelTitle={t('drill.warning.cancel')}
          onCancel={() => setWarning(null)}
          confirmAction={{
            title: t('drill.warning.confirm'),
            onPress: confirmSubmission,
          }}>
          {warning.hasHalfFilledLine && (
            <AppText isCentered>{t('drill.warning.halfFilled')}</AppText>
          )}
          {warning.difference > 0 && (
            <AppText isCentered>
              {t('drill.warning.unbalanced', {
                difference: formatYen(warning.difference),
              })}
            </AppText>
          )}
        </AppDialog>
      )}
    </>
  );
});

function SubmitAction(): ReactElement {
  const isEnabled = useAppSelector(selectCanSubmit);
  return <SubmitButton isEnabled={useDeferredValue(isEnabled) && isEnabled} />;
}

export function AnswerActions(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Row>
      <AppButton
        testID="check-balance"
        variant="outline"
        icon="scale-balance"
        title={t('drill.checkBalance')}
        onPress={() => dispatch(balanceChecked())}
      />
      <SubmitAction />
    </Row>
  );
}
