import type {TFunction} from 'i18next';
import type {Session} from '../../domain/session';

export function getSessionTitle(
  t: TFunction,
  {mode, level}: Pick<Session, 'mode' | 'level'>,
): string {
  return [t(`common.modes.${mode}`), t(`common.levels.${level}`)].join(
    t('common.separator'),
  );
}
