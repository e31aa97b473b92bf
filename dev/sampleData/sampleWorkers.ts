import { addCalendarDays } from '@/domain/dates';
import type { EvidenceKind } from '@/domain/workforce';
import { getToday, type ServiceContext } from '@/services/context';
import { createEvidence } from '@/services/workforce/editEvidence';
import { createWorker, setWorkerArchived } from '@/services/workforce/editWorkers';

import type { SampleFiles } from './sampleFiles';

interface SampleWorker {
  name: string;
  trade: string;
  evidence: [kind: EvidenceKind, title: string, daysUntilExpiry: number | null][];
  archived?: boolean;
}

const SAMPLE_WORKERS: SampleWorker[] = [
  {
    name: 'Dana Okafor',
    trade: 'Supervisor',
    evidence: [
      ['TradeCard', 'Supervisor skills card', 640],
      ['Training', 'Site supervision course', 21],
      ['Certificate', 'Fire warden certificate', 28],
    ],
  },
  {
    name: 'Tomasz Kowal',
    trade: 'Roofer',
    evidence: [
      ['TradeCard', 'Roofer skills card', 410],
      ['Training', 'Work at height training', -12],
      ['Qualification', 'Roofing diploma', null],
    ],
  },
  {
    name: 'Lee Marsh',
    trade: 'Scaffolder',
    evidence: [
      ['TradeCard', 'Scaffolder card', 820],
      ['Certificate', 'First aid at work', 9],
    ],
  },
  {
    name: 'Ana Baptista',
    trade: 'Electrician',
    evidence: [
      ['Licence', 'Electrical licence', 700],
      ['Training', 'Low-voltage rescue and CPR', 240],
    ],
  },
  {
    name: 'Minh Nguyễn',
    trade: 'Apprentice electrician',
    evidence: [['TradeCard', 'Construction induction card', null]],
  },
  {
    name: 'Marcus Bell',
    trade: 'Excavator operator',
    evidence: [
      ['Licence', 'Excavator operator card', 300],
      ['Training', 'Excavation competent person', 520],
    ],
  },
  { name: 'José Ortega', trade: 'Pipe layer', evidence: [] },
  { name: 'Owen Price', trade: 'Labourer', evidence: [['TradeCard', 'Labourer card', -200]], archived: true },
];

const VALIDITY_DAYS = 3 * 365;

export async function createSampleWorkers(context: ServiceContext, files: SampleFiles): Promise<void> {
  const today = getToday(context);
  for (const [index, { name, trade, evidence, archived }] of SAMPLE_WORKERS.entries()) {
    const phone = `07700 90010${index}`;
    const workerId = await createWorker(context, { name, trade, employer: 'Acme Contracting Ltd', phone, notes: '' });
    for (const [evidenceIndex, [kind, title, daysUntilExpiry]] of evidence.entries()) {
      await createEvidence(context, workerId, {
        kind,
        title,
        number: `SMP-${4810 + index * 37 + evidenceIndex}`,
        issuedOn: addCalendarDays(today, (daysUntilExpiry ?? 0) - VALIDITY_DAYS),
        expiresOn: daysUntilExpiry === null ? null : addCalendarDays(today, daysUntilExpiry),
        file: kind === 'TradeCard' ? files.card : files.record,
      });
    }
    if (archived) await setWorkerArchived(context, workerId, true);
  }
}
