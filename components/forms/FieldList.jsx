import { createContext, useEffect, useState } from "react";
import { ScrollView } from "react-native";
import { scrollIntoView } from "./scrollIntoView";
import { useRevealInput } from "./useRevealInput";

/** A Field keeps its view in `problemViews` for as long as it has a problem. */
export const FieldListContext = createContext({
  attempts: 0,
  problemViews: new Set(),
});

/**
 * The scrolling fields of a screen or a dialog. `attempts` counts the Saves that were refused.
 * Each time it rises, the list scrolls to the first Field that has a problem.
 */
const FieldList = ({ attempts, children, ...rest }) => {
  const scroller = useRevealInput();
  const [problemViews] = useState(() => new Set());

  useEffect(() => {
    if (!attempts) return;
    const [first] = [...problemViews]
      .map((view) => view.getBoundingClientRect())
      .sort((a, b) => a.top - b.top);
    if (first) scrollIntoView(scroller.current, first);
  }, [attempts, problemViews, scroller]);

  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" {...rest}>
      <FieldListContext value={{ attempts, problemViews }}>
        {children}
      </FieldListContext>
    </ScrollView>
  );
};

export default FieldList;
