import {
  cancelCompetitionContract,
  deleteCompetitionDraftContract,
  getCompetitionFormContract,
  previewCompetitionCancellationContract,
  publishCompetitionContract,
  saveCompetitionDraftContract,
  type Contract,
} from "@tamani/domain";
import { useQueryClient } from "@tanstack/react-query";
import { useCallableMutation, useCallableQuery } from "../callableHooks";
import { useInvalidateCompetitions } from "./dashboard";

/** Saving an old form would undo later changes, and the organizer decides on a preview's figures. */
const UNCACHED = { staleTime: 0, gcTime: 0 };

/** Queries refresh after a failure too, since a request whose response was lost may have succeeded. */
function useCompetitionMutation<C extends Contract>(contract: C, onError?: () => void) {
  return useCallableMutation(contract, { onSettled: useInvalidateCompetitions(), onError });
}

export function useStoredCompetitionForm(competitionId: string) {
  return useCallableQuery(getCompetitionFormContract, { competitionId }, UNCACHED);
}

export function useSaveCompetitionDraft() {
  return useCompetitionMutation(saveCompetitionDraftContract);
}

export function useDeleteCompetitionDraft() {
  return useCompetitionMutation(deleteCompetitionDraftContract);
}

/** A refusal reloads the stored form, because voting may have opened since it was loaded. */
export function usePublishCompetition() {
  const queryClient = useQueryClient();
  return useCompetitionMutation(
    publishCompetitionContract,
    () => void queryClient.invalidateQueries({ queryKey: [getCompetitionFormContract.name] }),
  );
}

export function useCompetitionCancellationPreview(competitionId: string) {
  return useCallableQuery(previewCompetitionCancellationContract, { competitionId }, UNCACHED);
}

export function useCancelCompetition() {
  return useCompetitionMutation(cancelCompetitionContract);
}
