import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Label from '../common/Label';
import Row from '../common/Row';

/**
 * A card on Today that opens its `tab`, which `onOpen` can first turn to what the card shows.
 * `summary` is its content in words, for screen readers.
 */
const TodayCard = ({ tab, icon, title, summary, onOpen, children }) => {
  const { navigate } = useNavigation();

  function open() {
    onOpen?.();
    navigate(tab);
  }

  return (
    <Card aria-label={`${title}: ${summary}`} onPress={open} style={styles.card}>
      <Row>
        <Icon name={icon} size={22} tone="accent" />
        <Label bold size="large" tone="quiet" style={styles.title}>
          {title}
        </Label>
        <Icon name="chevron-forward" tone="quiet" />
      </Row>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({ card: { flexGrow: 1, gap: 8 }, title: { flex: 1 } });

export default TodayCard;
