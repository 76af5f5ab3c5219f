import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../config/theme';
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
          {problem}
        </Label>
      )}
      {!problem && hint && (
        <Label size="small" tone="quiet">
          {hint}
        </Label>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ field: { gap: SPACE.xs + 2 } });

export default Field;
