import type { becomeOrganizerContract } from "@tamani/domain";
import { getUsers } from "../accounts/collections";
import { requireMember } from "../runtime/caller";
import { requireData } from "../runtime/collection";
import type { Handler } from "../runtime/triggers";

export const becomeOrganizer: Handler<typeof becomeOrganizerContract> = async (
  { firestore },
  caller,
  { displayName },
) => {
  const reference = getUsers(firestore).doc(requireMember(caller));
  // A token outlives its deleted account by up to an hour.
  requireData(await reference.get());
  await reference.update({ isOrganizer: true, displayName });
  return {};
};
