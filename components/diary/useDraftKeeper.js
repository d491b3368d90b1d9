import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";
import { AppState } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { selectIsDraftUnstored } from "../../redux/selectors/diary";
import { keepDraft } from "../../redux/thunks/diary";

const KEEP_EVERY_MS = 500;

/**
 * Keeps the day's draft in step with `editor`: twice a second while it changes, when the app leaves
 * the foreground, and when the user leaves the screen. Call `stop` before a change that removes the
 * draft, so that the draft is not written again, and `restart` if that change fails.
 */
export const useDraftKeeper = (editor) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { date } = editor.fields;
  const isUnstored = useSelector((state) => selectIsDraftUnstored(state, date));
  // A draft that storage refused earlier is tried again, since there may be room by now.
  const lastKept = useRef(isUnstored ? null : editor);
  const isStopped = useRef(false);

  const keepIfChanged = useEffectEvent(() => {
    if (isStopped.current || editor === lastKept.current) return;
    lastKept.current = editor;
    dispatch(keepDraft({ dates: [date], editor }));
  });

  useEffect(() => {
    const timer = setInterval(keepIfChanged, KEEP_EVERY_MS);
    const appState = AppState.addEventListener("change", keepIfChanged);
    const stopListening = navigation.addListener("beforeRemove", keepIfChanged);
    return () => {
      clearInterval(timer);
      appState.remove();
      stopListening();
    };
  }, [navigation]);

  return {
    isUnstored,
    /** Call this when the editor turns to another day, so that the day it leaves is not written again. */
    skip: (leftEditor) => {
      lastKept.current = leftEditor;
    },
    stop: () => {
      isStopped.current = true;
    },
    restart: () => {
      isStopped.current = false;
    },
  };
};
