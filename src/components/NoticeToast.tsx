import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {noticeDismissed} from '../store/appSlice';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {COLUMN_STYLE, CONTROL_RADIUS, PAGE_MARGIN} from '../theme/metrics';
import {createStylesHook} from '../theme/styles';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Row} from './Row';
import {useAlertAnnouncement} from './useAnnouncement';

const NOTICE_DURATION_MS = 5000;

export function NoticeToast(): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const {top} = useSafeAreaInsets();
  const notice = useAppSelector(state => state.app.notice);
  const message = notice
    ? t(`notices.${notice.messageKey}`, {replace: notice.values})
    : '';
  useAlertAnnouncement(message);
  useEffect(() => {
    if (notice) {
      const timerId = setTimeout(
        () => dispatch(noticeDismissed()),
        NOTICE_DURATION_MS,
      );
      return () => clearTimeout(timerId);
    }
  }, [dispatch, notice]);

  return (
    notice && (
      <View style={[styles.layer, {top}]}>
        <Row
          testID="notice"
          role="alert"
          style={[styles.toast, notice.isError && styles.errorToast]}>
          <Icon
            name={notice.isError ? 'alert-circle' : 'information'}
            color="onFill"
            size={20}
          />
          <AppText color="onFill" style={styles.message}>
            {message}
          </AppText>
        </Row>
      </View>
    )
  );
}

const useStyles = createStylesHook(palette => ({
  layer: {
    position: 'absolute',
    left: PAGE_MARGIN,
    right: PAGE_MARGIN,
    marginTop: 4,
    pointerEvents: 'none',
  },
  toast: {
    ...COLUMN_STYLE,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: palette.neutralFill,
    boxShadow: `0 2px 8px ${palette.shadow}`,
  },
  errorToast: {backgroundColor: palette.errorFill},
  message: {flex: 1},
}));
