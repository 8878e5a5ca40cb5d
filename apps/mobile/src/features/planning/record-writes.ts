import { useApi } from '../../services/signed-in.ts';
import { confirmDeletion } from '../../ui/sheets/confirm.tsx';

interface RecordWrites {
  onSubmit: (values: object) => Promise<unknown>;
  onDelete?: () => Promise<boolean>;
}

/** A FormScreen's props for adding a record to a collection or, given its id, editing it. */
export function useRecordWrites(
  collection: string,
  id: string | undefined,
  deletionQuestion: { title: string; message: string },
): RecordWrites {
  const api = useApi();
  if (id === undefined) return { onSubmit: (values) => api.post(collection, values) };
  const path = `${collection}/${id}`;
  return {
    onSubmit: (values) => api.patch(path, values),
    onDelete: () => confirmDeletion(deletionQuestion, () => api.delete(path)),
  };
}
