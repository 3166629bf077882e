import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {useAnnouncement} from '../../components/useAnnouncement';
import {VARIANT_COUNT} from '../../domain/content';
import {CONTROL_RADIUS} from '../../theme/metrics';
import {createStylesHook, getSurfaceStyle} from '../../theme/styles';

interface VariantStepperProps {
  readonly variantIndex: number;
  readonly onChange: (variantIndex: number) => void;
}

/** Steps through a question's variants, wrapping around at both ends. */
export function VariantStepper({
  variantIndex,
  onChange,
}: VariantStepperProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const positionText = `${variantIndex + 1} / ${VARIANT_COUNT}`;
  useAnnouncement(`${t('questions.variant')} ${positionText}`);

  function shiftVariant(offset: number): void {
    onChange((variantIndex + offset + VARIANT_COUNT) % VARIANT_COUNT);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        testID="previous-variant"
        icon="chevron-left"
        label={t('questions.previousVariant')}
        onPress={() => shiftVariant(-1)}
      />
      <View accessible aria-live="polite" style={styles.position}>
        <AppText size="caption" color="secondary" maxFontSizeMultiplier={1.3}>
          {t('questions.variant')}
        </AppText>
        <AppText testID="variant-position" isBold maxFontSizeMultiplier={1.3}>
          {positionText}
        </AppText>
      </View>
      <IconButton
        testID="next-variant"
        icon="chevron-right"
        label={t('questions.nextVariant')}
        onPress={() => shiftVariant(1)}
      />
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  stepper: {
    ...getSurfaceStyle(palette),
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    borderColor: palette.primary.text,
    borderRadius: CONTROL_RADIUS,
  },
  position: {minWidth: 56, alignItems: 'center'},
}));
