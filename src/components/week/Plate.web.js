// The week's drawing primitives as bare elements. A week has up to thousands of them, and
// react-native-web's View and Text cost several times as much to create. Styles must therefore
// keep to properties that React Native and CSS spell alike.
import { FONTS } from '../../config/theme';
import { dimWhilePressed } from '../common/dimWhilePressed';
import './Plate.css';

export const Plate = ({ style, label, onPress, testID, children }) =>
  onPress ? (
    <button
      type="button"
      className="plate"
      aria-label={label}
      data-testid={testID}
      onClick={onPress}
      onPointerDown={dimWhilePressed}
      style={style}
    >
      {children}
    </button>
  ) : (
    <span className="plate" data-testid={testID} style={style}>
      {children}
    </span>
  );

// Each clip and each transform costs a browser time on every frame, so text that is whole is not
// clipped, and sideways text is written downwards instead of being rotated.
export const PlateText = (props) => {
  const {
    size,
    lineHeight,
    color,
    font = FONTS.bold,
    lines = 1,
    isWhole,
    centered,
    box,
    turnedIn,
  } = props;
  const style = { color, font: `${size}px/${lineHeight}px ${font}`, ...box, ...turnedIn };
  let className = `plate-text ${lines > 1 ? 'lines' : 'line'}`;
  if (!isWhole) className += ' cut';
  if (!isWhole && lines > 1) style.WebkitLineClamp = lines;
  if (centered) className += ' centered';
  if (box) className += ' placed';
  if (turnedIn) className += ' placed turned';
  return (
    <span className={className} data-testid={props.testID} style={style}>
      {props.children}
    </span>
  );
};
