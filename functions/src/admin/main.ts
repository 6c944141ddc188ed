// The administrator's script. It runs under the Application Default Credentials of the project.
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { createContext } from "../context";
import { runCommand } from "./commands";

async function runScript(): Promise<string> {
  const projectId = process.env.GOOGLE_CLOUD_PROJECT;
  if (!projectId) throw new Error("GOOGLE_CLOUD_PROJECT must name the Firebase project");
  const app = initializeApp({ projectId });
  // The script holds no secret: it calls no operator, sends no SMS and computes no keyed hash.
  const context = createContext({
    firestore: getFirestore(app),
    auth: getAuth(app),
    operators: {},
    sms: { sendSms: () => Promise.reject(new Error("The script has no SMS gateway")) },
    logger: { info: () => {}, warn: console.warn, error: console.error },
    hashKey: "",
    getCurrentTime: Date.now,
  });
  return runCommand(context, process.argv.slice(2));
}

runScript().then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
