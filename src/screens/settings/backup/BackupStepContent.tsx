import {parseISO} from 'date-fns/parseISO';
import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {FigureRow} from '../../../components/FigureRow';
import {ProgressBar} from '../../../components/ProgressBar';
import {Row} from '../../../components/Row';
import {useLanguage} from '../../../context/useLanguage';
import {MAX_BACKUP_BYTE_COUNT} from '../../../services/backup/backupFormat';
import type {BackupSummary} from '../../../services/backup/readBackup';
import type {HistoryCounts} from '../../../store/backupThunks';
import {CONTROL_RADIUS} from '../../../theme/metrics';
import {createStylesHook} from '../../../theme/styles';
import {formatNumber, formatPercent, NO_VALUE} from '../../../utils/format';
import {formatDate} from '../../../utils/formatDate';
import type {BackupStep} from './useBackupFlow';

const COUNT_NAMES = ['sessionCount', 'attemptCount'] as const;
const DATE_NAMES = ['firstStudyDate', 'lastStudyDate', 'exportedAt'] as const;

interface CountsPanelProps extends PropsWithChildren {
  readonly counts: HistoryCounts;
  readonly labelGroup: 'totalCounts' | 'addedCounts';
}

function CountsPanel({
  counts,
  labelGroup,
  children,
}: CountsPanelProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={useStyles().panel}>
      <FigureRow
        figures={COUNT_NAMES.map(name => ({
          label: t(`backup.${labelGroup}.${name}`),
          value: formatNumber(counts[name]),
        }))}
      />
      {children}
    </View>
  );
}

function DateRows({summary}: {readonly summary: BackupSummary}): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  return (
    <View>
      {DATE_NAMES.map(name => {
        const date = summary[name];
        return (
          <Row key={name} accessible isJustified style={styles.dateRow}>
            <AppText color="secondary">{t(`backup.dates.${name}`)}</AppText>
            <AppText>
              {date ? formatDate(parseISO(date), language) : NO_VALUE}
            </AppText>
          </Row>
        );
      })}
    </View>
  );
}

interface StepProps {
  readonly step: BackupStep;
}

function StepDetails({step}: StepProps): ReactElement {
  const {t} = useTranslation();
  switch (step.kind) {
    case 'progress':
      return (
        <>
          <ProgressBar tone="primary" fraction={step.fraction} />
          <AppText color="secondary" isCentered>
            {formatPercent(step.fraction)}
          </AppText>
        </>
      );
    case 'exported':
      return (
        <>
          <CountsPanel counts={step.counts} labelGroup="totalCounts">
            <AppText isCentered>{step.fileName}</AppText>
          </CountsPanel>
          <AppText>{t('backup.messages.exported')}</AppText>
        </>
      );
    case 'validated':
      return (
        <>
          <CountsPanel counts={step.backup.summary} labelGroup="totalCounts">
            <DateRows summary={step.backup.summary} />
          </CountsPanel>
          <AppText>{t('backup.messages.validated')}</AppText>
        </>
      );
    case 'imported':
      return (
        <>
          <CountsPanel counts={step.addedCounts} labelGroup="addedCounts" />
          <AppText isCentered>{t('backup.messages.imported')}</AppText>
          {step.hasDataLoss && (
            <AppText color="error">{t('notices.dataLoss')}</AppText>
          )}
        </>
      );
    case 'exportFailed':
    case 'importFailed':
      return (
        <>
          <AppText>
            {t(
              step.kind === 'exportFailed'
                ? `backup.exportErrors.${step.reason}`
                : `backup.importErrors.${step.reason}`,
              {maxMegabytes: MAX_BACKUP_BYTE_COUNT / 1e6},
            )}
          </AppText>
          {'path' in step && step.path ? (
            <AppText size="caption" color="secondary">
              {t('backup.valuePath', {path: step.path})}
            </AppText>
          ) : null}
          <AppText isBold>{t('backup.unchanged')}</AppText>
        </>
      );
    default:
      return <AppText isCentered>{t(`backup.messages.${step.kind}`)}</AppText>;
  }
}

export function BackupStepContent({step}: StepProps): ReactElement {
  return (
    <View
      testID="backup-step"
      collapsable={false}
      aria-live={step.kind === 'progress' ? 'off' : 'polite'}
      style={useStyles().content}>
      <StepDetails step={step} />
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  content: {gap: 10},
  dateRow: {flexWrap: 'wrap', rowGap: 0},
  panel: {
    padding: 12,
    gap: 10,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: palette.background,
  },
}));
