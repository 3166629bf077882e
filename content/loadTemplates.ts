import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';
import type {TopicTemplates} from './compileQuestions';
import {TOPICS} from './tables';

const QUESTIONS_DIRECTORY = path.join(__dirname, 'questions');

/** Loads `questions/<topicId>.ts` and no other topic file. */
export function loadTopic(topicId: string): TopicTemplates {
  const topic = TOPICS.find(({id}) => id === topicId);
  if (!topic) {
    throw new Error(
      `Unknown topic id "${topicId}". Expected one of: ${TOPICS.map(({id}) => id).join(', ')}`,
    );
  }
  const filePath = path.join(QUESTIONS_DIRECTORY, `${topicId}.ts`);
  const templates = existsSync(filePath) && require(filePath).default;
  if (!Array.isArray(templates)) {
    throw new Error(
      `${filePath} must exist and default-export an array of templates`,
    );
  }
  return {topic, templates};
}

/** Loads every topic file, in the order of topics.tsv. */
export function loadAllTopics(): TopicTemplates[] {
  const loadedTopics = readdirSync(QUESTIONS_DIRECTORY)
    .filter(fileName => /^[^.]+\.ts$/.test(fileName))
    .map(fileName => loadTopic(path.basename(fileName, '.ts')));
  return TOPICS.flatMap(({id}) =>
    loadedTopics.filter(({topic}) => topic.id === id),
  );
}
