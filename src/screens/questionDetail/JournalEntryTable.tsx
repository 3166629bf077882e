import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {EntryLine} from '../../components/feedback/EntryLine';
import {SIDES, type JournalLine} from '../../domain/journal';
import {createStylesHook} from '../../theme/styles';

interface JournalEntryTableProps {
  readonly lines: readonly JournalLine[];
}

/** Debits on the left and credits on the right, as in a journal. */
export function JournalEntryTable({
  lines,
}: JournalEntryTableProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const linesBySide = {
    debit: lines.filter(({side}) => side === 'debit'),
    credit: lines.filter(({side}) => side === 'credit'),
  };
  const rowCount = Math.max(
    linesBySide.debit.length,
    linesBySide.credit.length,
  );
  return (
    <View testID="correct-entry">
      <View style={[styles.row, styles.headerRow]}>
        {SIDES.map(side => (
          <View key={side} style={styles[side]}>
            <AppText isBold isCentered color="secondary">
              {t(`common.sides.${side}`)}
            </AppText>
          </View>
        ))}
      </View>
      {Array.from({length: rowCount}, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {SIDES.map(side => {
            const line = linesBySide[side][rowIndex];
            return (
              <View
                key={side}
                testID={`entry-cell-${side}-${rowIndex}`}
                style={styles[side]}>
                {line && <EntryLine line={line} />}
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(palette => {
  const cell = {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 3,
    paddingVertical: 2,
  } as const;
  return {
    row: {
      flexDirection: 'row',
      borderBottomColor: palette.border,
      borderBottomWidth: 1,
    },
    headerRow: {
      backgroundColor: palette.background,
      borderBottomColor: palette.outline,
    },
    debit: cell,
    credit: {...cell, borderLeftColor: palette.outline, borderLeftWidth: 1},
  };
});
