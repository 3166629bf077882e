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
  return (
    <View testID="correct-entry" style={styles.table}>
      {SIDES.map(side => (
        <View
          key={side}
          testID={`entry-${side}`}
          style={[styles.column, side === 'credit' && styles.creditColumn]}>
          <AppText isBold isCentered color="secondary" style={styles.heading}>
            {t(`common.sides.${side}`)}
          </AppText>
          <View style={styles.lines}>
            {lines
              .filter(line => line.side === side)
              .map((line, index) => (
                <EntryLine key={index} line={line} />
              ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  table: {
    flexDirection: 'row',
    borderBottomColor: palette.border,
    borderBottomWidth: 1,
  },
  column: {flex: 1},
  creditColumn: {borderLeftColor: palette.outline, borderLeftWidth: 1},
  heading: {
    paddingVertical: 3,
    backgroundColor: palette.background,
    borderBottomColor: palette.outline,
    borderBottomWidth: 1,
  },
  lines: {paddingHorizontal: 4},
}));
