import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {PopIn} from '../../../components/PopIn';
import {HeaderText} from '../../../components/StackHeader';
import {createStylesHook} from '../../../theme/styles';
import {formatDuration} from '../../../utils/format';
import {useRemainingSeconds} from './useRemainingSeconds';

export const URGENT_SECONDS = {question: 5, session: 60};

interface CountdownProps {
  readonly scope: keyof typeof URGENT_SECONDS;
}

/** The only component that a tick re-renders. */
export function Countdown({scope}: CountdownProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const seconds = useRemainingSeconds();
  const time = scope === 'question' ? String(seconds) : formatDuration(seconds);
  const isUrgent = seconds <= URGENT_SECONDS[scope];
  const text = (
    <HeaderText testID="countdown" allowFontScaling={false} style={styles.time}>
      {time}
    </HeaderText>
  );
  return (
    <View
      accessible
      role="timer"
      aria-label={t('drill.remainingTime', {time})}
      style={[styles.timer, isUrgent && styles.urgentTimer]}>
      <Icon
        name={isUrgent ? 'timer-alert-outline' : 'timer-outline'}
        color="onFill"
        size={22}
      />
      {seconds > 0 && seconds <= URGENT_SECONDS.question ? (
        <PopIn key={seconds}>{text}</PopIn>
      ) : (
        text
      )}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  timer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 6,
    borderRadius: 18,
  },
  urgentTimer: {backgroundColor: palette.errorFill},
  time: {
    minWidth: 28,
    fontSize: 22,
    lineHeight: 32,
    paddingBottom: 2,
    textAlign: 'center',
  },
}));
