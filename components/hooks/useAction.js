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
 * The one way from a control to a change. The result dispatches `thunkOf(...args)`, if
 * that gives a thunk, and shows its toast or its error. The component owns Retry: it is
 * the same call again, on what the screen holds by then, and goes when the component does.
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
  const once = () => {
    const thunk = !isSent.current && thunkOf();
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
