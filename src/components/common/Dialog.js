import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../config/theme';
import { leftToRight } from '../../utils/direction';
import Button from './Button';
import Label from './Label';
import Overlay from './Overlay';
import ScrollArea from './ScrollArea';

/** The question of `useAsk`. */
const Dialog = ({ title, message, choices, cancelLabel = 'Cancel', onAnswer }) => {
  const cancel = useCallback(() => onAnswer(false), [onAnswer]);
  return (
    <Overlay role="alertdialog" label={title} onDismiss={cancel} style={styles.panel}>
      <ScrollArea contentStyle={styles.content}>
        <Label heading={1} size="large">
          {leftToRight(title)}
        </Label>
        {message && <Label>{leftToRight(message)}</Label>}
        <View style={choices.length > 1 ? styles.stacked : styles.sideBySide}>
          {choices.map(({ label, value = true, kind = 'primary' }) => (
            <Button key={label} label={label} kind={kind} onPress={() => onAnswer(value)} />
          ))}
          <Button label={cancelLabel} onPress={cancel} />
        </View>
      </ScrollArea>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  panel: { maxWidth: 440 },
  content: { padding: SPACE.xl, paddingBottom: SPACE.xl },
  sideBySide: { flexDirection: 'row-reverse', flexWrap: 'wrap', gap: SPACE.s },
  stacked: { gap: SPACE.s },
});

export default Dialog;
