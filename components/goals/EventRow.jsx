import { useLocale } from "../providers/contexts";
import Label from "../ui/Label";
import Row from "../ui/Row";
import Tile from "../ui/Tile";

// A star is told from another by its look alone, so each has a `spoken` name.
const TILES = {
  completion: {
    icon: "star",
    tone: "star",
    look: "solid",
    spoken: "stars.solid",
  },
  milestone: { icon: "star", tone: "star", spoken: "stars.solid" },
  landmark: {
    icon: "star-outline",
    tone: "star",
    look: "bare",
    spoken: "stars.outlined",
  },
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
const EventRow = ({ kind, date, ...row }) => {
  const { t } = useLocale();
  const { spoken, ...tile } = TILES[kind];
  return (
    <Row
      leading={<Tile {...tile} label={spoken && t(spoken)} />}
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
};

export default EventRow;
