import { listDocuments } from '@/database/documents';
import { startServices } from '@/services/startServices';

import { loadSampleData } from '../../dev/sampleData/loadSampleData';
import { readSampleFileFromDisk } from '../../dev/sampleData/readSampleFileFromDisk';
import { createFakeDeviceServices } from '../fakes/createFakeDeviceServices';

test('loads a document of each type and each status', async () => {
  const deviceServices = createFakeDeviceServices();
  await loadSampleData(deviceServices, readSampleFileFromDisk);
  const { database } = await startServices(deviceServices);
  const documents = await listDocuments(database, { query: '', status: null }, { offset: 0, limit: 10 });
  expect(documents.map(({ ref, type, status }) => `${ref} ${type} ${status}`)).toEqual([
    'ACME-0004-v1 JSA Draft',
    'ACME-0002-v2 RAMS Approved',
    'ACME-0003-v1 JHA InReview',
    'ACME-0002-v1 RAMS Superseded',
    'ACME-0001-v1 SWMS Approved',
  ]);
});
