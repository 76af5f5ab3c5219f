import { Linking } from 'react-native';
import { useSelector } from 'react-redux';
import { useAttempt } from '../../hooks/useFeedback';
import { requestAccess, selectAccess } from '../../redux/slices/access/accessSlice';
import Button from './Button';
import Card from './Card';
import EmptyState from './EmptyState';

const TEXTS = {
  event: {
    icon: 'calendar-outline',
    title: 'Calendar access is needed',
    message:
      'The week is drawn from the calendars on this device, which takes full access. Only the calendars that you choose are read, and nothing is sent anywhere.',
  },
  reminder: {
    icon: 'cart-outline',
    title: 'Reminders access is needed',
    message:
      'Shopping lists are Reminders lists. Only the lists that you choose are read, and nothing is sent anywhere.',
  },
};

/**
 * Explains a missing permission. `kind` is "event" or "reminder". While the system would still
 * prompt, the card offers to ask, unless the screen has its own button for that.
 */
const PermissionCard = ({ kind, offersToAsk = true }) => {
  const attempt = useAttempt();
  const access = useSelector((state) => selectAccess(state, kind));
  return (
    <Card>
      <EmptyState {...TEXTS[kind]}>
        {offersToAsk && access !== 'denied' && (
          <Button
            kind="primary"
            label="Allow access"
            onPress={() => attempt(requestAccess(kind))}
          />
        )}
        <Button
          label="Open system settings"
          onPress={() => attempt(() => Linking.openSettings())}
        />
      </EmptyState>
    </Card>
  );
};

export default PermissionCard;
