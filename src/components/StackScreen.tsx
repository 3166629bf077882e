import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from './IconButton';
import {HeaderTitle, StackHeader} from './StackHeader';

interface StackScreenProps extends PropsWithChildren {
  readonly title: string;
}

/** Fills the window and keeps its children clear of the home bar. */
export function ScreenFrame({children}: PropsWithChildren): ReactElement {
  const {bottom} = useSafeAreaInsets();
  return (
    <View style={[styles.frame, {paddingBottom: bottom}]}>{children}</View>
  );
}

/** A screen with the blue header and a back button. */
export function StackScreen({title, children}: StackScreenProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenFrame>
      <StackHeader>
        <IconButton
          testID="navigate-back"
          icon="arrow-left"
          color="onFill"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        <HeaderTitle>{title}</HeaderTitle>
      </StackHeader>
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({frame: {flex: 1}});
