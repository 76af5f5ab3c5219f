import { render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { MESSAGE_ROOM } from '../../config/messages';
import Overlay from './Overlay';

test('a floating panel keeps room for a message above the system’s bottom bar', () => {
  render(
    <SafeAreaInsetsContext value={{ top: 0, left: 0, right: 0, bottom: 48 }}>
      <Overlay label="Panel" onDismiss={() => {}} />
    </SafeAreaInsetsContext>,
  );
  expect(screen.root).toHaveStyle({ paddingBottom: MESSAGE_ROOM + 48 });
});
