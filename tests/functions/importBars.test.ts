import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { importBars } from '../../scripts/import-bars/importBars';
import { parseBars } from '../../scripts/import-bars/parseBars';
import { createBar, createNeighbourhood, getBar, listDocuments } from '../support/documents';
import { adminFirestore } from '../support/emulators';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

function buildRow(name, neighbourhood = '') {
  return `${name},1 Frith Street,W1D 5LW,51.5134,-0.1316,${neighbourhood}`;
}

function buildRows(rowCount) {
  return Array.from({ length: rowCount }, (_, index) => buildRow(`Bar ${index}`));
}

function importRows(rows, onProgress = jest.fn()) {
  const text = ['name,address,postcode,lat,lng,neighbourhood', ...rows].join('\n');
  return importBars(adminFirestore, parseBars(text).bars, onProgress);
}

function runCommandInDocs(...commandArguments) {
  return promisify(execFile)('npm', ['run', '--silent', 'import-bars', ...commandArguments], {
    cwd: path.join(ROOT_DIRECTORY, 'docs'),
  });
}

beforeEach(() => createNeighbourhood({ id: 'soho', name: 'Soho' }));

describe('importBars', () => {
  test('creates a draft that barSchema accepts', async () => {
    await importRows([buildRow('Juniper')]);

    const [{ id }] = await listDocuments('bars');
    expect(await getBar(id)).toMatchObject({
      name: 'Juniper',
      neighbourhoodId: 'soho',
      status: 'draft',
      revision: 1,
      ratingCount: 0,
      publishedAt: null,
      pushedAt: null,
    });
  });

  test('creates no push job', async () => {
    await importRows([buildRow('Juniper')]);

    expect(await listDocuments('pushJobs')).toEqual([]);
  });

  test('a second run changes no document', async () => {
    await importRows(buildRows(2));
    const barsBefore = await listDocuments('bars');

    await importRows(buildRows(2));

    expect(await listDocuments('bars')).toEqual(barsBefore);
  });

  test('completes a partial import', async () => {
    await importRows(buildRows(2));

    expect(await importRows(buildRows(5))).toEqual({ createdCount: 3, existingCount: 2 });
  });

  test.each(['draft', 'published', 'archived'])(
    'skips the name and postcode of a bar with status %s',
    async (status) => {
      await createBar({ name: "Heron's Rest", postcode: 'W1D 5LW', status });

      expect(await importRows([buildRow('HERON’S REST')])).toEqual({
        createdCount: 0,
        existingCount: 1,
      });
    },
  );

  test('creates a bar whose name exists at another postcode', async () => {
    await createBar({ name: 'Juniper', postcode: 'E1 6AN' });

    expect(await importRows([buildRow('Juniper')])).toEqual({ createdCount: 1, existingCount: 0 });
  });

  test('keeps an imported bar that an editor renamed', async () => {
    await importRows([buildRow('Juniper')]);
    const [{ id }] = await listDocuments('bars');
    await adminFirestore.doc(`bars/${id}`).update({ name: 'Juniper Room' });

    await importRows([buildRow('Juniper')]);

    expect(await listDocuments('bars')).toMatchObject([{ name: 'Juniper Room' }]);
  });

  test('concurrent runs create each bar once', async () => {
    const rows = buildRows(30);

    await Promise.all([importRows(rows), importRows(rows), importRows(rows)]);

    expect(await listDocuments('bars')).toHaveLength(30);
  });

  test('an unknown neighbourhood in the last row prevents every write', async () => {
    const rows = [buildRow('Juniper'), buildRow('Third Shift', 'Atlantis')];

    await expect(importRows(rows)).rejects.toThrow('line 3, column neighbourhood');

    expect(await listDocuments('bars')).toEqual([]);
  });

  test('reports progress after each 500 bars', async () => {
    const onProgress = jest.fn();

    await importRows(buildRows(501), onProgress);

    expect(onProgress.mock.calls).toEqual([
      [500, 501],
      [501, 501],
    ]);
  });
});

describe('npm run import-bars', () => {
  test('imports the sample from a path relative to the working directory', async () => {
    await createNeighbourhood({ name: 'Shoreditch' });

    const { stdout } = await runCommandInDocs('--', 'bars.sample.csv');

    expect(stdout).toBe('drafts created: 4, already in the guide: 0, repeated in the file: 0\n');
  });

  test('--dry-run prints a line of JSON per bar, then the counts', async () => {
    const { stdout } = await runCommandInDocs('--', 'bars.sample.csv', '--dry-run');

    const lines = stdout.trimEnd().split('\n');
    expect(JSON.parse(lines[0])).toMatchObject({
      name: 'The Paper Kestrel',
      neighbourhood: 'Soho',
    });
    expect(lines.slice(4)).toEqual(['valid: 4, repeated in the file: 0, written: 0']);
  });

  test.each(['-- bars.sample.csv --dry-run', 'bars.sample.csv --dry-run'])(
    'the arguments "%s" write nothing',
    async (commandLine) => {
      await runCommandInDocs(...commandLine.split(' '));

      expect(await listDocuments('bars')).toEqual([]);
    },
  );

  test('exits with status 1 when a row names a missing neighbourhood', async () => {
    await expect(runCommandInDocs('--', 'bars.sample.csv')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('line 3, column neighbourhood, value "Shoreditch"'),
    });
  });
});
