import type { CredentialServices } from "./credentials";
import type { DateTimePickerService } from "./dateTimePicker";
import type { FileSharingService } from "./fileSharing";
import type { FirebaseClients } from "./firebase";
import type { MapService } from "./map";
import type { PushService } from "./push";

/** Everything that an entry point passes to the app. */
export interface Services {
  firebase: FirebaseClients;
  /** The base URL of the HTTP functions, which serve images. */
  functionsUrl: string;
  /** Opens a message to support; `{message}` stands for its URL-encoded text. */
  supportUrl: string;
  credentials: CredentialServices;
  dateTimePicker: DateTimePickerService;
  fileSharing: FileSharingService;
  map: MapService;
  push: PushService;
}
