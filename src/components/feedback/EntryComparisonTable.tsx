import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SIDES, type JournalLine} from '../../domain/journal';
import {MIN_TOUCH_SIZE} from '../../theme/metrics';
import {createStylesHook} from '../../theme/styles';
import {AppText} from '../AppText';
import {EntryLine, type MarkTone} from './EntryLine';

/** A line and its divider. */
const LINE_HEIGHT = MIN_TOUCH_SIZE + 1;

interface EntryColumnProps {
  readonly title: string;
  readonly lines: readonly JournalLine[];
  readonly markTone: MarkTone;
  /** The larger count of the two entries, so that their credit sides start level. */
  readonly debitLineCount: number;
  readonly testID: string;
}

function EntryColumn({
  title,
  lines,
  markTone,
  debitLineCount,
  testID,
}: EntryColumnProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View testID={testID} style={styles.column}>
      <AppText role="heading" isBold style={styles.title}>
        {title}
      </AppText>
      {SIDES.map(side => {
        const sideLines = lines.filter(line => line.side === side);
        const minHeight = side === 'debit' ? debitLineCount * LINE_HEIGHT : 0;
        return (
          <View key={side}>
            <AppText size="caption" color="secondary" style={styles.side}>
              {t(`common.sides.${side}`)}
            </AppText>
            <View style={{minHeight}}>
              {sideLines.map((line, index) => (
                <View key={index} style={styles.line}>
                  <EntryLine line={line} markTone={markTone} />
                </View>
              ))}
              {sideLines.length === 0 && (
                <AppText color="secondary" style={styles.emptySide}>
                  {t('feedback.noLines')}
                </AppText>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}

interface EntryComparisonTableProps {
  readonly submittedLines: readonly JournalLine[];
  /** Absent when the question is no longer available. */
  readonly expectedLines?: readonly JournalLine[];
}

export function EntryComparisonTable({
  submittedLines,
  expectedLines,
}: EntryComparisonTableProps): ReactElement {
  const {t} = useTranslation();
  const debitLineCount = Math.max(
    ...[submittedLines, expectedLines ?? []].map(
      lines => lines.filter(({side}) => side === 'debit').length,
    ),
  );
  return (
    <View style={useStyles().table}>
      <EntryColumn
        testID="submitted-entry"
        title={t('feedback.yourEntry')}
        lines={submittedLines}
        markTone="error"
        debitLineCount={debitLineCount}
      />
      {expectedLines && (
        <EntryColumn
          testID="correct-entry"
          title={t('feedback.correctEntry')}
          lines={expectedLines}
          markTone="success"
          debitLineCount={debitLineCount}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  table: {flexDirection: 'row', gap: 10},
  column: {flex: 1},
  title: {borderBottomColor: palette.text, borderBottomWidth: 2},
  side: {paddingHorizontal: 3, backgroundColor: palette.background},
  line: {borderTopColor: palette.background, borderTopWidth: 1},
  emptySide: {paddingHorizontal: 3, paddingVertical: 11},
}));
