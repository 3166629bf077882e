import {useMemo} from 'react';
import {useServices} from '../../context/ServicesContext';
import type {Question} from '../../domain/content';
import {useAppSelector} from '../../store/hooks';

/** The question on the board, with its account cards in this attempt's order. */
export function useOpenQuestion(): Question | null {
  const {questionBank} = useServices();
  const item = useAppSelector(state => state.board.item);
  return useMemo(
    () =>
      item && {
        ...questionBank.getVariant(item.questionId, item.variantIndex),
        accountChoices: item.accountOrder,
      },
    [item, questionBank],
  );
}
