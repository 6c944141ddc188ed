import type { Context } from "../../functions/src/context";

export async function seedEvents(_context: Context): Promise<void> {}
