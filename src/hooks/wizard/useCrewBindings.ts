import { useOverlay } from '@/components/overlay/useOverlay';
import type { DocumentDetails } from '@/domain/documents';
import { formatCount, joinText } from '@/domain/text';
import type { CrewMember, EvidenceItem } from '@/domain/workforce';
import type { ServiceContext } from '@/services/context';
import {
  addCrewMember,
  linkEvidence,
  removeCrewMember,
  setSupervisor,
  unlinkEvidence,
} from '@/services/documents/editCrew';

import type { DocumentEditor } from '../documents/useDocumentEditor';
import { useServiceContext } from '../useServiceContext';

interface RemovedMember {
  workerId: string;
  wasSupervisor: boolean;
  evidenceIds: string[];
}

async function restoreMember(context: ServiceContext, documentId: string, member: RemovedMember): Promise<void> {
  await (member.wasSupervisor ? setSupervisor : addCrewMember)(context, documentId, member.workerId);
  await linkEvidence(context, documentId, member.evidenceIds);
}

/** Binds the crew, its supervisor and its linked evidence, so that a tap shows at once and is saved in order. */
export function useCrewBindings({ document, crew, evidence }: DocumentDetails, editor: DocumentEditor) {
  const context = useServiceContext();
  const { showToast } = useOverlay();
  const documentId = document.id;

  async function removeMember({ id: workerId, name }: CrewMember): Promise<void> {
    const wasSupervisor = document.supervisorWorkerId === workerId;
    const evidenceIds = evidence.filter((item) => item.workerId === workerId).map((item) => item.id);
    await removeCrewMember(context, documentId, workerId);
    // Otherwise, ticking the worker again restores everything.
    if (!wasSupervisor && evidenceIds.length === 0) return;
    const sentences = [
      `${name} removed.`,
      wasSupervisor && 'There is no supervisor now.',
      evidenceIds.length > 0 && `${formatCount(evidenceIds.length, 'record')} unlinked.`,
    ];
    const undo = () => editor.startEdit(restoreMember, documentId, { workerId, wasSupervisor, evidenceIds });
    showToast({ message: joinText(sentences, ' '), tone: 'info', action: { label: 'Undo', onPress: undo } });
  }

  return {
    bindMembership: (worker: CrewMember) =>
      editor.bindValue(
        `crew/${worker.id}`,
        crew.some((member) => member.id === worker.id),
        (isMember) => (isMember ? addCrewMember(context, documentId, worker.id) : removeMember(worker)),
      ),

    bindSupervisor: () =>
      editor.bindValue('supervisorWorkerId', document.supervisorWorkerId, (workerId) =>
        setSupervisor(context, documentId, workerId),
      ),

    bindEvidenceLink: ({ id }: EvidenceItem) =>
      editor.bindValue(
        `evidence/${id}`,
        evidence.some((item) => item.id === id),
        (isLinked) => (isLinked ? linkEvidence(context, documentId, [id]) : unlinkEvidence(context, documentId, id)),
      ),
  };
}
