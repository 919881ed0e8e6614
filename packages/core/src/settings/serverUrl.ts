const ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?((?:[a-z\d-]+(?:\.[a-z\d-]+)*|\[[a-f\d:]+\])(?::\d{1,5})?)(?:[/?#].*)?$/;

/** Returns the origin of a typed address or a link, with https as the default scheme, or null. */
export function parseServerUrl(text: string): string | null {
  const match = ADDRESS_PATTERN.exec(text.trim().toLowerCase());
  return match && `${match[1] ?? 'https'}://${match[2]}`;
}
