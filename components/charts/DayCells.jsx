import { Path } from "react-native-svg";
import { groupBy } from "../../rules/lists";
import { useTheme } from "../providers/contexts";

// Each shape is drawn with a round pen of this width, which rounds its corners.
const PEN = 3;

// States differ in shape or size as well as in colour. A state with no `tone` takes the map's colour.
const LOOKS = {
  kept: { shape: "full" },
  most: { shape: "full", opacity: 0.66 },
  some: { shape: "small", opacity: 0.36 },
  missed: { shape: "small", tone: "track" },
  paused: { shape: "line", tone: "outline" },
  rest: { shape: "dot", tone: "outline", opacity: 0.6 },
  blank: { shape: "dot", tone: "track" },
};

/** The width and height of each shape. A line is as wide as its column, so paused days join up. */
const sizesOf = ({ width, height }, columnWidth) => ({
  full: [width, height],
  small: [Math.round(0.85 * width), Math.round(0.85 * height)],
  line: [columnWidth + PEN, PEN],
  dot: [PEN, PEN],
});

const pathOf = (cells, [width, height]) => {
  // The pen adds its own width. A path with no length at all might not be drawn.
  const across = Math.max(0.1, width - PEN);
  const down = Math.max(0.1, height - PEN);
  const box = `h${across}v${down}h${-across}z`;
  return cells
    .map(({ x, y }) => `M${x - across / 2} ${y - down / 2}${box}`)
    .join("");
};

/** A map's days, as one SVG path for each state. Each of `cells` is a `state` centred on `x` and `y`. */
const DayCells = ({ cells, cellSize, columnWidth, color }) => {
  const colors = useTheme();
  const sizes = sizesOf(cellSize, columnWidth);
  const byState = groupBy(cells, ({ state }) => state);
  return [...byState].map(([state, stateCells]) => {
    const { shape, tone, opacity } = LOOKS[state];
    const ink = tone ? colors[tone] : color;
    return (
      <Path
        key={state}
        testID={`cells-${state}`}
        d={pathOf(stateCells, sizes[shape])}
        fill={ink}
        stroke={ink}
        strokeWidth={PEN}
        strokeLinejoin="round"
        opacity={opacity}
      />
    );
  });
};

export default DayCells;
