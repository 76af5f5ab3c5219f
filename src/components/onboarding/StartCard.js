import { useIsFocused } from '@react-navigation/native';
import { Image, StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../../config/theme';
import { useDismissKey } from '../../hooks/useDismissKey';
import Button from '../common/Button';
import Card from '../common/Card';
import Label from '../common/Label';
import Row from '../common/Row';
import ScrollArea from '../common/ScrollArea';

/** The frame of the screens that come before there is a family. Android's Back is `onBack`. */
const StartCard = ({ title, progress, onBack, children }) => {
  useDismissKey(useIsFocused() && Boolean(onBack), onBack);
  return (
    <ScrollArea contentStyle={styles.page}>
      <Image
        alt="Family Command Center"
        aria-label="Family Command Center"
        source={require('../../../assets/icon.png')}
        style={styles.icon}
      />
      <Card style={styles.card}>
        {onBack && (
          <Row spread>
            <Button iconOnly icon="chevron-back" label="Back" onPress={onBack} />
            <Label size="small" tone="quiet">
              {progress}
            </Label>
          </Row>
        )}
        <Label heading={1} size="title">
          {title}
        </Label>
        {children}
      </Card>
    </ScrollArea>
  );
};

const styles = StyleSheet.create({
  page: { alignItems: 'center', justifyContent: 'center', paddingBottom: 2 * SPACE.xl },
  icon: { width: 72, height: 72, borderRadius: RADIUS.sheet },
  card: { width: '100%', maxWidth: 480, gap: SPACE.l, padding: SPACE.xl },
});

export default StartCard;
