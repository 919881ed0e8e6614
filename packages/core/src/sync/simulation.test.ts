import fc from 'fast-check';
import { expect, vi } from 'vitest';
import { test } from '../../../../dev/harness/deviceFixtures';
import { deleteRecord, saveRecord } from '../records';
import { selectCurrentRoomId } from '../session';
import { buildSetlistItem, buildSong } from '../testing';
import { selectFailedWrites } from '.';

const STEP_COUNT = 250;
/** Songs by this author are never deleted, so that every write to them can be accounted for. */
const AUDITED_AUTHOR = 'Audited';

function pickRecord(records, { choice }) {
  return records[choice % records.length];
}

/** Appends the step's unique line to `song`, and records the line if the song is audited. */
function appendLine(device, song, step) {
  const [section, ...otherSections] = song.sections;
  device.dispatch(
    saveRecord('songs', {
      ...song,
      sections: [{ ...section, text: `${section.text}\n${step.line}` }, ...otherSections],
    }),
  );
  if (song.author === AUDITED_AUTHOR) {
    step.auditedLines.push(step.line);
  }
}

async function synchronizeWithFaults(device, faults) {
  device.nextFaults = faults;
  await device.synchronize().catch(error => expect(error.code).toBe('network'));
  device.nextFaults = [];
}

function failRequest(fault) {
  return (device, { choice }) =>
    synchronizeWithFaults(device, [...Array(choice % 5).fill('none'), fault]);
}

function synchronize(device) {
  return synchronizeWithFaults(device, Array(STEP_COUNT).fill('none'));
}

/** Runs `applyOperation` on one of the device's records, if it has any. */
function withRecord(collection, applyOperation) {
  return (device, step) => {
    const record = pickRecord(device.listRecords(collection), step);
    return record && applyOperation(device, record, step);
  };
}

const operations = {
  createAuditedSong: (device, step) =>
    appendLine(device, buildSong({ author: AUDITED_AUTHOR }), step),
  createDeletableSong: (device, step) => appendLine(device, buildSong(), step),
  editSong: withRecord('songs', appendLine),
  editFirstSong: (device, step) => operations.editSong(device, { ...step, choice: 0 }),
  deleteSong: withRecord(
    'songs',
    (device, song) =>
      song.author !== AUDITED_AUTHOR && device.dispatch(deleteRecord('songs', song.id)),
  ),
  addItem: withRecord('songs', (device, song, { choice }) =>
    device.dispatch(
      saveRecord(
        'setlistItems',
        buildSetlistItem({
          roomId: device.select(selectCurrentRoomId),
          refId: song.id,
          position: choice,
        }),
      ),
    ),
  ),
  moveItem: withRecord('setlistItems', (device, item, { choice }) =>
    device.dispatch(saveRecord('setlistItems', { ...item, position: choice })),
  ),
  removeItem: withRecord('setlistItems', (device, item) =>
    device.dispatch(deleteRecord('setlistItems', item.id)),
  ),
  synchronize,
  dropRequest: failRequest('dropRequest'),
  dropResponse: failRequest('dropResponse'),
  restartApp: device => device.restart(),
  async crashBeforeStoringResponses(device) {
    await device.operator.services.persistor.flush();
    const spies = ['setMany', 'removeMany'].map(method =>
      vi.spyOn(device.platform.storage, method).mockResolvedValue(),
    );
    await synchronize(device);
    await device.restart();
    spies.forEach(spy => spy.mockRestore());
  },
};

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  operationName: fc.constantFrom(...Object.keys(operations)),
  choice: fc.nat(1_000),
});

test.for([1, 2, 3, 4, 5])(
  'three devices converge with every write applied exactly once (seed %i)',
  { timeout: 120_000 },
  async (seed, { server, startAccount }) => {
    const [observer, ...devices] = await startAccount(4);
    const auditedLines = [];
    appendLine(observer, buildSong({ author: AUDITED_AUTHOR }), {
      line: 'Shared song',
      auditedLines,
    });
    for (const device of [observer, ...devices]) {
      await device.synchronize();
      device.isOffline = true;
    }

    const steps = fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true });
    for (const [stepIndex, { deviceIndex, operationName, choice }] of steps.entries()) {
      await operations[operationName](devices[deviceIndex], {
        choice,
        line: `Step ${stepIndex}`,
        auditedLines,
      });
      if (stepIndex === STEP_COUNT / 2) {
        await server.restart();
      }
    }
    for (const device of [...devices, ...devices, observer]) {
      await device.goOnline();
    }

    for (const device of devices) {
      expect(device.getAllEntities()).toEqual(observer.getAllEntities());
      expect(device.select(selectFailedWrites)).toEqual([]);
    }
    const auditedSongs = observer
      .listRecords('songs')
      .filter(song => song.author === AUDITED_AUTHOR);
    expect(auditedSongs.flatMap(song => song.sections[0].text.split('\n'))).toEqual(
      expect.arrayContaining(auditedLines),
    );
    // Each applied write either raises a song's version by one or creates a song with version 1.
    expect(auditedSongs.reduce((sum, song) => sum + song.version, 0)).toBe(auditedLines.length);
  },
);
