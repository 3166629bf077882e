import {useDeferredValue, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {LoadingIndicator} from '../../components/LoadingIndicator';
import {Row} from '../../components/Row';
import type {Session} from '../../domain/session';
import {useAppSelector} from '../../store/hooks';
import type {LearnerState} from '../../store/learnerSlice';
import {selectToday} from '../../store/selectors';
import {COLUMN_STYLE, PAGE_MARGIN} from '../../theme/metrics';
import {createStylesHook, getCardSegmentStyles} from '../../theme/styles';
import {formatNumber} from '../../utils/format';
import {HistoryCards} from './HistoryCards';
import {ReadErrorRow} from './ReadErrorRow';
import {SessionRow} from './SessionRow';
import {useSessionPages} from './useSessionPages';

/**
 * Stands in for `ListHeaderComponent`, whose height react-native-web omits when it
 * estimates row offsets, so that appending a page would skip rows. FlatList never
 * unmounts its first `initialNumToRender` items, so the cards keep their state.
 */
const HEADER_ITEM = 'header';

interface HistoryListProps {
  readonly learner: LearnerState;
}

/** The whole page as one virtualized list. */
export function HistoryList({learner}: HistoryListProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const today = useAppSelector(selectToday);
  const {sessions, hasOlderSessions, status, loadOlderSessions} =
    useSessionPages(learner);
  // The calendar and the sessions start off screen, so they skip the first paint.
  const hasPainted = useDeferredValue(true, false);
  const canLoad = hasPainted && hasOlderSessions && status === 'idle';
  const {sessionCount} = learner.stats;
  const header = (
    <View style={styles.header}>
      <HistoryCards learner={learner} today={today} hasCalendar={hasPainted} />
      <Row style={styles.cardTop}>
        <AppText role="heading" size="large" isBold style={styles.title}>
          {t('history.sessionsTitle')}
        </AppText>
        <AppText testID="session-count" size="caption" color="secondary">
          {t('history.sessionCount', {
            count: sessionCount,
            formattedCount: formatNumber(sessionCount),
          })}
        </AppText>
      </Row>
    </View>
  );
  return (
    <FlatList<Session | typeof HEADER_ITEM>
      testID="history-list"
      data={[HEADER_ITEM, ...(hasPainted ? sessions : [])]}
      initialNumToRender={6}
      contentContainerStyle={styles.page}
      onEndReached={canLoad ? loadOlderSessions : undefined}
      onEndReachedThreshold={1}
      renderItem={({item, index}) =>
        item === HEADER_ITEM ? (
          header
        ) : (
          <View style={styles.cardBody}>
            <SessionRow
              testID={`session-row-${item.id}`}
              session={item}
              today={today}
              isLast={index === sessionCount}
            />
          </View>
        )
      }
      ListFooterComponent={
        <View style={styles.cardBottom}>
          {status === 'loading' && <LoadingIndicator />}
          {status === 'failed' && <ReadErrorRow onRetry={loadOlderSessions} />}
        </View>
      }
    />
  );
}

const useStyles = createStylesHook(palette => {
  const card = getCardSegmentStyles(palette);
  return {
    page: {...COLUMN_STYLE, padding: PAGE_MARGIN},
    header: {gap: PAGE_MARGIN},
    title: {flex: 1},
    cardTop: {...card.top, paddingTop: 12, paddingBottom: 2},
    cardBody: card.body,
    cardBottom: card.bottom,
  };
});
