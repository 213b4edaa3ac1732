import path from 'node:path';
import { parseArgs } from 'node:util';

import { parseBars, type ParsedFile } from './import-bars/parseBars';
import { readCsvFile } from './import-bars/readCsvFile';

const USAGE = 'usage: npm run import-bars -- <file.csv> [--dry-run]';

function printBars({ bars, repeatedRowCount }: ParsedFile): void {
  for (const { fields, neighbourhoodName } of bars) {
    console.log(JSON.stringify({ ...fields, neighbourhood: neighbourhoodName }));
  }
  console.log(`valid: ${bars.length}, repeated in the file: ${repeatedRowCount}, written: 0`);
}

function printProgress(processedCount: number, totalCount: number): void {
  console.error(`processed ${processedCount} of ${totalCount}`);
}

async function writeBars({ bars, repeatedRowCount }: ParsedFile): Promise<void> {
  // Imported here so that a dry run does not load Firebase.
  const { getFirestore } = await import('firebase-admin/firestore');
  const { createAdminApp } = await import('./adminApp');
  const { importBars } = await import('./import-bars/importBars');

  const firestore = getFirestore(createAdminApp());
  const { createdCount, existingCount } = await importBars(firestore, bars, printProgress);
  console.log(
    `drafts created: ${createdCount}, already in the guide: ${existingCount}, ` +
      `repeated in the file: ${repeatedRowCount}`,
  );
}

async function runCommand(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    // npm consumes a --dry-run that precedes "--", still runs the script, and sets this variable.
    options: { 'dry-run': { type: 'boolean', default: process.env.npm_config_dry_run === 'true' } },
  });
  const [fileArgument] = positionals;
  if (fileArgument === undefined || positionals.length > 1) {
    throw new Error(USAGE);
  }

  // npm runs scripts in the package root, and sets INIT_CWD to the caller's working directory.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', fileArgument);
  const parsedFile = parseBars(await readCsvFile(filePath));
  for (const heading of parsedFile.ignoredHeadings) {
    console.error(`warning: ignored unrecognised column ${JSON.stringify(heading)}`);
  }

  if (values['dry-run']) {
    printBars(parsedFile);
  } else {
    await writeBars(parsedFile);
  }
}

runCommand().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
