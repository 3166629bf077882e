import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SIDES, type JournalLine} from '../../domain/journal';
import {createStylesHook} from '../../theme/styles';
import {AppText} from '../AppText';
import {EntryLine, type MarkTone} from './EntryLine';

interface EntryColumnProps {
  readonly title: string;
  readonly lines: readonly JournalLine[];
  readonly markTone: MarkTone;
  readonly testID: string;
}

function EntryColumn({
  title,
  lines,
  markTone,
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
        return (
          <View key={side}>
            <AppText size="caption" color="secondary" style={styles.side}>
              {t(`common.sides.${side}`)}
            </AppText>
            {sideLines.map((line, index) => (
              <EntryLine key={index} line={line} markTone={markTone} />
            ))}
            {sideLines.length === 0 && (
              <AppText color="secondary" style={styles.emptySide}>
                {t('feedback.noLines')}
              </AppText>
            )}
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
  return (
    <View style={useStyles().table}>
      <EntryColumn
        testID="submitted-entry"
        title={t('feedback.yourEntry')}
        lines={submittedLines}
        markTone="error"
      />
      {expectedLines && (
        <EntryColumn
          testID="correct-entry"
          title={t('feedback.correctEntry')}
          lines={expectedLines}
          markTone="success"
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
  emptySide: {paddingHorizontal: 3, paddingVertical: 11},
}));
