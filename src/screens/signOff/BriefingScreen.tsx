import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { QueryScreen } from '@/components/common/QueryScreen';
import { SignatureCapture } from '@/components/signOff/SignatureCapture';
import { getDefaultBriefer, type Attendee } from '@/domain/briefings';
import { getBriefingTopics } from '@/domain/briefingTopics';
import type { DocumentContent } from '@/domain/documents';
import { useDocumentContent } from '@/hooks/documents/documentQueries';
import { useRunService } from '@/hooks/useRunService';
import type { ScreenProps } from '@/navigation/types';
import { signBriefing } from '@/services/documents/editBriefings';

import { ReadAloud } from './briefing/ReadAloud';
import { SigningRoster } from './briefing/SigningRoster';

export function BriefingScreen({ route }: ScreenProps<'Briefing'>) {
  return (
    <QueryScreen title="Crew briefing" query={useDocumentContent(route.params.documentId)}>
      {(content) => <BriefingStages content={content} />}
    </QueryScreen>
  );
}

/** Each topic is read aloud, and then the roster opens a signature pad for each attendee. */
function BriefingStages({ content }: { content: DocumentContent }) {
  const { goBack } = useNavigation();
  const runService = useRunService();
  const [topicIndex, setTopicIndex] = useState(0);
  const [briefedBy, setBriefedBy] = useState(() => getDefaultBriefer(content));
  const [attendee, setAttendee] = useState<Attendee | null>(null);
  const topics = getBriefingTopics(content);
  const topic = topics[topicIndex];

  // Going back from the pad returns to the roster.
  usePreventRemove(attendee !== null, () => setAttendee(null));

  async function saveSignature(workerId: string, signaturePath: string): Promise<void> {
    await runService(signBriefing, content.document.id, { workerId, briefedBy: briefedBy.trim(), signaturePath });
    setAttendee(null);
  }

  if (topic) {
    return (
      <ReadAloud
        topic={topic}
        topicIndex={topicIndex}
        topicCount={topics.length}
        onSelectIndex={setTopicIndex}
        onLeave={goBack}
      />
    );
  }
  if (attendee) {
    return (
      <SignatureCapture
        title="Sign the briefing"
        reference={content.document.ref}
        signerName={attendee.name}
        statement="I have been briefed on this document, I understand it, and I will follow it."
        onSave={(signaturePath) => saveSignature(attendee.id, signaturePath)}
        onBack={goBack}
      />
    );
  }
  return (
    <SigningRoster
      details={content}
      briefedBy={briefedBy}
      onChangeBriefedBy={setBriefedBy}
      onSelectAttendee={setAttendee}
      onReadAgain={() => setTopicIndex(0)}
      onLeave={goBack}
    />
  );
}
