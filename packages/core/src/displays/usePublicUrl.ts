import { formatAddress } from '../output';
import { selectServerUrl } from '../session';
import { useAppSelector } from '../store';
import { displaysApi } from './displaysApi';

/** Returns the server's PUBLIC_URL, or this device's server address until that is known. */
export function usePublicUrl(): string {
  const serverUrl = useAppSelector(selectServerUrl);
  return displaysApi.useGetPublicUrlQuery().data ?? serverUrl;
}

/** Returns the address that turns a browser into a display, as a person would type it. */
export function useDisplayAddress(): string {
  return formatAddress(`${usePublicUrl()}/display`);
}
