import { useEffect } from "react";
import { useStore } from "react-redux";

/** Calls `listener(records)` whenever the saved records change, without rendering the component again. */
export const useRecordsListener = (listener) => {
  const store = useStore();
  useEffect(() => {
    let heard = store.getState().records;
    return store.subscribe(() => {
      const { records } = store.getState();
      if (records === heard) return;
      heard = records;
      listener(records);
    });
  }, [store, listener]);
};
