import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import type {Question} from '../../domain/content';
import type {Difference} from '../../domain/differences';
import type {JournalLine} from '../../domain/journal';
import {AppText} from '../AppText';
import {SectionCard} from '../SectionCard';
import {describeDifference} from './describeDifference';

interface DifferencesCardProps {
  readonly question: Question;
  readonly userLines: readonly JournalLine[];
  readonly differences: readonly Difference[];
}

export function DifferencesCard({
  question,
  userLines,
  differences,
}: DifferencesCardProps): ReactElement {
  const {t} = useTranslation();
  const {questionBank} = useServices();
  const descriptions = differences.map(difference =>
    describeDifference(difference, {t, question, questionBank, userLines}),
  );
  const notes = descriptions.map(({note}) => note);
  return (
    <SectionCard
      testID="differences"
      icon="alert-circle-outline"
      titleColor="error"
      title={t('feedback.differencesTitle')}>
      {descriptions.map(({heading, note}, index) => (
        <View key={index}>
          <AppText isBold>{heading}</AppText>
          {/* A card used on two lines is explained once, after the last. */}
          {note !== undefined && notes.lastIndexOf(note) === index && (
            <AppText>{note}</AppText>
          )}
        </View>
      ))}
    </SectionCard>
  );
}
