import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {useAnnouncement} from '../../components/useAnnouncement';
import {
  FONT_FAMILY,
  MIN_TOUCH_SIZE,
  PAGE_MARGIN,
  PAGE_STYLE,
} from '../../theme/metrics';
import {
  createStylesHook,
  getSurfaceStyle,
  usePalette,
} from '../../theme/styles';
import type {ViewName} from './ViewTabs';

export interface QueryProps {
  readonly query: string;
  readonly onQueryChange: (query: string) => void;
}

interface SearchFieldProps extends QueryProps {
  readonly viewName: ViewName;
  readonly resultCountText: string;
}

export function SearchField({
  viewName,
  query,
  onQueryChange,
  resultCountText,
}: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const hasQuery = query !== '';
  useAnnouncement(resultCountText);

  function clearQuery(): void {
    onQueryChange('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.container}>
      <View style={[styles.field, isFocused && styles.focusedField]}>
        <Icon name="magnify" color="secondary" size={22} />
        <TextInput
          ref={inputRef}
          testID="question-search"
          role="searchbox"
          aria-label={t(`questions.searchLabels.${viewName}`)}
          placeholder={t(`questions.searchPlaceholders.${viewName}`)}
          placeholderTextColor={palette.secondaryText}
          value={query}
          onChangeText={onQueryChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoCapitalize="none"
          enterKeyHint="search"
          style={styles.input}
        />
        <AppText
          testID="search-result-count"
          aria-live="polite"
          size="caption"
          color="secondary"
          maxFontSizeMultiplier={1.1}
          style={!hasQuery && styles.trailingCount}>
          {resultCountText}
        </AppText>
        {hasQuery && (
          <IconButton
            testID="clear-search"
            icon="close"
            color="secondary"
            label={t('questions.clearSearch')}
            onPress={clearQuery}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  container: {...PAGE_STYLE, paddingBottom: PAGE_MARGIN / 2},
  field: {
    ...getSurfaceStyle(palette),
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 10,
  },
  focusedField: {borderColor: palette.primary.text},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 6,
    paddingVertical: 0,
    color: palette.text,
    fontFamily: FONT_FAMILY,
    fontSize: 16,
    includeFontPadding: false,
    // The field's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  trailingCount: {marginRight: 14},
}));
