// Finding things on the screen that a phone preset has drawn.
import { act, screen, within } from "@testing-library/react-native";

const PATIENCE_MS = 30_000;
const STEP_MS = 50;

/** The app's timers are fake. Its time passes only here, a step at a time, and costs no real time. */
export const finishPendingWork = () =>
  act(() => jest.advanceTimersByTimeAsync(STEP_MS));

export const eventually = async (assertion) => {
  for (let waited = 0; waited < PATIENCE_MS; waited += STEP_MS) {
    try {
      return await assertion();
    } catch {
      await finishPendingWork();
    }
  }
  return assertion();
};

export const isHost = (node) => typeof node.type === "string";
export const ancestors = (node) =>
  node.parent ? [node.parent, ...ancestors(node.parent)] : [];

/** Whether a dialog, another tab or another screen lies over `node`. */
export const isCovered = (node) =>
  ancestors(node).some(
    ({ props, type }) =>
      props.inert ||
      (props.focused === false && "header" in props) ||
      (type === "RNSScreen" && props["aria-hidden"]),
  );

/** A node's text. Icons are glyphs from a font's private range, and are left out. */
export const textOf = (node) => {
  if (typeof node === "string") return node.replace(/[\uE000-\uF8FF]/g, "");
  if (node.type === "TextInput") return node.props.value;
  return node.children.map(textOf).join("");
};

const HIDDEN_TOO = { includeHiddenElements: true };

const findIn = (scope, { id, text, label }) => {
  if (id) return scope.queryAllByTestId(id, HIDDEN_TOO);
  if (text) return scope.queryAllByText(text, HIDDEN_TOO);
  return scope.queryAllByLabelText(label, HIDDEN_TOO);
};

export const locate = ({ within: parent, index, ...query }) => {
  const scopes = parent
    ? screen.queryAllByTestId(parent, HIDDEN_TOO).map(within)
    : [screen];
  const found = scopes
    .flatMap((scope) => findIn(scope, query))
    .filter((node) => !isCovered(node));
  return index === undefined ? found : found.slice(index, index + 1);
};

export const one = (query) =>
  eventually(() => {
    const [node] = locate(query);
    if (!node)
      throw new Error(`Nothing on screen matches ${JSON.stringify(query)}`);
    return node;
  });
