import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../config/theme';
import { leftToRight } from '../../utils/direction';
import Label from './Label';
import { useFaultyField } from './useProblemScroll';

/** A control with its label above, and its problem or a hint below. */
const Field = ({ label, hint, problem, style, children }) => {
  const ref = useFaultyField(Boolean(problem));
  return (
    <View ref={ref} collapsable={false} style={[styles.field, style]}>
      {label && (
        <Label bold size="small" tone="quiet">
          {label}
        </Label>
      )}
      {children}
      {problem && (
        <Label role="alert" bold size="small" tone="warning">
          {leftToRight(problem)}
        </Label>
      )}
      {!problem && hint && (
        <Label size="small" tone="quiet">
          {leftToRight(hint)}
        </Label>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ field: { gap: SPACE.xs + 2 } });

export default Field;
