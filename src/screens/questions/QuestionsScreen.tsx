import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, KeyboardAvoidingView, StyleSheet} from 'react-native';
import {TabScreen} from '../../components/TabScreen';
import {DEFAULT_FILTER} from './FilterChips';
import {GlossaryView} from './GlossaryView';
import {QuestionsView} from './QuestionsView';
import {ViewTabs, type ViewName} from './ViewTabs';

export function QuestionsScreen(): ReactElement {
  const {t} = useTranslation();
  const [viewName, setViewName] = useState<ViewName>('questions');
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  // The search field stays mounted under the next screen, and would keep the keyboard open.
  useFocusEffect(useCallback(() => () => Keyboard.dismiss(), []));

  return (
    <TabScreen
      title={t('common.tabs.Questions')}
      accessory={<ViewTabs selectedView={viewName} onSelect={setViewName} />}>
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {viewName === 'questions' ? (
          <QuestionsView
            query={query}
            onQueryChange={setQuery}
            filter={filter}
            onFilterChange={setFilter}
          />
        ) : (
          <GlossaryView query={query} onQueryChange={setQuery} />
        )}
      </KeyboardAvoidingView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({body: {flex: 1}});
