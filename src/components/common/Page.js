import { StyleSheet } from 'react-native';
import { READING_WIDTH, SPACE } from '../../config/theme';
import Label from './Label';
import Row from './Row';
import ScrollArea from './ScrollArea';

/**
 * A scrolling screen with a title and its `actions`, which stay in view if it `pinsTitle`. A
 * `narrow` one keeps to a reading width.
 */
const Page = ({ title, actions, narrow, pinsTitle, children, ...scrolling }) => {
  const header = (
    <Row wrap spread style={pinsTitle && styles.pinned}>
      <Label heading={1} size="title" style={styles.title}>
        {title}
      </Label>
      {actions && (
        <Row wrap style={styles.title}>
          {actions}
        </Row>
      )}
    </Row>
  );
  return (
    <>
      {pinsTitle && header}
      <ScrollArea contentStyle={narrow && styles.narrow} {...scrolling}>
        {!pinsTitle && header}
        {children}
      </ScrollArea>
    </>
  );
};

const styles = StyleSheet.create({
  narrow: { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' },
  pinned: { padding: SPACE.l, paddingBottom: SPACE.s },
  title: { flexShrink: 1 },
});

export default Page;
