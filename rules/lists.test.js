import { goal } from "../testing/records";
import { reordered } from "./lists";

test("a move settles tied orders", () => {
  expect(reordered([goal("a"), goal("b"), goal("c")], "c", "a")).toMatchObject([
    { id: "a", order: 1 },
    { id: "b", order: 2 },
  ]);
});
