import { useEffect, useLayoutEffect, useRef } from "react";
import { useDispatch } from "react-redux";
import { refusalOf } from "../../rules/refusal";
import { logFault } from "../../services/log";
import { useToasts } from "../providers/contexts";

const WORTH_RETRYING = [
  "saveFailed",
  "saveUnsure",
  "storeFull",
  "backupFailed",
];

const attempt = async (owner, args) => {
  if (!owner.current) return;
  const { thunkOf, about, dispatch, toasts } = owner.current;
  const thunk = thunkOf(...args);
  if (!thunk) return;
  let outcome;
  try {
    outcome = await dispatch(thunk);
  } catch (error) {
    const refusal = refusalOf(error);
    if (refusal.cause) logFault(refusal.cause);
    const canRetry = owner.current && WORTH_RETRYING.includes(refusal.reason);
    toasts.fail(refusal, {
      about,
      ...(canRetry && { owner, retry: () => attempt(owner, args) }),
    });
    return owner.current?.onFailed?.(refusal, ...args);
  }
  toasts.showOutcome(outcome);
  owner.current?.onDone?.(outcome, ...args);
};

/**
 * Every control makes its change through this hook. It returns a function that dispatches
 * `thunkOf(...args)`, if that gives a thunk, and then shows the outcome's toast or the error. Retry
 * makes the same call again, with whatever the screen holds now. The Retry toast closes when the
 * component unmounts.
 */
export const useAction = (thunkOf, { about, onDone, onFailed } = {}) => {
  const dispatch = useDispatch();
  const toasts = useToasts();
  const owner = useRef(null);
  useLayoutEffect(() => {
    owner.current = { thunkOf, about, onDone, onFailed, dispatch, toasts };
    return () => {
      owner.current = null;
    };
  });
  useEffect(() => () => toasts.withdraw(owner), [toasts]);
  return (...args) => attempt(owner, args);
};

/** A form's Save: a double tap saves once. */
export const useSubmit = (thunkOf, { onFailed, ...options }) => {
  const isSent = useRef(false);
  const once = (...args) => {
    const thunk = !isSent.current && thunkOf(...args);
    if (thunk) isSent.current = true;
    return thunk;
  };
  return useAction(once, {
    ...options,
    onFailed: (refusal) => {
      isSent.current = false;
      onFailed?.(refusal);
    },
  });
};
