const SHAPE = {
  display: "inline-block",
  width: 6,
  height: 6,
  margin: "1px 0.5px",
  borderRadius: 3,
};

/** In a browser a text inside a text is not free, as it is on a phone. */
const Dot = ({ color }) => (
  <span data-testid="marker-dot" style={{ ...SHAPE, backgroundColor: color }} />
);

export default Dot;
