import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LevelToggle} from '../../components/LevelToggle';
import {ScrollPage} from '../../components/ScrollPage';
import {TabScreen} from '../../components/TabScreen';
import {useSelectionContext} from '../../context/contentHooks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {updateSettings} from '../../store/learnerThunks';
import {selectSettings} from '../../store/selectors';
import {ExamPracticeCard} from './ExamPracticeCard';
import {Logo} from './Logo';
import {ModeTiles} from './ModeTiles';
import {ProgressCard} from './ProgressCard';
import {ResumeTile} from './ResumeTile';

export function HomeScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {level} = useAppSelector(selectSettings);
  const context = useSelectionContext(level);
  return (
    <TabScreen title={t('common.appName')} logo={<Logo />}>
      <ScrollPage>
        <LevelToggle
          testIdPrefix="level"
          selectedValue={level}
          onSelect={value => dispatch(updateSettings({level: value}))}
        />
        <ProgressCard level={level} context={context} />
        <ResumeTile />
        <ModeTiles context={context} />
        <ExamPracticeCard level={level} context={context} />
      </ScrollPage>
    </TabScreen>
  );
}
