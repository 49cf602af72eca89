import { isTombstone } from './recordStore';

/**
 * Sends each pending record, then each pending PDF, and returns the rejections as
 * `[{type, id, code, fieldErrors}]`. A rejected item stays pending and does not block the rest.
 */
export async function replayQueue({ api, recordStore, pdfStore }) {
  const rejections = [];

  async function sendItem({ type, id }, sendRequest) {
    try {
      await sendRequest();
    } catch (error) {
      if (!error.isRejection) throw error;
      rejections.push({ type, id, code: error.code, fieldErrors: error.fieldErrors });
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
