import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform, type LocalMediaFile } from '../platform';
import { useAppStore } from '../store';
import { findFileProblem, type FileProblem } from './fileValidation';
import { releasePickedFile, retainPickedFile } from './pickedFiles';
import { deleteLocalFile } from './uploads';

interface PickedFile {
  file: LocalMediaFile | undefined;
  error: string | undefined;
  isPicking: boolean;
  /** Resolves to null if the user cancels or the file is refused. The previous file then stays. */
  pickFile: () => Promise<LocalMediaFile | null>;
  reportMissingFile: () => void;
}

/** Holds an editor's file. Its copy is deleted when it is replaced or abandoned, unless it is queued. */
export function usePickedFile(): PickedFile {
  const { t } = useTranslation('media');
  const { mediaFiles } = usePlatform();
  const store = useAppStore();
  const [file, setFile] = useState<LocalMediaFile>();
  const [problem, setProblem] = useState<FileProblem | 'unreadable' | 'fileRequired' | null>(null);
  const [isPicking, setIsPicking] = useState(false);

  useEffect(
    () => () => {
      if (file) {
        store.dispatch(releasePickedFile(file));
      }
    },
    [file, store],
  );

  function acceptFile(candidate: LocalMediaFile): LocalMediaFile | null {
    const candidateProblem = findFileProblem(candidate);
    setProblem(candidateProblem);
    if (candidateProblem !== null) {
      store.dispatch(deleteLocalFile(candidate));
      return null;
    }
    store.dispatch(retainPickedFile(candidate));
    setFile(candidate);
    return candidate;
  }

  async function pickFile(): Promise<LocalMediaFile | null> {
    setIsPicking(true);
    try {
      const candidate = await mediaFiles.pickFile();
      return candidate && acceptFile(candidate);
    } catch {
      setProblem('unreadable');
      return null;
    } finally {
      setIsPicking(false);
    }
  }

  return {
    file,
    isPicking,
    pickFile,
    error: problem === null ? undefined : t(`errors.${problem}`),
    reportMissingFile: () => setProblem('fileRequired'),
  };
}
