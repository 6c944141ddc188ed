import type { Context } from "../../functions/src/context";

export async function seedCompetitions(_context: Context): Promise<void> {}
