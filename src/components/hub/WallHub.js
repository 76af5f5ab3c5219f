import { Platform, StyleSheet } from 'react-native';
import { useHub } from './useHub';
import { InputContext } from '../../hooks/useIdle';
import Inert from '../common/Inert';
import HubCover from './HubCover';

const INPUT_EVENTS = Platform.select({
  web: ['onPointerDown', 'onTouchMove', 'onWheel', 'onKeyDownCapture'],
  default: ['onTouchStart', 'onTouchMove'],
});

/** Watches for input anywhere in its children, and covers them while the hub rests. */
const WallHub = ({ children }) => {
  const { noteInput, ...hub } = useHub();
  const listeners = Object.fromEntries(INPUT_EVENTS.map((name) => [name, noteInput]));
  return (
    <InputContext value={noteInput}>
      <Inert when={hub.isNight} style={styles.fill} {...listeners}>
        {children}
      </Inert>
      <HubCover {...hub} onWake={noteInput} />
    </InputContext>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });

export default WallHub;
