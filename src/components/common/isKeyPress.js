import { Platform } from 'react-native';
import { PointerType } from 'react-native-gesture-handler';

const KEY_POINTERS = Platform.select({ web: [PointerType.KEY], default: [] });

/**
 * Whether a gesture's event is Space or Enter, which a browser reports as a touch. On a phone the
 * same pointer type means an unknown tool.
 */
export function isKeyPress({ pointerType }) {
  'worklet';
  return KEY_POINTERS.includes(pointerType);
}
