import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import type {Card} from '../../domain/board';
import {CONTROL_RADIUS, MIN_TOUCH_SIZE} from '../../theme/metrics';
import {createStylesHook} from '../../theme/styles';
import {getCardTextFit} from './cardText';

interface CardFaceProps {
  readonly card: Card;
  /** The outer width of the card. */
  readonly width: number;
}

/** A card's text, sized so that an amount never wraps and no name is cut. */
export const CardFace = memo(function CardFaceView({
  card,
  width,
}: CardFaceProps): ReactElement[] {
  const {lines, fontSize, maxFontScale} = getCardTextFit(card, width);
  return lines.map((line, index) => (
    <AppText
      key={index}
      isBold
      isCentered
      maxFontSizeMultiplier={maxFontScale}
      style={[styles.text, {fontSize, lineHeight: fontSize + 3}]}>
      {line}
    </AppText>
  ));
});

const styles = StyleSheet.create({text: {userSelect: 'none'}});

/** The body of a card, in the tray, on the board or under the finger. */
export const useCardStyles = createStylesHook(palette => ({
  card: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: CONTROL_RADIUS,
  },
  account: {
    backgroundColor: palette.primary.tint,
    borderColor: palette.primary.text,
  },
  amount: {
    backgroundColor: palette.warning.tint,
    borderColor: palette.warning.text,
  },
}));
