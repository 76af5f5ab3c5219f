import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MESSAGE_ROOM } from '../../config/messages';
import { READING_WIDTH, SPACE } from '../../config/theme';
import { useOfferWithdrawn } from '../../hooks/useFeedback';
import { themedStyles, useIsTablet } from '../../hooks/useTheme';
import { useSaveError } from '../../hooks/useMakeRoom';
import Button from './Button';
import Label from './Label';
import Notice from './Notice';
import Overlay from './Overlay';
import Row from './Row';
import ScrollArea from './ScrollArea';
import Toast from './Toast';
import { FaultyFieldsContext, useProblemScroll } from './useProblemScroll';

/** Apart from the sheet, so that opening and closing do not draw the sheet's contents again. */
const ScreenOverlay = (props) => <Overlay isActive={useIsFocused()} {...props} />;

/**
 * The frame of a modal screen. `action` holds the main button's props; it and the `error` stay in
 * view above the keyboard. With `scrolls={false}` the child is a list that scrolls by itself.
 * A `footer` stays in view below what scrolls. One that `isWide` has room for two columns.
 */
const Sheet = ({
  title,
  action,
  error: givenError,
  errorAction,
  footer,
  isWide,
  scrolls = true,
  fitsContent = scrolls,
  children,
}) => {
  const styles = useStyles();
  const { goBack } = useNavigation();
  const isTablet = useIsTablet();
  const { bottom } = useSafeAreaInsets();
  const { error, makeRoom } = useSaveError(givenError);
  const inset = isTablet ? 0 : bottom;
  const { scrollRef, faultyFields, noteAttempt } = useProblemScroll();
  useOfferWithdrawn();

  function act() {
    action.onPress();
    noteAttempt();
  }

  return (
    <ScreenOverlay
      label={title}
      fills={!isTablet}
      onDismiss={goBack}
      style={[styles.panel, isWide && styles.wide, !fitsContent && styles.tall]}
    >
      <Row style={styles.header}>
        <Button iconOnly icon="close" label="Close" onPress={() => goBack()} />
        <Label heading={1} size="large" numberOfLines={2} style={styles.title}>
          {title}
        </Label>
        {action && <Button kind="primary" style={styles.action} {...action} onPress={act} />}
      </Row>
      {error && (
        <Notice message={error.message} action={errorAction ?? makeRoom} style={styles.error} />
      )}
      <View style={isTablet && fitsContent ? styles.fittedBody : styles.body}>
        {scrolls ? (
          <ScrollArea
            ref={scrollRef}
            contentStyle={{ paddingBottom: isTablet ? SPACE.l : MESSAGE_ROOM + inset }}
          >
            <FaultyFieldsContext value={faultyFields}>{children}</FaultyFieldsContext>
          </ScrollArea>
        ) : (
          children
        )}
        {!isTablet && <Toast inset={footer ? 0 : inset} />}
      </View>
      {footer && <View style={{ paddingBottom: inset }}>{footer}</View>}
      {isTablet && <Toast style={styles.belowPanel} />}
    </ScreenOverlay>
  );
};

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    panel: { maxWidth: READING_WIDTH },
    wide: { maxWidth: 960 },
    tall: { height: '100%' },
    body: { flex: 1 },
    fittedBody: { flexShrink: 1 },
    belowPanel: { bottom: -MESSAGE_ROOM },
    header: {
      gap: SPACE.m,
      paddingHorizontal: SPACE.l,
      paddingVertical: SPACE.m,
      borderBottomWidth: 1,
      borderColor: colors.line,
    },
    title: { flex: 1, minWidth: 0 },
    action: { maxWidth: '42%' },
    error: { marginHorizontal: SPACE.l, marginTop: SPACE.m },
  }),
);

export default Sheet;
