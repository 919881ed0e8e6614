import type { ScreenMap } from '../../navigation/screenMap';
import { ImportPreviewScreen } from './ImportPreviewScreen';
import { ImportScreen } from './ImportScreen';

export type ImportParamList = {
  Import: undefined;
  ImportPreview: { entryId: string };
};

export const importScreens: ScreenMap<ImportParamList> = {
  Import: ImportScreen,
  ImportPreview: ImportPreviewScreen,
};
