import accounts from '../assets/content/accounts.json';
import questions from '../assets/content/questions.json';
import syllabus2027 from '../assets/content/syllabus-2027.json';
import topics from '../assets/content/topics.json';
import variants from '../assets/content/variants.json';
import type {ContentAssets} from './questionBank';

export const bundledContent: ContentAssets = {
  questions,
  topics,
  syllabus2027,
  variants,
  accounts,
};
