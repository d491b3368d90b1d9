import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { selectDiary } from "../../redux/selectors/diary";
import { openRecords } from "../../redux/thunks/lifecycle";

/** Returns the diary. It is read from storage when first needed, and is null until then. */
export const useDiary = () => {
  const dispatch = useDispatch();
  const diary = useSelector(selectDiary);
  useEffect(() => {
    if (!diary) dispatch(openRecords(["diary"]));
  }, [diary, dispatch]);
  return diary;
};
