import { toRequestError, type ExtractedText } from '../api';
import { ImportError, type ImportErrorCode } from '../songFormats';
import type { Services } from '../store';

// Covers the upload and the 90 s for which the server waits for its job.
const PDF_TIMEOUT_MS = 120_000;

const IMPORT_CODES_BY_REQUEST_CODE: Record<string, ImportErrorCode> = {
  network: 'pdf_offline',
  malformed_file: 'malformed_file',
  pdf_locked: 'pdf_locked',
  pdf_no_text: 'pdf_no_text',
  pdf_too_large: 'pdf_too_large',
};

export async function requestPdfText({ http, sync }: Services, bytes: Uint8Array): Promise<string> {
  try {
    // A guest who started offline has no token until the first contact.
    await sync.waitForRecords([]);
    // axios sends a typed array's whole buffer, and `bytes` can be a view of a larger one.
    const response = await http.post<ExtractedText>('/import/pdf', new Uint8Array(bytes).buffer, {
      headers: { 'Content-Type': 'application/pdf' },
      timeout: PDF_TIMEOUT_MS,
    });
    return response.data.text;
  } catch (error) {
    const { code, message } = toRequestError(error);
    throw new ImportError(IMPORT_CODES_BY_REQUEST_CODE[code] ?? 'pdf_unavailable', message);
  }
}
