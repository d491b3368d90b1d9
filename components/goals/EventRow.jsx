import Label from "../ui/Label";
import Row from "../ui/Row";
import Tile from "../ui/Tile";

const TILES = {
  completion: { icon: "star", tone: "star", isSolid: true },
  milestone: { icon: "star", tone: "star" },
  subGoal: { icon: "checkbox-outline", tone: "primary" },
  note: { icon: "chatbubble-outline", tone: "muted" },
  pause: { icon: "pause", tone: "muted" },
  rhythm: { icon: "repeat", tone: "muted" },
  entry: { icon: "book-outline", tone: "muted" },
};

/**
 * A row for something that happened. Its `kind` (see rules/story.js) chooses the icon. `date` is
 * optional, and is already formatted.
 */
const EventRow = ({ kind, date, ...row }) => (
  <Row
    leading={<Tile {...TILES[kind]} />}
    trailing={
      date && (
        <Label kind="detail" tone="muted">
          {date}
        </Label>
      )
    }
    {...row}
  />
);

export default EventRow;
