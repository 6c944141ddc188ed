import {
  FieldValue,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
} from "firebase-admin/firestore";
import { createDocumentReader, type DocumentReader } from "./documentReader";

/** Amounts to add, nested like the document's fields. */
export interface Deltas {
  [field: string]: number | Deltas;
}

type Reference<T extends DocumentData = DocumentData> = DocumentReference<T, DocumentData>;

function addDeltas(left: Deltas, right: Deltas): Deltas {
  const sum = new Map(Object.entries(left));
  for (const [field, delta] of Object.entries(right)) {
    const previous = sum.get(field);
    sum.set(
      field,
      typeof delta === "number"
        ? Number(previous ?? 0) + delta
        : addDeltas(typeof previous === "object" ? previous : {}, delta),
    );
  }
  return Object.fromEntries(sum);
}

function createIncrements(deltas: Deltas): DocumentData {
  return Object.fromEntries(
    Object.entries(deltas).map(([field, delta]) => [
      field,
      typeof delta === "number" ? FieldValue.increment(delta) : createIncrements(delta),
    ]),
  );
}

/**
 * Reads without locks and commits atomically, with one write per document. The commit fails if a
 * document that it sets or updates has changed since it was loaded. A document that is only read
 * is not guarded.
 */
export class OptimisticTransaction {
  private readonly loads = new Map<string, Promise<void>>();
  private readonly documents = new Map<string, { snapshot?: DocumentSnapshot; data?: object }>();
  private readonly writes = new Map<string, DocumentData>();
  private readonly increments = new Map<string, { deltas: Deltas; fields: DocumentData }>();
  private stagedWrites: (() => void)[] = [];
  private readonly readDocument: DocumentReader;

  constructor(private readonly firestore: Firestore) {
    this.readDocument = createDocumentReader(firestore);
  }

  /** Makes documents available to `get`. Concurrent loads share one request. */
  async load(...references: Reference[]): Promise<void> {
    for (const reference of references.filter(({ path }) => !this.loads.has(path))) {
      const load = this.readDocument(reference).then((snapshot) => {
        this.documents.set(reference.path, { snapshot, data: snapshot.data() });
      });
      this.loads.set(reference.path, load);
    }
    await Promise.all(references.map(({ path }) => this.loads.get(path)));
  }

  /** Returns a loaded document with the writes of earlier steps, or undefined if it is absent. */
  get<T extends DocumentData>({ path }: Reference<T>): T | undefined {
    const document = this.documents.get(path);
    if (!document) throw new Error(`Document "${path}" was read before it was loaded`);
    return document.data as T | undefined;
  }

  /** Writes every field. A document that was not loaded must not exist yet. */
  set<T extends DocumentData>(reference: Reference<T>, data: T): void {
    this.update(reference, data);
  }

  /** Replaces top-level fields of a loaded document. */
  update<T extends DocumentData>({ path }: Reference<T>, fields: Partial<T>): void {
    this.stagedWrites.push(() => {
      const document = this.documents.get(path);
      this.documents.set(path, { ...document, data: { ...document?.data, ...fields } });
      this.writes.set(path, { ...this.writes.get(path), ...fields });
    });
  }

  /** Adds `deltas` and overwrites `fields` without a precondition, so it never conflicts. */
  increment({ path }: Reference, deltas: Deltas, fields: DocumentData = {}): void {
    this.stagedWrites.push(() => {
      const previous = this.increments.get(path);
      this.increments.set(path, {
        deltas: addDeltas(previous?.deltas ?? {}, deltas),
        fields: { ...previous?.fields, ...fields },
      });
    });
  }

  /** Runs `step`, and keeps its writes only if it returns. They are visible from the next step. */
  runStep<Result>(step: () => Result): Result {
    this.stagedWrites = [];
    const result = step();
    this.stagedWrites.forEach((applyWrite) => applyWrite());
    return result;
  }

  async commit(): Promise<void> {
    if (this.writes.size + this.increments.size === 0) return;
    const batch = this.firestore.batch();
    for (const [path, fields] of this.writes) {
      const lastUpdateTime = this.documents.get(path)?.snapshot?.updateTime;
      if (lastUpdateTime) batch.update(this.firestore.doc(path), fields, { lastUpdateTime });
      else batch.create(this.firestore.doc(path), fields);
    }
    for (const [path, { deltas, fields }] of this.increments) {
      const data = { ...fields, ...createIncrements(deltas) };
      batch.set(this.firestore.doc(path), data, { merge: true });
    }
    await batch.commit();
  }
}
