import { readBack, storeWith } from "../testing/records";
import { longDiary } from "../testing/storeChecks";
import { createRepository } from "./repository";

test("a full store loses its dead diary links, a few entries at a time", async () => {
  const store = await storeWith({ ...longDiary(100), goals: [] });
  store.leaveRoom(0);
  await createRepository(store).clearDeadLinks();
  const { diary } = await readBack(store);
  expect(diary.map(({ goalIds }) => goalIds)).toEqual(Array(100).fill([]));
});
