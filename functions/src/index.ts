import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";
import { setGlobalOptions } from "firebase-functions/options";
import { defineSecret, defineString } from "firebase-functions/params";
import { parseConfig } from "./config";
import type { Dependencies } from "./context";
import { createFunctions } from "./createFunctions";
import { createOperatorRegistry } from "./operators/registry";
import { createTriggers } from "./runtime/triggers";
import { createKannelGateway } from "./sms/kannel";

const functionsUrl = defineString("FUNCTIONS_URL", {
  description: "The public base URL of the functions, to which operators send callbacks",
});
const vpcConnector = defineString("VPC_CONNECTOR", {
  description: "The Serverless VPC Access connector that gives requests a static source address",
});
const hashKey = defineSecret("HASH_KEY");
const operators = defineSecret("OPERATORS");
const smsGateway = defineSecret("SMS_GATEWAY");

setGlobalOptions({
  secrets: [hashKey, operators, smsGateway],
  // MTN accepts refunds only from a registered address.
  vpcConnector,
  vpcConnectorEgressSettings: "ALL_TRAFFIC",
});

function createDependencies(): Dependencies {
  const config = parseConfig({
    FUNCTIONS_URL: functionsUrl.value(),
    HASH_KEY: hashKey.value(),
    OPERATORS: operators.value(),
    SMS_GATEWAY: smsGateway.value(),
  });
  const app = initializeApp();
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    operators: createOperatorRegistry(config.OPERATORS, {
      functionsUrl: config.FUNCTIONS_URL,
      logger,
      getCurrentTime: Date.now,
    }),
    sms: createKannelGateway(config.SMS_GATEWAY),
    logger,
    hashKey: config.HASH_KEY,
    getCurrentTime: Date.now,
  };
}

export = createFunctions(createTriggers(createDependencies));
