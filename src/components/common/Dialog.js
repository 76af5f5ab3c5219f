import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../config/theme';
import Button from './Button';
import Label from './Label';
import Overlay from './Overlay';
import Row from './Row';
import ScrollArea from './ScrollArea';

/** The question of `useAsk`. */
const Dialog = ({ title, message, choices, cancelLabel = 'Cancel', onAnswer }) => {
  const cancel = useCallback(() => onAnswer(false), [onAnswer]);
  return (
    <Overlay role="alertdialog" label={title} onDismiss={cancel} style={styles.panel}>
      <ScrollArea contentStyle={styles.content}>
        <Label heading={1} size="large">
          {title}
        </Label>
        {message && <Label>{message}</Label>}
        <Row wrap style={styles.buttons}>
          <Button label={cancelLabel} onPress={cancel} />
          {choices.map(({ label, value = true, kind = 'primary' }) => (
            <Button key={label} label={label} kind={kind} onPress={() => onAnswer(value)} />
          ))}
        </Row>
      </ScrollArea>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  panel: { maxWidth: 440 },
  content: { padding: SPACE.xl },
  buttons: { justifyContent: 'flex-end' },
});

export default Dialog;
