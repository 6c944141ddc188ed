import { getErrorCode, uploadImageContract } from "@tamani/domain";
import { useIsMutating, useMutation } from "@tanstack/react-query";
import { useRuntime } from "@/contexts/runtime";
import { pickPhoto, type Photo } from "@/services/photoLibrary";
import { callFunction } from "./callFunction";

const MUTATION_KEY = [uploadImageContract.name];

/** Picks a photo, then uploads it. A retry sends the same photo without opening the picker. */
export function useImageUpload(onUploaded: (imageId: string) => void) {
  const runtime = useRuntime();
  const upload = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: ({ base64 }: Photo) => callFunction(runtime, uploadImageContract, { base64 }),
    onSuccess: ({ imageId }) => onUploaded(imageId),
  });
  const pick = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: pickPhoto,
    onSuccess: (photo) => {
      if (photo) upload.mutate(photo);
    },
  });
  const photo = upload.variables;
  const error = pick.error ?? upload.error;
  const canRetry = ["NETWORK", "RATE_LIMITED"].includes(getErrorCode(error));
  return {
    isPreparing: pick.isPending,
    isUploading: upload.isPending,
    previewUri: upload.isPending ? photo?.uri : undefined,
    error,
    choosePhoto: () => pick.mutate(),
    retryUpload: photo && canRetry ? () => upload.mutate(photo) : undefined,
  };
}

/** A form that is saved during an upload would lack its picture. */
export function useIsUploadingImage(): boolean {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}
