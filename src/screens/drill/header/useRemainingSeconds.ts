import {useLayoutEffect, useState} from 'react';
import {useServices} from '../../../context/ServicesContext';
import {toRemainingSeconds} from '../../../domain/scoring';
import {submitOnTimeout} from '../../../store/clockThunks';
import {useAppSelector} from '../../../store/hooks';
import {selectDeadline} from '../../../store/selectors';
import {useSubmission} from '../useSubmission';

/** Follows the deadline, and submits when it passes. It holds still while the clock is stopped. */
export function useRemainingSeconds(): number {
  const {clock} = useServices();
  const deadline = useAppSelector(selectDeadline);
  const submitBoard = useSubmission(submitOnTimeout);
  const [seconds, setSeconds] = useState(0);

  useLayoutEffect(() => {
    if (deadline === null) {
      return;
    }
    let timerId: ReturnType<typeof setTimeout> | undefined;
    const updateSeconds = (): void => {
      const remainingMs = deadline - clock.getMonotonicTime();
      setSeconds(toRemainingSeconds(remainingMs));
      if (remainingMs > 0) {
        timerId = setTimeout(
          updateSeconds,
          Math.ceil(remainingMs % 1000 || 1000),
        );
      } else {
        submitBoard();
      }
    };
    updateSeconds();
    return () => clearTimeout(timerId);
  }, [clock, deadline, submitBoard]);

  return seconds;
}
