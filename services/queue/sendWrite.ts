import type { QueuedWrite } from '../../model/queuedWrite';
import type { Report } from '../../model/report';
import { hasErrorCode, ignoreNotFound } from '../api/ApiError';
import type { ApiClient } from '../api/client';

/** Sends one queued write. Sending the same write twice has the effect of sending it once. */
export async function sendWrite(
  api: ApiClient,
  write: QueuedWrite,
): Promise<unknown> {
  switch (write.type) {
    case 'markGroupRead':
      return api.patch('/alert-groups/{id}', {
        path: { id: write.group.id },
        body: { readAt: write.readAt, detectedUntil: write.detectedUntil },
      });
    case 'markAllRead':
      return api.post('/read-marks', { body: write.mark });
    case 'updatePrefs':
      return api.patch('/prefs', { body: write.changes });
    case 'saveReport':
      return saveReport(api, write.report);
    case 'deleteReport':
      // The server never had a draft whose creation it rejected.
      return api
        .delete('/reports/{id}', { path: { id: write.reportId } })
        .catch(ignoreNotFound);
  }
}

async function saveReport(api: ApiClient, report: Report): Promise<void> {
  try {
    await api.patch('/reports/{id}', { path: { id: report.id }, body: report });
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) {
      throw error;
    }
    await api.post('/reports', { body: report });
  }
}
