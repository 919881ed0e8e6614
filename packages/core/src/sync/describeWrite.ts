import type { TFunction } from 'i18next';
import { collectionsByItemKind, recordSelectors, type AnyRecord } from '../records';
import type { Write } from '../records/writes';
import type { RootState } from '../store/types';

export interface WriteDescription {
  title: string;
  subtitle: string;
  /** The lyrics or slide text that the write carries, or an empty string. */
  content: string;
}

function getRecordName(state: RootState, record: AnyRecord | undefined): string {
  if (record === undefined) {
    return '';
  }
  if ('refId' in record) {
    return getRecordName(
      state,
      recordSelectors[collectionsByItemKind[record.kind]].selectById(state, record.refId),
    );
  }
  if ('title' in record) {
    return record.title;
  }
  if ('name' in record) {
    return record.name;
  }
  return 'label' in record ? record.label : '';
}

function getRecordText(record: AnyRecord): string {
  if ('sections' in record) {
    return record.sections.map(({ label, text }) => `${label}\n${text}`).join('\n\n');
  }
  return 'text' in record ? record.text : '';
}

export function describeWrite(
  state: RootState,
  write: Write,
  t: TFunction<'sync'>,
): WriteDescription {
  if (write.type === 'request') {
    return { title: t('requestTitle'), subtitle: t('put'), content: '' };
  }
  const record =
    write.type === 'put' ? write.record : state.records[write.collection][write.recordId];
  const name = getRecordName(state, record);
  const collectionName = t(write.collection);
  return {
    title: name || collectionName,
    subtitle: name ? `${collectionName} · ${t(write.type)}` : t(write.type),
    content: write.type === 'put' ? getRecordText(write.record) : '',
  };
}
