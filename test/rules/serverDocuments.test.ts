import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from "firebase/firestore";
import { CLIENT_NAMES, getClient, insertDocument, isAllowed } from "./environment";

const ANYONE = CLIENT_NAMES;
const OWNER = ["owner"];
const NOBODY = [];

const SERVER_COLLECTIONS = [
  "accountDeletions",
  "claimCodes",
  "competitionCancellations",
  "eventJobs",
  "events/e/admissionTotals",
  "images",
  "orderQuotas",
  "payments",
  "rateLimits",
  "reminderProgress",
  "retainedPayments",
  "scanConflicts",
  "smsOutbox",
  "smsRecipients",
  "transfers",
];

const DOCUMENTS = [
  ...SERVER_COLLECTIONS.map((collectionPath) => ({
    path: `${collectionPath}/owner`,
    data: { userId: "owner", fromUserId: "owner", organizerId: "owner" },
    change: { state: "changed" },
    readers: NOBODY,
  })),
  {
    path: "events/e",
    data: { organizerId: "owner" },
    change: { status: "cancelled" },
    readers: ANYONE,
  },
  {
    path: "events/e/ticketTypes/t",
    data: { allocatedCount: 5 },
    change: { allocatedCount: 0 },
    readers: ANYONE,
  },
  { path: "eventDrafts/e", data: { organizerId: "owner" }, change: { title: "x" }, readers: OWNER },
  {
    path: "eventSecrets/e",
    data: { organizerId: "owner" },
    change: { onlineUrl: "x" },
    readers: OWNER,
  },
  {
    path: "salesTotals/e",
    data: { organizerId: "owner" },
    change: { grossXof: 1 },
    readers: OWNER,
  },
  { path: "orders/member", data: { userId: "owner" }, change: { status: "paid" }, readers: OWNER },
  { path: "orders/guest", data: { userId: null }, change: { status: "paid" }, readers: ANYONE },
  {
    path: "tickets/member",
    data: { holderUserId: "owner" },
    change: { status: "valid" },
    readers: OWNER,
  },
  {
    path: "tickets/guest",
    data: { holderUserId: null },
    change: { holderUserId: "owner" },
    readers: NOBODY,
  },
  { path: "staffGrants/g", data: { userId: "owner" }, change: { eventId: "x" }, readers: OWNER },
  { path: "notifications/n", data: { userId: "owner" }, change: { kind: "x" }, readers: OWNER },
  {
    path: "competitions/c",
    data: { organizerId: "owner" },
    change: { endsAt: 0 },
    readers: ANYONE,
  },
  {
    path: "competitions/c/contestants/a",
    data: { votes: 1 },
    change: { votes: 99 },
    readers: ANYONE,
  },
  {
    path: "competitions/c/votePacks/p",
    data: { priceXof: 500 },
    change: { priceXof: 1 },
    readers: ANYONE,
  },
  { path: "competitions/c/votes/v", data: { count: 1 }, change: { count: 99 }, readers: ANYONE },
  {
    path: "competitionDrafts/c",
    data: { organizerId: "owner" },
    change: { name: "x" },
    readers: OWNER,
  },
];

beforeAll(() => Promise.all(DOCUMENTS.map(({ path, data }) => insertDocument(path, data))));

describe.each(DOCUMENTS)("$path", ({ path, data, change, readers }) => {
  describe.each(CLIENT_NAMES)("as %s", (clientName) => {
    const isReader = readers.includes(clientName);

    test(isReader ? "is readable" : "is not readable", async () => {
      expect(await isAllowed(getDoc(doc(getClient(clientName), path)))).toBe(isReader);
    });

    test("cannot be created, updated or deleted", async () => {
      const client = getClient(clientName);
      const writes = [
        setDoc(doc(client, `${path}2`), { ...data, ...change }),
        updateDoc(doc(client, path), change),
        deleteDoc(doc(client, path)),
      ];
      expect(await Promise.all(writes.map(isAllowed))).toEqual([false, false, false]);
    });
  });
});

describe.each([
  ["orders", "userId"],
  ["tickets", "holderUserId"],
  ["notifications", "userId"],
  ["staffGrants", "userId"],
])("listing %s", (collectionId, ownerField) => {
  function canList(clientName, ownerId) {
    return isAllowed(
      getDocs(
        query(collection(getClient(clientName), collectionId), where(ownerField, "==", ownerId)),
      ),
    );
  }

  test.each(CLIENT_NAMES)("of a member is allowed only to that member: %s", async (clientName) => {
    expect(await canList(clientName, "owner")).toBe(clientName === "owner");
  });

  test.each(CLIENT_NAMES)("of guests is refused to %s", async (clientName) => {
    expect(await canList(clientName, null)).toBe(false);
  });
});

test("an event's organizer cannot read its tickets", async () => {
  await insertDocument("events/other", { organizerId: "otherMember" });
  await insertDocument("tickets/sold", { holderUserId: "owner", eventId: "other" });
  expect(await isAllowed(getDoc(doc(getClient("otherMember"), "tickets/sold")))).toBe(false);
});

test("the event catalogue cannot be downloaded", async () => {
  expect(await isAllowed(getDocs(collection(getClient("guest"), "events")))).toBe(false);
});
