import { PORTS } from "../addresses";
import { startSimulator } from "./server";

const host = process.env.DEV_HOST ? "0.0.0.0" : "127.0.0.1";

void startSimulator({ port: PORTS.simulator, host, isThrottling: true }).then(({ url }) =>
  console.log(`Operator simulator: ${url}`),
);
