import { CATEGORY_ICONS } from "../../constants/choices";
import Tile from "../ui/Tile";

const GoalTile = ({ goal }) => (
  <Tile icon={CATEGORY_ICONS[goal.category ?? "other"]} color={goal.color} />
);

export default GoalTile;
