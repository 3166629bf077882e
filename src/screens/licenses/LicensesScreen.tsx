import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
// Metro inlines named imports at their use, so launch does not evaluate this asset.
import {entries, texts} from '../../assets/licenses.json';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {SectionCard} from '../../components/SectionCard';
import {StackScreen} from '../../components/StackScreen';
import {PAGE_STYLE} from '../../theme/metrics';

type LicenseEntry = (typeof entries)[number];

function LicenseCard({name, license, textIndex}: LicenseEntry): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <SectionCard isList>
      <ListRow
        isLast={!isExpanded}
        testID={`license-row-${name}`}
        aria-expanded={isExpanded}
        title={name}
        subtitle={license}
        accessory={
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            color="secondary"
            size={22}
          />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <AppText testID="license-text" size="caption" style={styles.text}>
          {texts[textIndex]}
        </AppText>
      )}
    </SectionCard>
  );
}

function renderEntry({item}: {item: LicenseEntry}): ReactElement {
  return (
    <View style={styles.entry}>
      <LicenseCard {...item} />
    </View>
  );
}

export function LicensesScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <StackScreen title={t('settings.about.licenses')}>
      <FlatList
        testID="license-list"
        data={entries}
        keyExtractor={({name, textIndex}) => `${name}:${textIndex}`}
        renderItem={renderEntry}
        initialNumToRender={12}
        ListHeaderComponent={
          <AppText color="secondary" style={styles.introduction}>
            {t('settings.about.licensesIntroduction')}
          </AppText>
        }
        contentContainerStyle={styles.page}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  // FlatList does not count `gap` in its cell offsets.
  page: {...PAGE_STYLE, gap: 0},
  introduction: {padding: 4},
  entry: {paddingTop: 6},
  text: {paddingVertical: 10},
});
