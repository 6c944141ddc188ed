import { useFormat } from "@/lib/format";
import { Notice } from "../Notice";

/** Shows the translated cause of a failed action, or nothing while there is no error. */
export function ErrorNotice({ error }: { error: Error | null }) {
  const { formatError } = useFormat();
  return error && <Notice tone="error" message={formatError(error)} />;
}
