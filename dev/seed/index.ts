// Fills the emulators with fictional data, dated relative to today.
import { createContext } from "../../functions/src/context";
import { createDevDependencies } from "../functions/dependencies";
import { seedEvents } from "./events";
import { seedMembers } from "./members";

async function seedEmulators(): Promise<void> {
  const context = createContext(createDevDependencies());
  await seedMembers(context);
  await seedEvents(context);
  // The e2e tests wait for this document.
  await context.firestore.doc("seed/completion").set({ completedAt: context.getCurrentTime() });
}

void seedEmulators().then(() => process.exit(0));
