// Fills the emulators with fictional data, dated relative to today.
import { createContext } from "../../functions/src/context";
import { createDevDependencies } from "../functions/dependencies";
import { seedCompetitions } from "./competitions";
import { seedEvents } from "./events";
import { seedMembers } from "./members";
import { seedSales } from "./sales";

async function seedEmulators(): Promise<void> {
  const context = createContext(createDevDependencies());
  await seedMembers(context);
  await seedEvents(context);
  await Promise.all([seedSales(context), seedCompetitions(context)]);
  // The e2e tests wait for this document.
  await context.firestore.doc("seed/completion").set({ completedAt: context.getCurrentTime() });
}

void seedEmulators().then(() => process.exit(0));
