import { useEffect, useId, useRef } from "react";
import { useDispatch } from "react-redux";
import { failureCleared, retryReplaced } from "../../redux/slices/feedback";
import { useStableCallback } from "./useStableCallback";

/**
 * A form's Save. `thunkOf` gives the thunk for what is typed now, or nothing while
 * that is invalid. A double tap saves once, and the error toast's Retry saves what is
 * typed by then, for as long as the form is open.
 */
export const useSubmit = (thunkOf, onSaved) => {
  const dispatch = useDispatch();
  const topic = useId();
  const isSent = useRef(false);
  const send = useStableCallback(() => {
    const thunk = thunkOf();
    return thunk && dispatch(thunk);
  });

  useEffect(() => () => dispatch(failureCleared(topic)), [dispatch, topic]);

  const submit = async () => {
    const saving = !isSent.current && send();
    if (!saving) return;
    isSent.current = true;
    if (await saving) return onSaved();
    isSent.current = false;
    dispatch(retryReplaced({ topic, retry: submit }));
  };
  return submit;
};
