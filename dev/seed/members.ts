import type { Context } from "../../functions/src/context";

export async function seedMembers(_context: Context): Promise<void> {}
