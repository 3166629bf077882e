import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppDialog} from '../../../components/AppDialog';
import {ListRow} from '../../../components/ListRow';
import {useAnnouncement} from '../../../components/useAnnouncement';
import {BackupStepContent} from './BackupStepContent';
import {useBackupFlow} from './useBackupFlow';

/** One dialog stays mounted through every step, because iOS cannot present a modal while dismissing another. */
export function BackupRows(): ReactElement {
  const {t} = useTranslation();
  const {step, ...flow} = useBackupFlow();
  const title =
    step &&
    t(
      step.kind === 'progress'
        ? `backup.tasks.${step.task}`
        : `backup.titles.${step.kind}`,
    );
  useAnnouncement(title ?? '');

  function getConfirmAction(): ComponentProps<
    typeof AppDialog
  >['confirmAction'] {
    switch (step?.kind) {
      case 'validated':
        return {
          title: t('backup.confirmImport'),
          onPress: () => flow.importRecords(step.backup.records),
        };
      case 'importCancelled':
      case 'importFailed':
        return {
          title: t('backup.pickAgain'),
          onPress: () => flow.runPickerTask('read'),
        };
      case 'exportFailed':
        return {
          title: t('common.retry'),
          onPress: () => flow.runPickerTask('export'),
        };
      default:
        return undefined;
    }
  }

  return (
    <>
      <ListRow
        testID="export-backup"
        icon="tray-arrow-up"
        title={t('backup.exportLabel')}
        subtitle={t('backup.exportDetail')}
        onPress={() => flow.openDialog('export')}
      />
      <ListRow
        testID="import-backup"
        icon="tray-arrow-down"
        title={t('backup.importLabel')}
        subtitle={t('backup.importDetail')}
        onPress={() => flow.openDialog('read')}
      />
      {step && title && (
        <AppDialog
          title={title}
          cancelTitle={t(
            step.kind === 'validated' ? 'common.cancel' : 'common.close',
          )}
          confirmAction={getConfirmAction()}
          onShow={flow.startDeferredTask}
          onCancel={step.kind === 'progress' ? undefined : flow.closeDialog}>
          <BackupStepContent step={step} />
        </AppDialog>
      )}
    </>
  );
}
