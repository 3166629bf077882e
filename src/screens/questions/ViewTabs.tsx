import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import {createStylesHook} from '../../theme/styles';

const VIEW_NAMES = ['questions', 'glossary'] as const;
export type ViewName = (typeof VIEW_NAMES)[number];

interface ViewTabsProps {
  readonly selectedView: ViewName;
  readonly onSelect: (viewName: ViewName) => void;
}

export function ViewTabs({
  selectedView,
  onSelect,
}: ViewTabsProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {VIEW_NAMES.map(viewName => {
        const isSelected = viewName === selectedView;
        return (
          <Touchable
            key={viewName}
            role="tab"
            aria-selected={isSelected}
            testID={`view-${viewName}`}
            style={styles.tab}
            onPress={() => onSelect(viewName)}>
            <AppText
              isBold
              isCentered
              color={isSelected ? 'primary' : 'secondary'}
              maxFontSizeMultiplier={1.3}>
              {t(`questions.views.${viewName}`)}
            </AppText>
            {isSelected && <View style={styles.indicator} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  tabs: {flexDirection: 'row', alignSelf: 'stretch'},
  tab: {paddingHorizontal: 12},
  indicator: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: palette.primary.text,
  },
}));
