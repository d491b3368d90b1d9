import { useTheme } from "../providers/contexts";
import Tile from "../ui/Tile";

const StarTile = () => <Tile icon="star" color={useTheme().star} />;

export default StarTile;
