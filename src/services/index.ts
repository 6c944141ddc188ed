import type { CredentialServices } from "./credentials";
import type { FileSharingService } from "./fileSharing";
import type { FirebaseClients } from "./firebase";

/** Everything that an entry point passes to the app. */
export interface Services {
  firebase: FirebaseClients;
  /** The base URL of the HTTP functions, which serve images. */
  functionsUrl: string;
  /** Opens a message to support; `{message}` stands for its URL-encoded text. */
  supportUrl: string;
  credentials: CredentialServices;
  fileSharing: FileSharingService;
}
