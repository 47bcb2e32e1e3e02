import { useState } from 'react';
import { View } from 'react-native';

const TOP_CENTER = { x: 0.5, y: 0 };
const BOTTOM_CENTER = { x: 0.5, y: 1 };

/**
 * A CSS gradient line always passes through the centre of the box, so each
 * stop is projected onto that line, in pixels from its midpoint.
 */
const buildGradient = ({ colors, locations, start, end, width, height }) => {
  const deltaX = (end.x - start.x) * width;
  const deltaY = (end.y - start.y) * height;
  const length = Math.hypot(deltaX, deltaY);
  const startOffset =
    ((start.x - 0.5) * width * deltaX + (start.y - 0.5) * height * deltaY) /
    length;
  const stops = colors.map((color, index) => {
    const location = locations?.[index] ?? index / (colors.length - 1);
    return `${color} calc(50% + ${startOffset + location * length}px)`;
  });
  return `linear-gradient(${Math.atan2(deltaX, -deltaY)}rad, ${stops.join()})`;
};

export const CssLinearGradient = ({
  colors,
  locations,
  start = TOP_CENTER,
  end = BOTTOM_CENTER,
  style,
  onLayout,
  ...viewProps
}) => {
  const [size, setSize] = useState(null);
  const handleLayout = event => {
    const { width, height } = event.nativeEvent.layout;
    setSize(width > 0 && height > 0 ? { width, height } : null);
    onLayout?.(event);
  };
  const background = size
    ? {
        backgroundImage: buildGradient({
          colors,
          locations,
          start,
          end,
          ...size,
        }),
      }
    : { backgroundColor: colors[0] };

  return (
    <View {...viewProps} onLayout={handleLayout} style={[style, background]} />
  );
};
