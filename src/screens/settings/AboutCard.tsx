import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {version} from '../../../package.json';
import {ListRow} from '../../components/ListRow';
import {SectionCard} from '../../components/SectionCard';

export function AboutCard(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <SectionCard isList title={t('settings.about.title')}>
      <ListRow
        testID="app-version"
        icon="information-outline"
        title={t('settings.about.version')}
        value={version}
      />
      <ListRow
        isLast
        testID="open-licenses"
        icon="file-document-outline"
        title={t('settings.about.licenses')}
        onPress={() => navigation.navigate('Licenses')}
      />
    </SectionCard>
  );
}
