import {useEffect, useRef, type ReactElement} from 'react';
import {Keyboard, SectionList, View} from 'react-native';
import {COLUMN_STYLE, PAGE_MARGIN} from '../../theme/metrics';
import {createStylesHook, getCardSegmentStyles} from '../../theme/styles';
import {AppText} from '../AppText';
import {Row} from '../Row';
import {Tag} from '../Tag';

/** Fills a tall phone. Section headers and footers count as cells. */
const INITIAL_CELL_COUNT = 14;
/** In viewport heights. */
const RENDER_WINDOW_SIZE = 7;

interface CardSection<Item> {
  readonly key: string;
  readonly title: string;
  readonly tag?: string;
  readonly countText: string;
  readonly note?: string;
  readonly data: readonly Item[];
}

interface CardSectionListProps<Item> {
  /** A section without items is not shown. */
  readonly sections: readonly CardSection<Item>[];
  readonly getKey: (item: Item) => string;
  readonly renderRow: (item: Item) => ReactElement;
  readonly header?: ReactElement;
  readonly emptyState: ReactElement;
  /** A change of this value scrolls the list to the top. */
  readonly scrollResetKey?: string;
  readonly testID: string;
}

/** A virtualized list that draws each section as a titled card. */
export function CardSectionList<Item>({
  sections,
  getKey,
  renderRow,
  header,
  emptyState,
  scrollResetKey,
  testID,
}: CardSectionListProps<Item>): ReactElement {
  const styles = useStyles();
  const listRef = useRef<SectionList<Item, CardSection<Item>>>(null);
  useEffect(() => {
    listRef.current?.getScrollResponder()?.scrollTo({y: 0, animated: false});
  }, [scrollResetKey]);

  return (
    <SectionList
      ref={listRef}
      testID={testID}
      sections={sections.filter(({data}) => data.length > 0)}
      keyExtractor={getKey}
      renderSectionHeader={({section}) => (
        <View testID={`section-${section.key}`} style={styles.cardTop}>
          <Row>
            {section.tag !== undefined && (
              <View>
                <Tag label={section.tag} />
              </View>
            )}
            <AppText role="heading" size="large" isBold style={styles.title}>
              {section.title}
            </AppText>
            <AppText size="caption" color="secondary">
              {section.countText}
            </AppText>
          </Row>
          {section.note !== undefined && (
            <AppText size="caption" color="secondary">
              {section.note}
            </AppText>
          )}
        </View>
      )}
      renderItem={({item}) => (
        <View style={styles.cardBody}>
          <View style={styles.divider}>{renderRow(item)}</View>
        </View>
      )}
      renderSectionFooter={() => <View style={styles.cardBottom} />}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      stickySectionHeadersEnabled={false}
      initialNumToRender={INITIAL_CELL_COUNT}
      windowSize={RENDER_WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      // In a browser, `keyboardDismissMode` would also blur the field on a scroll reset.
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStylesHook(palette => {
  const card = getCardSegmentStyles(palette);
  return {
    content: {...COLUMN_STYLE, flexGrow: 1, paddingHorizontal: PAGE_MARGIN},
    cardTop: {...card.top, paddingVertical: 10},
    cardBody: card.body,
    cardBottom: {...card.bottom, marginBottom: PAGE_MARGIN},
    title: {flex: 1},
    divider: {borderTopColor: palette.border, borderTopWidth: 1},
  };
});
