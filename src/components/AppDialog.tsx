import {Dialog} from '@rneui/themed';
import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {createStylesHook, getSurfaceStyle} from '../theme/styles';
import {AppButton} from './AppButton';
import {AppText} from './AppText';
import {Row} from './Row';

interface AppDialogProps extends PropsWithChildren {
  readonly title: string;
  readonly cancelTitle?: string;
  /** Also handles the Android back button. Without it the dialog cannot be dismissed. */
  readonly onCancel?: () => void;
  readonly confirmAction?: {
    readonly title: string;
    readonly onPress: () => void;
    readonly variant?: 'solid' | 'destructive';
    readonly disabled?: boolean;
  };
}

/** The backdrop ignores presses, so the second tap of a double tap cannot dismiss a dialog. */
const BACKDROP_PROPS = {disabled: true, accessible: false};

/** Visible while it is mounted. */
export function AppDialog({
  title,
  cancelTitle,
  onCancel,
  confirmAction,
  children,
}: AppDialogProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Dialog
      isVisible
      aria-label={title}
      onBackdropPress={onCancel}
      pressableProps={BACKDROP_PROPS}
      backdropStyle={styles.backdrop}
      overlayStyle={styles.dialog}>
      <AppText role="heading" size="title" isBold isCentered>
        {title}
      </AppText>
      <ScrollView style={styles.body} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {onCancel && (
        <Row>
          <AppButton
            testID="dialog-cancel"
            variant="outline"
            flex={1}
            title={cancelTitle ?? t('common.cancel')}
            onPress={onCancel}
          />
          {confirmAction && (
            <AppButton testID="dialog-confirm" flex={1} {...confirmAction} />
          )}
        </Row>
      )}
    </Dialog>
  );
}

const useStyles = createStylesHook(palette => ({
  backdrop: {backgroundColor: palette.backdrop},
  dialog: {
    ...getSurfaceStyle(palette),
    width: '92%',
    maxWidth: 400,
    maxHeight: '88%',
    padding: 18,
    gap: 14,
  },
  body: {flexGrow: 0},
  content: {gap: 8},
}));
