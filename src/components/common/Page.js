import { StyleSheet } from 'react-native';
import { READING_WIDTH } from '../../config/theme';
import Label from './Label';
import Row from './Row';
import ScrollArea from './ScrollArea';

/** A scrolling screen with a title and its `actions`. A `narrow` one keeps to a reading width. */
const Page = ({ title, actions, narrow, children, ...scrolling }) => (
  <ScrollArea contentStyle={narrow && styles.narrow} {...scrolling}>
    <Row wrap spread>
      <Label heading={1} size="title" style={styles.title}>
        {title}
      </Label>
      {actions && (
        <Row wrap style={styles.title}>
          {actions}
        </Row>
      )}
    </Row>
    {children}
  </ScrollArea>
);

const styles = StyleSheet.create({
  narrow: { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' },
  title: { flexShrink: 1 },
});

export default Page;
