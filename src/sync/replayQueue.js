import { SaveError } from './SaveError';
import { isTombstone } from './recordStore';

/** The code of an item that failed although the server is reachable. A retry may succeed. */
export const SEND_FAILED_CODE = 'send_failed';

/**
 * Sends each pending record, then each pending PDF, and returns the rejections as
 * `[{type, id, code, fieldErrors}]`. A rejected item stays pending and does not block the rest.
 */
export async function replayQueue({ api, recordStore, pdfStore, changeFeed }) {
  const rejections = [];

  async function sendItem({ type, id }, sendRequest) {
    try {
      await sendRequest();
    } catch (error) {
      if (error.isSessionEnded || error instanceof SaveError) throw error;
      // The pull tells an outage, in which it throws too, from a fault of this one item.
      if (!error.isRejection) await changeFeed.pullChanges();
      const code = error.isRejection ? error.code : SEND_FAILED_CODE;
      rejections.push({ type, id, code, fieldErrors: error.fieldErrors ?? {} });
    }
  }

  for (const record of recordStore.listPendingRecords()) {
    await sendItem(record, async () => {
      const change = await (isTombstone(record) ? api.deleteRecord(record) : api.putRecord(record));
      await recordStore.acknowledgeRecord(record, change);
    });
  }
  for (const key of pdfStore.listPendingKeys()) {
    await sendItem({ type: 'file', id: key }, () => pdfStore.uploadPdf(key));
  }
  return rejections;
}
