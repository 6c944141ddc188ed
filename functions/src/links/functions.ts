import type { Triggers } from "../runtime/triggers";
import { sendSharedLinkPage } from "./sharedLinkPage";

export function createLinkFunctions(triggers: Triggers) {
  return {
    openLink: triggers.createEndpoint((_context, request, response) =>
      sendSharedLinkPage(request, response),
    ),
  };
}
