import * as rules from "../../rules/diary";
import { Refusal } from "../../rules/refusal";
import { failureShown, perform } from "./perform";

const DRAFT = "draft";

/** The draft goes in the same change as its entry, so a kill cannot leave it behind. */
const closingDraft = (rule) => (input) =>
  perform(
    (records, ...rest) => {
      const { put, remove } = rule(records, ...rest);
      return {
        put,
        remove: {
          ...remove,
          local: records.local.filter(({ id }) => id === DRAFT),
        },
      };
    },
    input,
    { needs: ["diary", "local"] },
  );

export const saveEntry = closingDraft(rules.saveEntry);

export const deleteEntry = closingDraft(rules.deleteEntry);

/** Reads the diary, then resolves with the unsaved { entryId, fields }, if any. */
export const readDraft =
  () =>
  async (_dispatch, _getState, { repository }) => {
    await repository.open(["diary"]);
    return repository.get("local", DRAFT);
  };

/** Keeps the draft, or drops it when given null. */
export const keepDraft =
  (draft) =>
  (dispatch, _getState, { repository }) =>
    (draft
      ? repository.put("local", { ...draft, id: DRAFT })
      : repository.remove("local", DRAFT)
    ).catch(() => dispatch(failureShown(new Refusal("draftFailed"))));
