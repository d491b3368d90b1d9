// The fixtures are what released versions wrote. They never change, and every later release must open them.
import { readFileSync } from "node:fs";
import { readBack, sorted } from "../testing/records";
import { createStoreStandIn } from "../testing/storeStandIn";
import { readBackup } from "./backupFile";

const fixture = (name) =>
  readFileSync(require.resolve(`./fixtures/${name}.json`));
const { format, schemaVersion, exportedAt, ...version1 } = JSON.parse(
  fixture("backup-v1"),
);

test("a version 1 backup opens whole", () => {
  expect([format, schemaVersion]).toEqual(["resolution-backup", 1]);
  expect(readBackup(fixture("backup-v1")).records).toEqual(version1);
});

test("a version 1 device store opens whole, with its draft", async () => {
  const store = createStoreStandIn(
    "web",
    new Map(Object.entries(JSON.parse(fixture("store-v1")))),
  );
  expect(await readBack(store)).toMatchObject({
    ...sorted(version1),
    damaged: [],
    local: [{ id: "draft", fields: { text: "Not saved yet" } }],
  });
});
