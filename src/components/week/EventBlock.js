import { memo } from 'react';
import { FIXED_COLORS, FONTS, RADIUS } from '../../config/theme';
import { fitText } from '../../domain/week/fitText';
import ConflictBadge, { BADGE_SIZE } from './ConflictBadge';
import { Plate, PlateText } from './Plate';

/** A narrower block has no room for a letter. */
export const THINNEST_TITLED = 11;

const NARROWEST_UPRIGHT = 40;
const NARROWEST_PADDED = 64;
const TITLE_SIZES = [14, 13, 12, 11];
const DETAIL_SIZE = 11;
const BELOW_BADGE = 8;
const BADGE_TOP = BELOW_BADGE - BADGE_SIZE;
const { onFill } = FIXED_COLORS;

const scaled = (textScale) => TITLE_SIZES.map((size) => size * textScale);

/** The title turned to read downwards, with the names if they fit on the same line. */
function sideways({ event, names, width, height, textScale }) {
  const top = event.conflict ? BELOW_BADGE : 3;
  const length = Math.max(1, height - top - 1);
  const fit = (text) => fitText(text, length, width - 1, scaled(textScale));
  const named = `${event.title} · ${names}`;
  const text =
    names && fitText(named, length, 1.5 * DETAIL_SIZE * textScale, scaled(textScale)).isWhole
      ? named
      : event.title;
  const title = fit(text);
  const depth = title.lines * title.lineHeight;
  const box = { left: (width - depth) / 2, top, width: depth, height: length };
  return {
    badge: { top: BADGE_TOP, left: (width - BADGE_SIZE) / 2 },
    content: (
      <PlateText {...title} color={onFill} turnedIn={box}>
        {text}
      </PlateText>
    ),
  };
}

/** The title first; the names and the times get whatever room it leaves. */
function upright({ event, names, times, width, height, textScale }) {
  const paddingLeft = width >= NARROWEST_PADDED ? 5 : 2;
  const paddingTop = height < 30 ? 0 : event.conflict ? BELOW_BADGE - 2 : 3;
  const inner = { width: width - paddingLeft - 1, height: height - paddingTop };
  const title = fitText(event.title, inner.width, inner.height, scaled(textScale));
  const size = DETAIL_SIZE * textScale;
  const details = [names, fitText(times, inner.width, size, [size]).isWhole && times]
    .filter(Boolean)
    .slice(0, Math.floor((inner.height - title.lines * title.lineHeight) / (size + 2)));
  return {
    padding: { paddingLeft, paddingTop },
    badge: { top: BADGE_TOP, right: -1 },
    content: (
      <>
        <PlateText {...title} color={onFill}>
          {event.title}
        </PlateText>
        {details.map((detail) => (
          <PlateText
            key={detail}
            size={size}
            lineHeight={size + 2}
            color={onFill}
            font={FONTS.regular}
          >
            {detail}
          </PlateText>
        ))}
      </>
    ),
  };
}

function faceOf(props) {
  const { width, height, textScale } = props;
  if (width < THINNEST_TITLED) return {};
  return width >= NARROWEST_UPRIGHT * textScale || width > height
    ? upright(props)
    : sideways(props);
}

/** One piece of an event. `names` is given where no column says whose it is. */
const EventBlock = (props) => {
  const { event, label, color, left, top, width, height, position, onPress } = props;
  const { content, padding, badge } = faceOf(props);
  const borderRadius = content && RADIUS.small;
  const style = { left, top, width, height, backgroundColor: color, borderRadius, ...padding };
  return (
    <Plate testID="event-block" label={label} onPress={() => onPress(position)} style={style}>
      {content}
      {event.conflict && <ConflictBadge position={badge} />}
    </Plate>
  );
};

export default memo(EventBlock);
