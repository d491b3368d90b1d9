import { Path } from "react-native-svg";
import { useTheme } from "../providers/contexts";

/** How far the largest mark, a completion's disc, reaches from the centre of its day. */
export const STAR_REACH = 7.5;

const starAt = ({ x, y }, radius) => {
  const corners = Array.from({ length: 10 }, (_, corner) => {
    const angle = (corner * Math.PI) / 5;
    const reach = corner % 2 === 0 ? radius : 0.48 * radius;
    const cornerX = x + reach * Math.sin(angle);
    const cornerY = y - reach * Math.cos(angle);
    return `${cornerX.toFixed(1)} ${cornerY.toFixed(1)}`;
  });
  return `M${corners.join("L")}z`;
};

const discAt = ({ x, y }, radius) => {
  const halfCircle = (across) => `a${radius} ${radius} 0 1 0 ${across} 0`;
  return `M${x - radius} ${y}${halfCircle(2 * radius)}${halfCircle(-2 * radius)}`;
};

const Marks = ({ spots, shapeAt, radius, ...path }) =>
  spots.length > 0 && (
    <Path d={spots.map((spot) => shapeAt(spot, radius)).join("")} {...path} />
  );

/**
 * A landmark is a small outlined star. A milestone is a solid star on a disc of the background's
 * colour, and a completion is a star cut out of a solid disc.
 */
const MapStars = ({ spots }) => {
  const colors = useTheme();
  const spotsOf = (type) => spots.filter((spot) => spot.type === type);
  const finishes = spotsOf("goal_completed");
  const milestones = spotsOf("milestone");
  return (
    <>
      <Marks
        testID="map-landmarks"
        spots={spotsOf("landmark")}
        shapeAt={starAt}
        radius={4.8}
        fill="none"
        stroke={colors.star}
        strokeLinejoin="round"
      />
      <Marks
        spots={milestones}
        shapeAt={discAt}
        radius={6.5}
        fill={colors.ground}
      />
      <Marks
        testID="map-stars"
        spots={milestones}
        shapeAt={starAt}
        radius={6.5}
        fill={colors.star}
      />
      <Marks
        testID="map-finishes"
        spots={finishes}
        shapeAt={discAt}
        radius={STAR_REACH}
        fill={colors.star}
      />
      <Marks
        spots={finishes}
        shapeAt={starAt}
        radius={6}
        fill={colors.ground}
      />
    </>
  );
};

export default MapStars;
