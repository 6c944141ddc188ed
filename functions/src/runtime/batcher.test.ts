import { createBatcher } from "./batcher";

function createRecorder(maxBatchSize) {
  const batches = [];
  const enqueue = createBatcher({ maxBatchSize, intervalMs: 0 }, async (getItems) => {
    const items = getItems();
    batches.push(items);
    if (items.includes("bad")) throw new Error("Batch failed");
    return items.map((item) => item.toUpperCase());
  });
  return { batches, enqueue };
}

test("groups concurrent items by key and returns each its own result", async () => {
  const { batches, enqueue } = createRecorder(10);
  const results = await Promise.all([enqueue("x", "a"), enqueue("y", "b"), enqueue("x", "c")]);
  expect(results).toEqual(["A", "B", "C"]);
  expect(batches).toEqual([["a", "c"], ["b"]]);
});

test("splits by size, and processes an oversized item alone", async () => {
  const { batches, enqueue } = createRecorder(3);
  await Promise.all([enqueue("x", "a", 2), enqueue("x", "b", 1), enqueue("x", "c", 9)]);
  expect(batches).toEqual([["a", "b"], ["c"]]);
});

test("rejects only the items of a failed batch", async () => {
  const { enqueue } = createRecorder(1);
  expect(await Promise.allSettled([enqueue("x", "bad"), enqueue("x", "a")])).toMatchObject([
    { status: "rejected" },
    { value: "A" },
  ]);
});
