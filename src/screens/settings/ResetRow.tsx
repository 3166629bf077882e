import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppDialog} from '../../components/AppDialog';
import {AppText} from '../../components/AppText';
import {ListRow} from '../../components/ListRow';
import {useAppDispatch} from '../../store/hooks';
import {resetHistory} from '../../store/learnerThunks';

export function ResetRow(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function confirmReset(): void {
    setIsDialogOpen(false);
    dispatch(resetHistory());
  }

  return (
    <>
      <ListRow
        isLast
        testID="reset-history"
        icon="delete-outline"
        iconColor="error"
        title={t('settings.reset.label')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <AppDialog
          title={t('settings.reset.title')}
          onCancel={() => setIsDialogOpen(false)}
          confirmAction={{
            title: t('settings.reset.confirm'),
            variant: 'destructive',
            onPress: confirmReset,
          }}>
          <AppText>{t('settings.reset.message')}</AppText>
          <AppText>{t('settings.reset.keptData')}</AppText>
          <AppText isBold>{t('settings.reset.warning')}</AppText>
        </AppDialog>
      )}
    </>
  );
}
