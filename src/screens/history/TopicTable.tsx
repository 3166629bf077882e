import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, type AppTextProps} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/Row';
import {SectionCard} from '../../components/SectionCard';
import {Touchable} from '../../components/Touchable';
import {useTopicNameGetter, useTopics} from '../../context/contentHooks';
import {calculateAccuracy} from '../../domain/stats';
import type {Stats} from '../../domain/statsSchema';
import {
  getCommonLevel,
  rankTopics,
  type RankedTopic,
} from '../../domain/weaknessRanking';
import type {SessionRequest} from '../../store/sessionThunks';
import {createStylesHook} from '../../theme/styles';
import {formatNumber, formatPercent} from '../../utils/format';

const COLLAPSED_ROW_COUNT = 4;
const HIGH_WEAKNESS = 0.4;
const COLUMN_WIDTHS = {attempts: 54, accuracy: 57, weakness: 63};

interface CellProps extends AppTextProps {
  readonly column: keyof typeof COLUMN_WIDTHS;
}

function Cell({column, ...textProps}: CellProps): ReactElement {
  const styles = useStyles();
  return (
    <AppText
      {...textProps}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[styles.cell, {width: COLUMN_WIDTHS[column]}]}
    />
  );
}

interface TopicRowProps {
  readonly row: RankedTopic;
  readonly onStart: (request: SessionRequest) => void;
}

function TopicRow({row, onStart}: TopicRowProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {topic} = row;
  const name = useTopicNameGetter()(topic.id);
  const attempts = formatNumber(row.attempts);
  const accuracy = formatPercent(calculateAccuracy(row));
  const weakness = row.weakness.toFixed(2);
  return (
    <Touchable
      testID={`topic-row-${topic.id}`}
      aria-label={t('history.topicLabel', {name, attempts, accuracy, weakness})}
      style={styles.row}
      onPress={() =>
        onStart({
          mode: 'standard',
          level: getCommonLevel([topic]),
          topicFilter: [topic.id],
        })
      }>
      <AppText style={styles.name}>{name}</AppText>
      <Cell column="attempts">{attempts}</Cell>
      <Cell column="accuracy">{accuracy}</Cell>
      <Cell
        column="weakness"
        isBold
        color={Number(weakness) >= HIGH_WEAKNESS ? 'error' : 'default'}>
        {weakness}
      </Cell>
    </Touchable>
  );
}

interface TopicTableProps extends Pick<TopicRowProps, 'onStart'> {
  readonly stats: Stats;
}

export function TopicTable({stats, onStart}: TopicTableProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = rankTopics(useTopics(), stats);
  return (
    <SectionCard
      isList
      title={t('history.topicsTitle')}
      accessory={
        <Row aria-hidden style={styles.header}>
          <Cell column="attempts" size="caption" color="secondary">
            {t('history.attempts')}
          </Cell>
          <Cell column="accuracy" size="caption" color="secondary">
            {t('common.accuracy')}
          </Cell>
          <Cell column="weakness" size="caption" color="secondary">
            {t('history.weakness')}
          </Cell>
        </Row>
      }>
      {rows.slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT).map(row => (
        <TopicRow key={row.topic.id} row={row} onStart={onStart} />
      ))}
      <Row style={styles.footer}>
        <AppText size="caption" color="secondary" style={styles.name}>
          {t('history.topicsHint')}
        </AppText>
        <Touchable
          testID="toggle-all-topics"
          aria-expanded={isExpanded}
          style={styles.toggle}
          onPress={() => setIsExpanded(!isExpanded)}>
          <AppText color="primary" isBold>
            {t(
              isExpanded ? 'history.showFewerTopics' : 'history.showAllTopics',
            )}
          </AppText>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />
        </Touchable>
      </Row>
    </SectionCard>
  );
}

const useStyles = createStylesHook(palette => ({
  header: {gap: 0},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    borderBottomColor: palette.border,
    borderBottomWidth: 1,
  },
  footer: {paddingVertical: 4},
  name: {flex: 1},
  cell: {textAlign: 'right'},
  toggle: {flexDirection: 'row', alignItems: 'center', gap: 2},
}));
