import { z } from "zod";

/** A Firestore document id. The alphabet excludes "/", so a request cannot address another path. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,127}$/);

/** Milliseconds since the Unix epoch: the format of every stored or transmitted time. */
export const timeSchema = z.number().int().nonnegative();

export const countSchema = z.number().int().nonnegative();

/** An opaque position in a paged list; null for the first page and after the last. */
export const cursorSchema = z.string().max(512).nullable();

/** One required line of user text, with its whitespace and Unicode form normalized. */
export function createLineSchema(maxLength: number) {
  return z
    .string()
    .overwrite((text) =>
      text
        .normalize("NFC")
        .replace(/[\s\p{Cc}]+/gu, " ")
        .trim(),
    )
    .min(1, "REQUIRED")
    .max(maxLength, "TOO_LONG");
}

export const personNameSchema = createLineSchema(80);
