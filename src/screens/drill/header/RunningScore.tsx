import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PopIn} from '../../../components/PopIn';
import {HeaderText} from '../../../components/StackHeader';
import {useFocusedSelector} from '../../../context/useFocusedSelector';
import {countCombo} from '../../../domain/session';
import {selectRun} from '../../../store/selectors';
import {formatNumber} from '../../../utils/format';

export function RunningScore(): ReactElement {
  const {t} = useTranslation();
  const run = useFocusedSelector(selectRun);
  const combo = countCombo(run?.attempts ?? []);
  return (
    <View style={styles.container}>
      <HeaderText testID="running-score" size="large" style={styles.score}>
        {t('common.points', {points: formatNumber(run?.session.score)})}
      </HeaderText>
      <PopIn key={combo}>
        <HeaderText testID="running-combo" size="caption" style={styles.combo}>
          {t('common.combo', {combo})}
        </HeaderText>
      </PopIn>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'flex-end'},
  score: {lineHeight: 20},
  combo: {lineHeight: 16},
});
