import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppDialog} from '../../../components/AppDialog';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import type {SessionRun} from '../../../domain/session';
import {CONTROL_RADIUS} from '../../../theme/metrics';
import {createStylesHook} from '../../../theme/styles';
import {getAnswerStatus} from './answerStatus';

interface ExamOverviewDialogProps {
  readonly run: SessionRun;
  readonly onSelect: (position: number) => void;
  readonly onClose: () => void;
}

export function ExamOverviewDialog({
  run,
  onSelect,
  onClose,
}: ExamOverviewDialogProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <AppDialog
      title={t('drill.exam.overview')}
      cancelTitle={t('common.close')}
      onCancel={onClose}>
      <View style={styles.grid}>
        {run.items.map((item, position) => {
          const status = getAnswerStatus(item);
          const statusName = t(`drill.exam.statuses.${status}`);
          const labels = [
            t('drill.exam.questionLabel', {number: position + 1}),
            statusName,
            item.isFlagged && t('drill.exam.flag'),
          ];
          return (
            <Touchable
              key={position}
              testID={`exam-question-${position}`}
              aria-label={labels.filter(Boolean).join(' ')}
              style={[
                styles.cell,
                styles[status],
                position === run.position && styles.current,
              ]}
              onPress={() => onSelect(position)}>
              <AppText size="large" isBold>
                {position + 1}
              </AppText>
              <AppText size="caption" maxFontSizeMultiplier={1.15}>
                {statusName}
              </AppText>
              {item.isFlagged && (
                <View style={styles.flag}>
                  <Icon name="flag" color="error" size={18} />
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </AppDialog>
  );
}

const useStyles = createStylesHook(palette => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 6, columnGap: '2%'},
  cell: {
    width: '31.9%',
    alignItems: 'center',
    paddingVertical: 2,
    borderColor: palette.border,
    borderWidth: 2,
    borderRadius: CONTROL_RADIUS,
  },
  answered: {
    backgroundColor: palette.primary.tint,
    borderColor: palette.primary.tint,
  },
  partial: {
    backgroundColor: palette.warning.tint,
    borderColor: palette.warning.tint,
  },
  blank: {backgroundColor: palette.card},
  current: {borderColor: palette.primary.text},
  flag: {position: 'absolute', top: 2, right: 2},
}));
