import * as v from 'valibot';
import {
  QuestionSchema,
  TopicSchema,
  type Edition,
  type Question,
  type Topic,
} from './content';
import {ContentIdSchema} from './primitives';

/** syllabus-2027.json: how the 2027 edition differs from the 2022 edition. */
export const SyllabusRevisionSchema = v.object({
  removedQuestionIds: v.array(ContentIdSchema),
  addedQuestions: v.array(QuestionSchema),
  renamedTopics: v.array(v.omit(TopicSchema, ['level'])),
});
export type SyllabusRevision = v.InferOutput<typeof SyllabusRevisionSchema>;

export interface Syllabus {
  readonly questions: readonly Question[];
  readonly topics: readonly Topic[];
}

/** An added question follows the other questions of its topic. */
function applyRevision(
  syllabus: Syllabus,
  revision: SyllabusRevision,
): Syllabus {
  const questions = [
    ...syllabus.questions.filter(
      ({id}) => !revision.removedQuestionIds.includes(id),
    ),
    ...revision.addedQuestions,
  ];
  return {
    questions: syllabus.topics.flatMap(({id}) =>
      questions.filter(({topic}) => topic === id),
    ),
    topics: syllabus.topics.map(topic => ({
      ...topic,
      ...revision.renamedTopics.find(({id}) => id === topic.id),
    })),
  };
}

export function createEditions(
  syllabus2022: Syllabus,
  revision2027: SyllabusRevision,
): Record<Edition, Syllabus> {
  return {2022: syllabus2022, 2027: applyRevision(syllabus2022, revision2027)};
}
