import { useMemo, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { InputContext, StayingContext } from '../../hooks/useIdle';
import Inert from '../common/Inert';
import HubCover from './HubCover';
import { useHub } from './useHub';
import { HubStateContext } from './useHubState';

const INPUT_EVENTS = Platform.select({
  web: ['onPointerDown', 'onTouchMove', 'onWheel', 'onKeyDownCapture'],
  default: ['onTouchStart', 'onTouchMove'],
});

/** Watches for input anywhere in its children, and covers them while the hub rests. */
const WallHub = ({ children }) => {
  const { noteInput, isIdle, isNight, ...dimming } = useHub();
  const [staying] = useState(() => new Set());
  const hubState = useMemo(() => ({ isIdle, isNight }), [isIdle, isNight]);
  const listeners = Object.fromEntries(INPUT_EVENTS.map((name) => [name, noteInput]));
  return (
    <InputContext value={noteInput}>
      <Inert when={isNight} style={styles.fill} {...listeners}>
        <HubStateContext value={hubState}>
          <StayingContext value={staying}>{children}</StayingContext>
        </HubStateContext>
      </Inert>
      <HubCover {...dimming} isNight={isNight} onWake={noteInput} />
    </InputContext>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });

export default WallHub;
