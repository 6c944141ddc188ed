// Proves that the checks which follow every handler test file detect what they are meant to.
import { takeConfigurationErrors } from "@test/functions/configurationErrors";
import { createTestContext } from "@test/functions/context";
import { AggregateField, Timestamp } from "firebase-admin/firestore";

const { firestore } = createTestContext().context;
const tickets = firestore.collection("tickets");

test.each([
  ["createdAt DESCENDING", tickets.orderBy("createdAt", "desc")],
  ["usedAt ASCENDING", tickets.where("usedAt", "==", null)],
  ["updatedAt ASCENDING", tickets.where("updatedAt", ">", 0).where("updatedAt", "<", 9)],
  ["searchTokens CONTAINS", tickets.where("searchTokens", "array-contains", "awa")],
  ["event.title ASCENDING", tickets.where("event.title", "==", "Fête")],
  ["usedAt ASCENDING", tickets.aggregate({ total: AggregateField.sum("usedAt") })],
])("a query that needs the exempt index %s is reported", async (index, query) => {
  await query.get();

  expect(takeConfigurationErrors()).toEqual([
    `firestore.indexes.json lacks tickets COLLECTION: ${index}`,
  ]);
});

test("a query that an automatic index serves is not reported", async () => {
  await tickets.where("entryCode", "==", "7KQ2M9XD41TB").get();

  expect(takeConfigurationErrors()).toEqual([]);
});

test.each([
  ["claimCodes", { deleteAt: 1 }, "claimCodes.deleteAt is not a Timestamp"],
  ["claimCodes", {}, "claimCodes.deleteAt is not a Timestamp"],
  [
    "transfers",
    { deleteAt: Timestamp.fromMillis(1) },
    "firestore.indexes.json lacks a TTL policy on transfers.deleteAt",
  ],
])("a document of %s that would never expire is reported: %j", async (path, data, error) => {
  await firestore.collection(path).add(data);

  expect(takeConfigurationErrors()).toEqual([error]);
});
