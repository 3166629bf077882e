import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {SectionCard} from '../../components/SectionCard';
import {SegmentedControl} from '../../components/SegmentedControl';
import {SwitchRow} from '../../components/SwitchRow';
import {THEME_PREFERENCES} from '../../domain/settings';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {updateSettings} from '../../store/learnerThunks';
import {selectSettings} from '../../store/selectors';
import {ControlRow} from './ControlRow';

export function GeneralCard(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  return (
    <SectionCard isList title={t('settings.general.title')}>
      <SwitchRow
        testID="sound-toggle"
        icon={settings.soundOn ? 'volume-high' : 'volume-off'}
        title={t('settings.general.sound')}
        isOn={settings.soundOn}
        onChange={soundOn => dispatch(updateSettings({soundOn}))}
      />
      <ListRow
        icon="translate"
        title={t('settings.general.language')}
        subtitle={t('settings.general.languageDetail')}
        value={t('settings.general.languageName')}
      />
      <ControlRow icon="brightness-6" title={t('settings.general.theme')}>
        <SegmentedControl
          testIdPrefix="theme"
          label={t('settings.general.theme')}
          values={THEME_PREFERENCES}
          selectedValue={settings.theme}
          getTitle={theme => t(`settings.general.themes.${theme}`)}
          onSelect={theme => dispatch(updateSettings({theme}))}
        />
      </ControlRow>
    </SectionCard>
  );
}
