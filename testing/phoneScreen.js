// Finding things on the screen that a phone preset has drawn.
import { act, screen, waitFor, within } from "@testing-library/react-native";

export const eventually = (assertion) =>
  waitFor(assertion, {
    timeout: 30_000,
    interval: 20,
    onTimeout: (error) => error,
  });
export const finishPendingWork = () =>
  act(() => new Promise((resolve) => setTimeout(resolve, 10)));

export const isHost = (node) => typeof node.type === "string";
export const ancestors = (node) =>
  node.parent ? [node.parent, ...ancestors(node.parent)] : [];

// Icons and markers are hidden from screen readers but in view. Covered screens are neither.
export const isCovered = (node) =>
  ancestors(node).some(
    ({ props, type }) =>
      props.inert ||
      (props.focused === false && "header" in props) ||
      (type === "RNSScreen" && props["aria-hidden"]),
  );

export const textOf = (node) =>
  typeof node === "string"
    ? node.replace(/[\uE000-\uF8FF]/g, "")
    : (node.props.value ?? node.children.map(textOf).join(""));

export const locate = ({ id, text, label, within: parent, index }) => {
  const all = { includeHiddenElements: true };
  const scopes = parent
    ? screen.queryAllByTestId(parent, all).map(within)
    : [screen];
  const found = scopes
    .flatMap((scope) =>
      id
        ? scope.queryAllByTestId(id, all)
        : text
          ? scope.queryAllByText(text, all)
          : scope.queryAllByLabelText(label, all),
    )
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
