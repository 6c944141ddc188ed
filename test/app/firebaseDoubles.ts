import { DomainError } from "@tamani/domain";
import { act } from "@testing-library/react-native";
import { backend, setDocument } from "./backend";

const metadata = { fromCache: false, hasPendingWrites: false };

function getDocumentSnapshot({ path }) {
  const data = backend.documents.get(path);
  return {
    id: path.split("/").at(-1),
    exists: () => data !== undefined,
    data: () => data,
    metadata,
  };
}

function getQuerySnapshot({ path, constraints }) {
  const collectionDocuments = [...backend.documents.keys()]
    .filter((documentPath) => documentPath.replace(/\/[^/]+$/, "") === path)
    .map((documentPath) => getDocumentSnapshot({ path: documentPath }));
  const docs = constraints.reduce(
    (documents, constraint) => constraint(documents),
    collectionDocuments,
  );
  return { docs, empty: docs.length === 0, size: docs.length, metadata };
}

function compareValues(left, right) {
  return Number(left > right) - Number(left < right);
}

const FILTERS = { "==": (left, right) => left === right, "<=": (left, right) => left <= right };

export const firestoreDouble = {
  getFirestore: jest.fn(() => ({})),
  doc: (_firestore, ...segments) => ({ path: segments.join("/") }),
  collection: (_firestore, ...segments) => ({ path: segments.join("/"), constraints: [] }),
  query: (source, ...constraints) => ({
    ...source,
    constraints: [...source.constraints, ...constraints],
  }),
  where: (field, operator, value) => (documents) => {
    const matches = FILTERS[operator];
    if (!matches) throw new Error(`The Firestore double has no operator "${operator}"`);
    return documents.filter((document) => matches(document.data()[field], value));
  },
  orderBy: (field, direction) => (documents) =>
    [...documents].sort(
      (left, right) =>
        compareValues(left.data()[field], right.data()[field]) * (direction === "desc" ? -1 : 1),
    ),
  limit: (count) => (documents) => documents.slice(0, count),
  getDoc: jest.fn(async (reference) => getDocumentSnapshot(reference)),
  getDocsFromServer: jest.fn(async (source) => getQuerySnapshot(source)),
  sum: (field) => (documents) =>
    documents.reduce((total, document) => total + document.data()[field], 0),
  getAggregateFromServer: jest.fn(async (source, aggregates) => {
    const { docs } = getQuerySnapshot(source);
    const entries = Object.entries(aggregates).map(([name, aggregate]) => [name, aggregate(docs)]);
    return { data: () => Object.fromEntries(entries) };
  }),
  setDoc: jest.fn(async ({ path }, data) => setDocument(path, data)),
  updateDoc: jest.fn(async ({ path }, data) =>
    setDocument(path, { ...backend.documents.get(path), ...data }),
  ),
  deleteDoc: jest.fn(async ({ path }) => setDocument(path, null)),
  onSnapshot: jest.fn((source, ...rest) => {
    const onNext = rest.find((argument) => typeof argument === "function");
    const listener = () =>
      onNext(source.constraints ? getQuerySnapshot(source) : getDocumentSnapshot(source));
    const notifyListener = () => act(listener);
    backend.listeners.add(notifyListener);
    listener();
    return () => backend.listeners.delete(notifyListener);
  }),
};

/** Rejects as the SDK does: a refusal carries details, a lost connection does not. */
function createFunctionsError(error) {
  if (!(error instanceof DomainError)) return error;
  if (error.code === "NETWORK") return { code: "functions/internal" };
  return {
    code: "functions/failed-precondition",
    details: { code: error.code, details: error.details },
  };
}

export const functionsDouble = {
  getFunctions: jest.fn(() => ({})),
  httpsCallable: jest.fn((_functions, name) => async ({ request }) => {
    const handler = backend.handlers.get(name);
    if (!handler) return new Promise(() => {});
    return {
      data: await handler(request).catch((error) => Promise.reject(createFunctionsError(error))),
    };
  }),
};

const authListeners = new Set<(user) => void>();

/** Reports a change of the Auth user. Until it is called, Auth is still restoring its session. */
export function setAuthUser(user: { uid: string } | null): void {
  act(() => authListeners.forEach((listener) => listener(user)));
}

export const authDouble = {
  getReactNativePersistence: jest.fn(),
  initializeAuth: jest.fn(() => ({ currentUser: null })),
  onAuthStateChanged: jest.fn((_auth, listener) => {
    authListeners.add(listener);
    return () => authListeners.delete(listener);
  }),
  /** The credential's `idToken` is the id of the user that it signs in. */
  signInWithCredential: jest.fn(async (_auth, { idToken }) => {
    const user = { uid: idToken, displayName: null };
    setAuthUser(user);
    return { user };
  }),
  reauthenticateWithCredential: jest.fn(async (user) => ({ user })),
  updateProfile: jest.fn(async () => {}),
  signOut: jest.fn(async () => setAuthUser(null)),
  GoogleAuthProvider: { credential: (idToken) => ({ providerId: "google.com", idToken }) },
  OAuthProvider: class {
    constructor(readonly providerId) {}
    credential(options) {
      return { providerId: this.providerId, ...options };
    }
  },
};
