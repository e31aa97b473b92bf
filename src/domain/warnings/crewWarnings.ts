import type { Finding } from '../approval';
import type { CalendarDate } from '../dates';
import type { DocumentContent } from '../documents';
import { getExpiryStatus } from '../workforce';

export function findMissingSupervisor({ document }: DocumentContent): Finding[] {
  if (document.supervisorWorkerId !== null) return [];
  return [{ message: 'No supervisor is named.', target: { stepKey: 'workforce', fieldKey: 'supervisorWorkerId' } }];
}

/** Without an end date, the job is known to last until its start date only. */
export function findLapsingEvidence({ document, crew, evidence }: DocumentContent, today: CalendarDate): Finding[] {
  const lastWorkDate = document.endDate ?? document.startDate;
  return crew.flatMap((member) =>
    evidence
      .filter((item) => item.workerId === member.id)
      .flatMap(({ id, title, expiresOn }): Finding[] => {
        const isExpired = getExpiryStatus(expiresOn, today) === 'expired';
        if (!isExpired && getExpiryStatus(expiresOn, lastWorkDate) !== 'expired') return [];
        const problem = isExpired ? 'has expired' : 'expires before the job ends';
        return [
          { message: `${member.name}’s “${title}” ${problem}.`, target: { stepKey: 'competencies', fieldKey: id } },
        ];
      }),
  );
}

export function findWorkersWithoutEvidence({ crew, evidence }: DocumentContent): Finding[] {
  return crew
    .filter((member) => !evidence.some((item) => item.workerId === member.id))
    .map(({ id, name }) => ({
      message: `${name} has no linked evidence.`,
      target: { stepKey: 'competencies', fieldKey: id },
    }));
}
