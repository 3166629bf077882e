import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Attempt} from '../../domain/session';
import {CARD_PADDING, CARD_RADIUS} from '../../theme/metrics';
import {usePalette} from '../../theme/styles';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Row} from '../Row';
import {useAlertAnnouncement} from '../useAnnouncement';
import {getResultAppearance} from './resultAppearance';

interface ResultBannerProps extends PropsWithChildren {
  readonly attempt: Attempt;
}

export function ResultBanner({
  attempt: {isCorrect, mistakeCategory, timedOut},
  children,
}: ResultBannerProps): ReactElement {
  const {t} = useTranslation();
  const {name, icon, tone} = getResultAppearance(isCorrect);
  const {tint, accent} = usePalette()[tone];
  const result = t(`common.${name}`);
  const category =
    mistakeCategory === 'none' ? '' : t(`common.mistakes.${mistakeCategory}`);
  useAlertAnnouncement(`${result} ${category}`);
  return (
    <View
      accessible
      role="alert"
      style={[styles.banner, {backgroundColor: tint, borderColor: accent}]}>
      <Row style={styles.heading}>
        <Icon name={icon} color={tone} size={34} />
        <AppText
          testID={`result-${name}`}
          size="figure"
          color={tone}
          isBold
          maxFontSizeMultiplier={1.15}>
          {result}
        </AppText>
        {!isCorrect && (
          <AppText
            testID={`mistake-${mistakeCategory}`}
            color={tone}
            isBold
            style={styles.category}>
            {category}
          </AppText>
        )}
      </Row>
      {timedOut && (
        <AppText testID="timed-out">
          {t(
            isCorrect ? 'feedback.timeoutCorrect' : 'feedback.timeoutIncorrect',
          )}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 12,
    gap: 6,
    borderWidth: 1,
    borderRadius: CARD_RADIUS,
  },
  heading: {flexWrap: 'wrap', rowGap: 0},
  category: {flex: 1, minWidth: 100, textAlign: 'right'},
});
