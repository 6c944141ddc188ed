import { deleteDoc, doc, getDoc, setDoc, updateDoc } from "firebase/firestore";
import { buildUser } from "../builders";
import { CLIENT_NAMES, getClient, insertDocument, isAllowed } from "./environment";

const FAVORITE_PATH = "users/owner/favorites/e";
const FAVORITE = { userId: "owner", eventId: "e", createdAt: 1 };
const TOKEN_PATH = "pushTokens/owner_android";
const TOKEN = { userId: "owner", token: "abc", platform: "android" };

beforeAll(() =>
  Promise.all(
    ["owner", "otherMember"].map((id) => insertDocument(`users/${id}`, buildUser({ id }))),
  ),
);

function canWrite(clientName, path, data) {
  return isAllowed(setDoc(doc(getClient(clientName), path), data));
}

describe("a user document", () => {
  function canUpdate(clientName, changes) {
    return isAllowed(updateDoc(doc(getClient(clientName), "users/owner"), changes));
  }

  test.each(CLIENT_NAMES)("is readable only by its member: %s", async (clientName) => {
    expect(await isAllowed(getDoc(doc(getClient(clientName), "users/owner")))).toBe(
      clientName === "owner",
    );
  });

  test.each(CLIENT_NAMES)("takes preferences only from its member: %s", async (clientName) => {
    const changes = {
      locale: "en",
      theme: "dark",
      notificationsEnabled: false,
      displayName: "Awa",
    };
    expect(await canUpdate(clientName, changes)).toBe(clientName === "owner");
  });

  test.each([{ isOrganizer: true }, { email: "other@example.com" }, { role: "admin" }])(
    "refuses the server field %j",
    async (changes) => {
      expect(await canUpdate("owner", changes)).toBe(false);
    },
  );

  test.each([
    { locale: "de" },
    { theme: 1 },
    { notificationsEnabled: "yes" },
    { displayName: "a".repeat(81) },
  ])("refuses invalid preference %#", async (changes) => {
    expect(await canUpdate("owner", changes)).toBe(false);
  });

  test("cannot be created by a client", async () => {
    expect(await canWrite("newMember", "users/newMember", buildUser({ id: "newMember" }))).toBe(
      false,
    );
  });

  test("cannot be deleted by a client", async () => {
    expect(await isAllowed(deleteDoc(doc(getClient("owner"), "users/owner")))).toBe(false);
  });
});

describe.each([
  ["a favorite", FAVORITE_PATH, FAVORITE],
  ["a push token", TOKEN_PATH, TOKEN],
])("%s", (_name, path, data) => {
  beforeEach(() => insertDocument(path, data));

  test.each(CLIENT_NAMES)("is readable only by its member: %s", async (clientName) => {
    expect(await isAllowed(getDoc(doc(getClient(clientName), path)))).toBe(clientName === "owner");
  });

  test.each(CLIENT_NAMES)("is writable only by its member: %s", async (clientName) => {
    expect(await canWrite(clientName, path, data)).toBe(clientName === "owner");
  });

  test.each(CLIENT_NAMES)("is deletable only by its member: %s", async (clientName) => {
    expect(await isAllowed(deleteDoc(doc(getClient(clientName), path)))).toBe(
      clientName === "owner",
    );
  });

  test("refuses an extra field", async () => {
    expect(await canWrite("owner", path, { ...data, extra: 1 })).toBe(false);
  });

  test("cannot name another member", async () => {
    expect(await canWrite("owner", path, { ...data, userId: "otherMember" })).toBe(false);
  });
});

test("a deleted member's token cannot write a favorite", async () => {
  expect(
    await canWrite("deleted", "users/deleted/favorites/e", { ...FAVORITE, userId: "deleted" }),
  ).toBe(false);
});
