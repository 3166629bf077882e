import {Dialog} from '@rneui/themed';
import type {Component, PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, ScrollView, type ModalProps} from 'react-native';
import {createStylesHook, getSurfaceStyle} from '../theme/styles';
import {AppButton} from './AppButton';
import {AppText} from './AppText';
import {TapBlocker} from './DoubleTapGuard';
import {Row} from './Row';

interface AppDialogProps extends PropsWithChildren {
  readonly title: string;
  /** The children span the dialog's whole width, which fits 7 touch targets at 320 px. */
  readonly isFullBleed?: boolean;
  readonly cancelTitle?: string;
  /** Also handles the Android back button. Without it the dialog cannot be dismissed. */
  readonly onCancel?: () => void;
  /** Called when the platform has finished presenting the dialog. */
  readonly onShow?: () => void;
  readonly confirmAction?: {
    readonly title: string;
    readonly onPress: () => void;
    readonly variant?: 'solid' | 'destructive';
    readonly disabled?: boolean;
  };
}

export const DIALOG_PADDING = 18;

/**
 * The backdrop ignores presses, so the second tap of a double tap cannot dismiss
 * a dialog. In a browser, `inert` also keeps the keyboard focus off it.
 */
const BACKDROP_PROPS = {disabled: true, accessible: false, inert: true};

/** An iOS modal defaults to portrait, also on a tablet. Info.plist keeps phones in portrait. */
const SUPPORTED_ORIENTATIONS: ModalProps['supportedOrientations'] = [
  'portrait',
  'portrait-upside-down',
  'landscape',
];

function GuardedModal({children, ...props}: ModalProps): ReactElement {
  return (
    <Modal {...props}>
      {children}
      <TapBlocker screenKey={props['aria-label'] ?? ''} />
    </Modal>
  );
}

/** Visible while it is mounted. */
export function AppDialog({
  title,
  isFullBleed = false,
  cancelTitle,
  onCancel,
  onShow,
  confirmAction,
  children,
}: AppDialogProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Dialog
      isVisible
      // RNEUI types this prop as a class, but renders any component.
      ModalComponent={GuardedModal as unknown as typeof Component}
      aria-label={title}
      onBackdropPress={onCancel}
      onShow={onShow}
      supportedOrientations={SUPPORTED_ORIENTATIONS}
      pressableProps={BACKDROP_PROPS}
      backdropStyle={styles.backdrop}
      overlayStyle={[styles.dialog, isFullBleed && styles.fullBleedDialog]}>
      <AppText role="heading" size="title" isBold isCentered>
        {title}
      </AppText>
      <ScrollView
        style={[styles.body, isFullBleed && styles.fullBleedBody]}
        contentContainerStyle={styles.content}>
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
    padding: DIALOG_PADDING,
    gap: 14,
  },
  fullBleedDialog: {width: '97%', maxWidth: 360},
  body: {flexGrow: 0},
  fullBleedBody: {marginHorizontal: -DIALOG_PADDING},
  content: {gap: 8},
}));
