import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSessionNavigation} from '../../components/session/useSessionNavigation';
import {useFocusedSelector} from '../../context/useFocusedSelector';
import {useAppDispatch} from '../../store/hooks';
import {selectActiveRun} from '../../store/selectors';
import {openQuestion} from '../../store/sessionThunks';
import {Tile} from './Tile';

export function ResumeTile(): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const replaceSessionScreens = useSessionNavigation();
  const run = useFocusedSelector(selectActiveRun);
  return (
    run && (
      <Tile
        testID="resume-session"
        icon="play"
        tone="success"
        title={t('home.resume')}
        subtitle={t('home.resumeDetail', {
          mode: t(`common.modes.${run.session.mode}`),
          number: run.position + 1,
          totalCount: run.items.length,
        })}
        onPress={() => {
          dispatch(openQuestion());
          replaceSessionScreens('Drill');
        }}
      />
    )
  );
}
