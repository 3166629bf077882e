import type {Edition} from '../src/domain/content';
import type {QuestionTemplate} from './template';

export function isInEdition(
  template: QuestionTemplate,
  edition: Edition,
): boolean {
  return edition === '2022' ? !template.replaces : !template.isRemovedIn2027;
}
