import type { Context } from "../../functions/src/context";

export async function seedSales(_context: Context): Promise<void> {}
