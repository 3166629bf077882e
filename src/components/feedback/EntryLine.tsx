import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {MarkedLine} from '../../domain/differences';
import type {JournalLine} from '../../domain/journal';
import {usePalette} from '../../theme/styles';
import {formatNumber} from '../../utils/format';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';

/** A marked cell is a mistake in the learner's entry, and its correction in the answer. */
const MARKS = {
  error: {icon: 'close', labelKey: 'feedback.wrongCell', testID: 'wrong-cell'},
  success: {
    icon: 'check',
    labelKey: 'feedback.correctedCell',
    testID: 'corrected-cell',
  },
} as const;
export type MarkTone = keyof typeof MARKS;

interface CellProps {
  readonly content: string;
  readonly markTone: MarkTone | undefined;
  readonly isAmount: boolean;
}

function Cell({content, markTone, isAmount}: CellProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      testID={markTone && MARKS[markTone].testID}
      style={[
        styles.cell,
        isAmount ? styles.amountCell : styles.shrinking,
        markTone && {backgroundColor: palette[markTone].tint},
      ]}>
      {markTone && (
        <Icon name={MARKS[markTone].icon} color={markTone} size={14} />
      )}
      <AppText
        color={markTone}
        isBold={markTone !== undefined}
        style={[styles.text, !isAmount && styles.shrinking]}>
        {content}
      </AppText>
    </View>
  );
}

interface EntryLineProps {
  readonly line: JournalLine & Partial<MarkedLine>;
  readonly markTone?: MarkTone;
}

/** One line of an entry. A press opens its account in the glossary. */
export function EntryLine({line, markTone}: EntryLineProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const cells: CellProps[] = [
    {
      content: line.account,
      markTone: line.isAccountMarked ? markTone : undefined,
      isAmount: false,
    },
    {
      content: formatNumber(line.amount),
      markTone: line.isAmountMarked ? markTone : undefined,
      isAmount: true,
    },
  ];
  const cellLabels = cells.map(cell =>
    cell.markTone
      ? t(MARKS[cell.markTone].labelKey, {content: cell.content})
      : cell.content,
  );
  return (
    <Touchable
      testID={`entry-line-${line.account}`}
      aria-label={[t(`common.sides.${line.side}`), ...cellLabels].join(' ')}
      onPress={() =>
        navigation.navigate('AccountDetail', {accountName: line.account})
      }>
      <View style={styles.line}>
        {cells.map((cell, index) => (
          <Cell key={index} {...cell} />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // A long account name pushes the amount to its own line, so neither is cut.
  line: {flexDirection: 'row', flexWrap: 'wrap', paddingVertical: 2},
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 3,
    borderRadius: 4,
  },
  amountCell: {marginLeft: 'auto'},
  shrinking: {flexShrink: 1},
  text: {lineHeight: 20},
});
