import { Image } from 'expo-image';

import { useFeedback } from '@/hooks/useFeedback';
import { useServices } from '@/providers/ServicesProvider';
import { deleteAllRecords, deleteRecord } from '@/services/deleteRecords';

interface RecordDeletion {
  deleteOne(recordId: string): void;
  deleteAll(): void;
}

/** Deletes records with their files and decoded thumbnails, and reports a failure. */
export function useRecordDeletion(): RecordDeletion {
  const services = useServices();
  const { showFailure } = useFeedback();

  function finishDeletion(deletion: Promise<void>): void {
    deletion.then(() => Image.clearMemoryCache()).catch(showFailure);
  }

  return {
    deleteOne: (recordId) => finishDeletion(deleteRecord(services, recordId)),
    deleteAll: () => finishDeletion(deleteAllRecords(services)),
  };
}
