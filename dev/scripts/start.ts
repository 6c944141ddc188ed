// `npm run dev`: starts every part of the development stack, and stops all of them if one fails.
import { execFileSync } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";
import concurrently from "concurrently";
import { PORTS } from "../addresses";
import { FIREBASE_ARGUMENTS, LOCAL_ENVIRONMENT } from "./environment";

const NETWORK_CONFIG_PATH = ".firebase.network.json";

/** The address at which a phone reaches this computer. Without it, only loopback is served. */
const devHost = process.env.DEV_HOST;

/** The emulators accept any request, so they listen on the network only when asked to. */
function createNetworkArguments(): string[] {
  writeFileSync(
    NETWORK_CONFIG_PATH,
    readFileSync("firebase.dev.json", "utf8").replaceAll("127.0.0.1", "0.0.0.0"),
  );
  return ["--config", NETWORK_CONFIG_PATH];
}

const emulatorArguments = [...FIREBASE_ARGUMENTS, ...(devHost ? createNetworkArguments() : [])];
const env = {
  ...LOCAL_ENVIRONMENT,
  EXPO_UNSTABLE_HEADLESS: "1",
  EXPO_PUBLIC_DEV_HOST: devHost ?? "127.0.0.1",
  REACT_NATIVE_PACKAGER_HOSTNAME: devHost ?? "127.0.0.1",
};

execFileSync("npm", ["run", "--silent", "build:dev-functions"], { stdio: "inherit" });

const { result } = concurrently(
  [
    { name: "functions", command: "npm run --silent build:dev-functions -- --watch=forever" },
    {
      name: "emulators",
      command: `firebase emulators:start --only auth,firestore,functions --log-verbosity QUIET ${emulatorArguments.join(" ")}`,
    },
    { name: "simulator", command: "tsx dev/simulator/main.ts" },
    {
      name: "metro",
      command: `expo start dev --dev-client --scheme tamani --port ${PORTS.metro} ${devHost ? "--lan" : "--localhost"}`,
    },
    {
      name: "scheduler",
      command: [
        "tsx dev/scripts/waitForServers.ts",
        "tsx dev/seed/index.ts",
        "tsx dev/scripts/printAddresses.ts",
        "tsx dev/scripts/scheduler.ts",
      ].join(" && "),
    },
  ].map((command) => ({ ...command, env })),
  { killOthersOn: ["failure", "success"], prefix: "name", prefixColors: ["auto"] },
);

result.catch((closeEvents: { command: { name: string }; exitCode: string | number }[]) => {
  const [firstEvent] = closeEvents;
  console.error(
    `\n"${firstEvent?.command.name}" exited with ${firstEvent?.exitCode}; its output is above.`,
  );
  process.exitCode = 1;
});
