// Usage: npx tsx dev/seed/index.ts [photoBaseUrl]
import { seedEmulators } from './seedEmulators';
import { getPhotoBaseUrl, LOOPBACK_HOST } from '../server/addresses';

const photoBaseUrl = process.argv[2] ?? getPhotoBaseUrl(LOOPBACK_HOST);

seedEmulators(photoBaseUrl)
  .then((documentCount) => console.log(`Seeded ${documentCount} documents.`))
  .catch((error: unknown) => {
    console.error(error);
    process.exitCode = 1;
  });
