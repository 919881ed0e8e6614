import { parseServerUrl } from '../settings';

export interface InvitationLink {
  serverUrl: string;
  code: string;
}

/** Returns null if `text`, read from a QR code, is not an invitation link. */
export function parseInvitationLink(text: string): InvitationLink | null {
  const serverUrl = parseServerUrl(text);
  const code = /\/app\/join#([a-z\d]+)$/i.exec(text)?.[1];
  return serverUrl !== null && code !== undefined ? { serverUrl, code } : null;
}
