import * as fc from "fast-check";
import { addDays } from "../rules/days";
import { editorOn, rebased, withDate } from "../rules/drafts";
import { entry, readBack, storeWith, TODAY } from "../testing/records";
import { openApp } from "../testing/storeHarness";
import {
  deleteEntry,
  keepDraft,
  keepDrafts,
  moveEntry,
  saveEntry,
} from "./thunks/diary";
import { openRecords } from "./thunks/lifecycle";

const KINDS =
  "open type type retype pause date date move kill later discard save save delete elsewhere".split(
    " ",
  );
const step = fc.record({
  kind: fc.constantFrom(...KINDS),
  day: fc.nat(3).map((ago) => addDays(TODAY, -ago)),
  agrees: fc.boolean(),
});

const wordsOf = (text) => text.match(/\S+/g) ?? [];

// Each word is typed only once. `safe` maps each saved word to its day, and `kept` holds the words
// in drafts. A word may leave them only when the user has seen it in the editor and removed it.
test("no saved or kept text is lost unless the user saw it and replaced it", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 30, maxLength: 50 }),
      async (steps) => {
        const disk = await storeWith({ diary: [entry(TODAY, "first")] });
        const safe = new Map([["first", TODAY]]);
        const kept = new Set();
        // Saved words that the user has seen and taken out of a draft.
        const replaced = new Set();
        let app, editor, seen, isSaved;
        const start = async (idPrefix) => {
          app = await openApp(disk, { idPrefix });
          await app.run(openRecords(["diary"]));
        };
        const records = () => app.getState().records;
        const show = (next) => {
          editor = next;
          for (const word of wordsOf(editor.fields.text)) seen.add(word);
        };
        const forgetSeen = () => seen.forEach((word) => kept.delete(word));
        const pause = async (dates, left) => {
          await app.run(keepDrafts({ dates, editors: [left, editor] }));
          forgetSeen();
          for (const word of seen)
            if (!wordsOf(editor.fields.text).includes(word)) replaced.add(word);
          for (const word of wordsOf(editor.fields.text))
            if (!wordsOf(editor.opened.text).includes(word)) kept.add(word);
        };
        const finish = async (thunk, savedOn) => {
          const isRetyped = editor.fields.text !== editor.opened.text;
          isSaved = !(await app.run(thunk)).error;
          if (!isSaved) return show(rebased(records().diary, editor));
          forgetSeen();
          for (const [word, day] of safe) {
            if (day !== editor.fields.date) continue;
            const wasSeen = seen.has(word) || replaced.has(word);
            if (!savedOn || (isRetyped && wasSeen)) safe.delete(word);
            else safe.set(word, savedOn);
          }
          if (savedOn && isRetyped)
            for (const word of wordsOf(editor.fields.text))
              safe.set(word, savedOn);
          editor = null;
        };
        await start("first");

        for (const [index, { kind, day, agrees }] of steps.entries()) {
          const word = `w${index}`;
          if (!editor) {
            seen = new Set();
            show(editorOn(records(), day, TODAY));
            expect(editor.fields.date).toBe(day);
          }
          const { fields } = editor;
          if (kind === "type")
            show({
              ...editor,
              fields: { ...fields, text: `${fields.text} ${word}` },
            });
          if (kind === "retype")
            show({ ...editor, fields: { ...fields, text: word } });
          if (kind === "pause") await pause([fields.date]);
          if (kind === "date" && day !== fields.date) {
            const { next, left, leavesChanges } = withDate(
              records(),
              editor,
              day,
              TODAY,
            );
            if (leavesChanges && !agrees) continue;
            if (leavesChanges) forgetSeen();
            if (next.fields.text !== fields.text) seen = new Set();
            show(next);
            await pause([fields.date, day], left);
          }
          if (kind === "save") await finish(saveEntry(editor), fields.date);
          if (kind === "move" && editor.opened.text)
            await finish(moveEntry(editor, day), day);
          if (kind === "delete" && editor.opened.text)
            await finish(deleteEntry(fields), null);
          if (kind === "discard") {
            await app.run(keepDraft({ dates: [fields.date] }));
            forgetSeen();
            editor = null;
          }
          if (kind === "later") {
            await pause([fields.date]);
            editor = null;
          }
          if (kind === "kill") {
            editor = null;
            await start(word);
          }
          if (kind === "elsewhere") {
            const stored = records().diary.find(({ date }) => date === day);
            const text = `${stored?.text ?? ""} ${word}`.trim();
            await app.repository.put(
              "diary",
              entry(day, text, { id: stored?.id ?? word }),
            );
            safe.set(word, day);
          }

          const { diary, local } = await readBack(disk);
          const days = diary.map(({ date }) => date);
          expect(days).toEqual([...new Set(days)]);
          expect(
            new Map(
              diary.flatMap(({ date, text }) =>
                wordsOf(text).map((it) => [it, date]),
              ),
            ),
          ).toEqual(safe);
          expect(local.flatMap((draft) => wordsOf(draft.fields.text))).toEqual(
            expect.arrayContaining([...kept]),
          );
        }
      },
    ),
    { seed: 2027, numRuns: 120 },
  ));

test("a kept draft that another tab's save has outdated comes back under that text, not in its place", async () => {
  const app = await openApp(
    await storeWith({ diary: [entry(TODAY, "Morning")] }),
  );
  await app.run(openRecords(["diary"]));
  const opened = editorOn(app.getState().records, TODAY, TODAY);
  const editor = { ...opened, fields: { ...opened.fields, text: "Mine" } };
  await app.run(keepDraft({ dates: [TODAY], editor }));
  await app.repository.put("diary", entry(TODAY, "Theirs", { mood: 2 }));
  expect((await app.run(saveEntry(editor))).error.reason).toBe("entryChanged");
  expect(editorOn(app.getState().records, TODAY, TODAY).fields).toMatchObject({
    text: "Theirs\n\nMine",
    mood: 2,
  });
});
