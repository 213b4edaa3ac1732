// These values are what released builds have stored on phones. Never edit them to make a test pass.
import { createCatalogCache } from './catalog/catalogCache';
import storedValues from './formatVersion1.fixture.json';
import { openMemberRepository } from './member/memberRepository';
import { createStoredSettings } from './settings';
import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { createFirestorePushGateway } from '../notifications/firestorePushGateway';
import type { Services } from '../services';
import { createStores } from '../stores';

async function createVersion1Storage() {
  const storage = createMemoryStorage();
  await storage.setItem('catalog', 'a:1');
  await storage.setItem('members/member-1/cache', 'a:1');
  for (const [key, value] of Object.entries(storedValues)) {
    await storage.setItem(key, JSON.stringify({ formatVersion: 1, value }));
  }
  return storage;
}

/** Converts Dates to ISO strings and Maps to arrays, as they are stored. */
function convertToJson(value: unknown) {
  return JSON.parse(
    JSON.stringify(value, (_key, field) => (field instanceof Map ? [...field.values()] : field)),
  );
}

test('version 1 settings open whole', async () => {
  const settings = await createStoredSettings(await createVersion1Storage()).read();

  expect(settings).toMatchObject(storedValues.settings);
});

test('a version 1 installation token is reused', async () => {
  const pushGateway = createFirestorePushGateway({
    storage: await createVersion1Storage(),
  } as unknown as Services);

  expect(await pushGateway.register()).toBe(storedValues.installationToken);
});

test('a version 1 catalog opens whole', async () => {
  const catalog = await createCatalogCache(await createVersion1Storage()).read();

  expect(convertToJson(catalog)).toMatchObject(storedValues['catalog/a/0']);
});

test("a version 1 member's cache, queue, drafts and plan open whole", async () => {
  const services = { storage: await createVersion1Storage() } as unknown as Services;

  const repository = await openMemberRepository({ services, stores: createStores() }, 'member-1');

  expect(convertToJson(repository.getRecord())).toMatchObject({
    serverData: storedValues['members/member-1/cache/a/0'],
    queueEntries: storedValues['members/member-1/queue'],
    reviewDrafts: storedValues['members/member-1/reviewDrafts'],
    nightPlan: storedValues['members/member-1/nightPlan'],
  });
});
