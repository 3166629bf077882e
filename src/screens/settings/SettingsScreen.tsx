import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {ScrollPage} from '../../components/ScrollPage';
import {SectionCard} from '../../components/SectionCard';
import {TabScreen} from '../../components/TabScreen';
import {AboutCard} from './AboutCard';
import {AdsCard} from './AdsCard';
import {BackupRows} from './backup/BackupRows';
import {DailyQuotaCard} from './DailyQuotaCard';
import {EditionCard} from './EditionCard';
import {GeneralCard} from './GeneralCard';
import {ResetRow} from './ResetRow';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <TabScreen title={t('common.tabs.Settings')}>
      <ScrollPage>
        <AdsCard />
        <GeneralCard />
        <EditionCard />
        <DailyQuotaCard />
        <SectionCard isList title={t('settings.dataTitle')}>
          <BackupRows />
          <ResetRow />
        </SectionCard>
        <SectionCard testID="disclaimer" title={t('settings.disclaimer.title')}>
          {t('settings.disclaimer.paragraphs', {returnObjects: true}).map(
            paragraph => (
              <AppText key={paragraph} color="secondary">
                {paragraph}
              </AppText>
            ),
          )}
        </SectionCard>
        <AboutCard />
      </ScrollPage>
    </TabScreen>
  );
}
