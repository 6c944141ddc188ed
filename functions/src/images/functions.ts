import type { Triggers } from "../runtime/triggers";
import { sendImage } from "./sendImage";

export function createImageFunctions(triggers: Triggers) {
  return { getImage: triggers.createEndpoint(sendImage) };
}
