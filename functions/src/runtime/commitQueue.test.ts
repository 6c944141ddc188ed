import { createTestContext } from "@test/functions/context";
import { createCommitQueue } from "./commitQueue";

async function createCounter() {
  const { firestore } = createTestContext().context;
  const reference = firestore.doc("counters/counter");
  await reference.set({ count: 0 });
  const queue = createCommitQueue(firestore, { maxBatchSize: 10, intervalMs: 0 });
  const addOne = ({ afterLoad = async () => {}, afterWrite = () => {} } = {}) =>
    queue("counter", async (transaction) => {
      await transaction.load(reference);
      await afterLoad();
      return () => {
        transaction.update(reference, { count: transaction.get(reference).count + 1 });
        afterWrite();
      };
    });
  const readCount = async () => (await reference.get()).get("count");
  return { firestore, reference, addOne, readCount };
}

test("commits concurrent operations once, each seeing the writes of the previous", async () => {
  const { firestore, addOne, readCount } = await createCounter();
  const commitSpy = jest.spyOn(firestore, "batch");
  await Promise.all([addOne(), addOne(), addOne()]);
  expect(commitSpy).toHaveBeenCalledTimes(1);
  expect(await readCount()).toBe(3);
});

test("runs an operation again when its document changed after the load", async () => {
  const { reference, addOne, readCount } = await createCounter();
  await addOne({ afterLoad: jest.fn().mockImplementationOnce(() => reference.set({ count: 10 })) });
  expect(await readCount()).toBe(11);
});

test("discards the writes of an operation that throws, and commits the others", async () => {
  const { addOne, readCount } = await createCounter();
  const afterWrite = () => {
    throw new Error("Refused");
  };
  const results = await Promise.allSettled([addOne({ afterWrite }), addOne()]);
  expect(results).toMatchObject([{ status: "rejected" }, { status: "fulfilled" }]);
  expect(await readCount()).toBe(1);
});
