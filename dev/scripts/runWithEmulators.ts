// Runs the command given as arguments while the Auth and Firestore emulators are up.
import { spawnSync } from "node:child_process";
import { FIREBASE_ARGUMENTS, LOCAL_ENVIRONMENT } from "./environment";

const command = process.argv.slice(2).join(" ");
const { status, error } = spawnSync(
  "firebase",
  ["emulators:exec", "--only", "auth,firestore", ...FIREBASE_ARGUMENTS, command],
  {
    stdio: "inherit",
    env: { ...process.env, ...LOCAL_ENVIRONMENT },
  },
);
if (error) throw error;
process.exit(status ?? 1);
