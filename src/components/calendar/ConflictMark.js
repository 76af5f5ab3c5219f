import ConflictBadge from '../week/ConflictBadge';

/** The week's badge, at a size that reads across a room. */
const ConflictMark = ({ style }) => (
  <ConflictBadge testID="conflict-mark" size={26} style={style} />
);

export default ConflictMark;
