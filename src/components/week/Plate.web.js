// The week's drawing primitives as bare elements. A week has up to thousands of them, and
// react-native-web's View and Text cost several times as much to create. Styles must therefore
// keep to properties that React Native and CSS spell alike.
import { FONTS } from '../../config/theme';
import './Plate.css';

export const Plate = ({ style, label, onPress, testID, children }) =>
  onPress ? (
    <button
      type="button"
      className="plate"
      aria-label={label}
      data-testid={testID}
      onClick={onPress}
      style={style}
    >
      {children}
    </button>
  ) : (
    <span className="plate" data-testid={testID} style={style}>
      {children}
    </span>
  );

export const PlateText = ({
  size,
  lineHeight,
  color,
  font = FONTS.bold,
  lines = 1,
  centered,
  children,
}) => (
  <span
    className={lines > 1 ? 'plate-lines' : 'plate-line'}
    style={{
      color,
      font: `${size}px/${lineHeight}px ${font}`,
      textAlign: centered ? 'center' : undefined,
      WebkitLineClamp: lines > 1 ? lines : undefined,
    }}
  >
    {children}
  </span>
);
