// Everything that the first list does not need, reanimated and gesture-handler
// above all, loads as one piece once that list is on screen. React.lazy would
// show its fallback even when the piece is already here.
import { createElement, useSyncExternalStore } from "react";
import { untilReleased } from "../services/pointer";

let parts = null;
const listeners = new Set();

const subscribe = (listener) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

export const loadDeferred = async () => {
  const loaded = await import("./deferredParts").catch((failure) => ({
    failure,
  }));
  // The list's rows remount when they become draggable, which would drop a tap under way.
  await untilReleased();
  parts = loaded;
  listeners.forEach((listener) => listener());
};

export const useDeferred = (name) =>
  useSyncExternalStore(subscribe, () => parts?.[name]);

/** A component that draws `placeholder` until its part has loaded. A screen that cannot load is a render error. */
export const deferred = (name, placeholder = null) => {
  const Deferred = (props) => {
    const part = useDeferred(name);
    const failure = useDeferred("failure");
    if (failure && placeholder) throw failure;
    return part ? createElement(part, props) : placeholder;
  };
  return Deferred;
};
