import { FIXED_COLORS } from '../../config/theme';
import { Plate } from './Plate';
import PlateIcon from './PlateIcon';

export const BADGE_SIZE = 18;

const CAP = { position: 'static', height: 4, backgroundColor: FIXED_COLORS.badge };

const DISC = {
  width: BADGE_SIZE,
  height: BADGE_SIZE,
  borderRadius: BADGE_SIZE / 2,
  backgroundColor: FIXED_COLORS.badge,
};

/** The warning on a block, placed by `position`. Without one it is a cap, for a mere sliver. */
const ConflictBadge = ({ position }) =>
  position ? (
    <PlateIcon
      testID="conflict-badge"
      name="warning"
      size={12}
      height={BADGE_SIZE - 1}
      color={FIXED_COLORS.onBadge}
      box={{ ...DISC, ...position }}
    />
  ) : (
    <Plate testID="conflict-badge" style={CAP} />
  );

export default ConflictBadge;
