import Svg, { Path } from "react-native-svg";
import { useLocale, useTheme } from "../providers/contexts";

const ROUNDING = 3;
const OVERFLOWING = { overflow: "visible", flexShrink: 0 };

// The share of a cell that each state fills, so that states differ by more than colour.
const LOOKS = {
  kept: { size: 1 },
  most: { size: 1, opacity: 0.66 },
  some: { size: 0.85, opacity: 0.36 },
  missed: { size: 0.85, tone: "track" },
  rest: { size: 0, tone: "outline", opacity: 0.6 },
  blank: { size: 0.9, tone: "track", isHollow: true },
};

/**
 * Days as a grid of cells that runs the way the language does, in one path for each state.
 * `rows` are lists of states, and `children(centreOf)` draws on top. It stretches to `width`.
 */
const DayCells = ({ rows, columns, step, cell, color, width, children }) => {
  const colors = useTheme();
  const { rtl } = useLocale();
  const centreOf = (row, column) => [
    ((rtl ? columns - 1 - column : column) + 0.5) * step.x,
    (row + 0.5) * step.y,
  ];

  // A filled cell is drawn small and outlined, which rounds its corners.
  const paths = {};
  rows.forEach((states, row) =>
    states.forEach((state, column) => {
      const { size, isHollow } = LOOKS[state];
      const [across, down] = [cell.x, cell.y].map((side) =>
        Math.max(0.1, Math.round(side * size) - (isHollow ? 1 : ROUNDING)),
      );
      const [x, y] = centreOf(row, column);
      paths[state] =
        `${paths[state] ?? ""}M${x - across / 2} ${y - down / 2}h${across}v${down}h${-across}z`;
    }),
  );

  return (
    <Svg
      aria-hidden
      viewBox={`0 0 ${columns * step.x} ${rows.length * step.y}`}
      preserveAspectRatio="none"
      height={rows.length * step.y}
      width={width ?? columns * step.x}
      style={OVERFLOWING}
    >
      {Object.entries(paths).map(([state, d]) => {
        const { tone, opacity, isHollow } = LOOKS[state];
        const ink = colors[tone] ?? color;
        return (
          <Path
            key={state}
            testID={`cells-${state}`}
            d={d}
            fill={isHollow ? "none" : ink}
            stroke={ink}
            strokeWidth={isHollow ? 0.8 : ROUNDING}
            strokeLinejoin="round"
            opacity={opacity}
          />
        );
      })}
      {children?.(centreOf)}
    </Svg>
  );
};

export default DayCells;
