import type {Mode} from '../domain/session';
import type {IconName} from './Icon';

export const MODE_ICONS: Readonly<Record<Mode, IconName>> = {
  standard: 'pencil',
  timeAttack: 'timer-outline',
  weakness: 'target',
  single: 'card-text-outline',
  mockExam: 'file-document-edit-outline',
  dailyReview: 'calendar-check',
};
