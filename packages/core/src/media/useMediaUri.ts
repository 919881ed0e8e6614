import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import type { MediaSlide } from '../api';
import { usePlatform, type LocalMediaFile } from '../platform';
import { selectServerUrl } from '../session';
import { serverApi, useAppSelector } from '../store';
import { uploadsTable } from './uploads';

const LINK_CACHE_SEC = 24 * 3600;

const { useGetMediaLinkQuery } = serverApi.injectEndpoints({
  endpoints: build => ({
    getMediaLink: build.query<{ url: string }, string>({
      query: storagePath => ({ url: `/media/${storagePath}/link` }),
      keepUnusedDataFor: LINK_CACHE_SEC,
    }),
  }),
});

function useLocalUri(file: LocalMediaFile | undefined): string | null {
  const { mediaFiles } = usePlatform();
  const [loaded, setLoaded] = useState<{ file: LocalMediaFile; uri: string } | null>(null);
  useEffect(() => {
    if (file !== undefined) {
      mediaFiles.getUri(file).then(
        uri => setLoaded({ file, uri }),
        () => setLoaded(null),
      );
    }
  }, [file, mediaFiles]);
  return loaded !== null && loaded.file === file ? loaded.uri : null;
}

/**
 * Returns what to show for a slide: `pickedFile`, else the file that is waiting to upload, else the
 * server's file. It is null while loading, and when no file is reachable.
 */
export function useMediaUri(
  mediaSlide: MediaSlide | undefined,
  pickedFile?: LocalMediaFile,
): string | null {
  const serverUrl = useAppSelector(selectServerUrl);
  const queuedFile = useAppSelector(
    state => uploadsTable.selectByKey(state, mediaSlide?.id ?? '')?.file,
  );
  const localFile = pickedFile ?? queuedFile;
  const localUri = useLocalUri(localFile);
  const { currentData: link } = useGetMediaLinkQuery(mediaSlide?.storagePath || skipToken, {
    refetchOnMountOrArgChange: false,
  });
  if (localFile !== undefined) {
    return localUri;
  }
  return link ? serverUrl + link.url : null;
}
