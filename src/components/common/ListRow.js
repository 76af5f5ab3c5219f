import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, TOUCH_SIZE } from '../../config/theme';
import { leftToRight } from '../../utils/direction';
import Icon from './Icon';
import Label from './Label';
import Tap from './Tap';

const CHEVRON = <Icon name="chevron-forward" tone="quiet" />;

const Words = memo(function Words({ label, detail }) {
  return (
    <View style={styles.text}>
      <Label>{label}</Label>
      {Boolean(detail) && (
        <Label size="small" tone="quiet">
          {leftToRight(detail)}
        </Label>
      )}
    </View>
  );
});

/** A tappable line with a label and a `detail`, between a `leading` and a `trailing` element. */
const ListRow = ({ label, detail, leading, trailing = CHEVRON, style, ...props }) => (
  <Tap aria-label={detail ? `${label}, ${detail}` : label} style={[styles.row, style]} {...props}>
    {leading}
    <Words label={label} detail={detail} />
    {trailing}
  </Tap>
);

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingVertical: SPACE.xs,
  },
  text: { flex: 1 },
});

export default ListRow;
