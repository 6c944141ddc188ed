import { getSimulatorUrl, PORTS } from "../addresses";
import { TEST_LOGINS } from "../testLogins";

const devHost = process.env.DEV_HOST;
const phoneInstructions = devHost
  ? `open http://${devHost}:${PORTS.metro} in the Tamani development build`
  : "restart with DEV_HOST=<this computer's Wi-Fi address> npm run dev";
console.log(`Tamani is ready.
  Preview      http://localhost:${PORTS.metro}
  Phone        ${phoneInstructions}
  Simulator    ${getSimulatorUrl(devHost)} (payment prompts and SMS)
  Test logins  ${Object.values(TEST_LOGINS)
    .map(({ email }) => email)
    .join(", ")}
Ctrl-C stops everything.`);
