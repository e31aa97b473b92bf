import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/common/Banner';
import { formatCalendarDate } from '@/domain/dates';
import { getLaterVersion, isReviewOverdue, type DocumentDetails } from '@/domain/documents';
import { useCompany } from '@/hooks/useCompany';
import { useToday } from '@/hooks/useToday';
import type { RootNavigation } from '@/navigation/types';

/** Warns that a version is Superseded or past its review date. Otherwise renders nothing. */
export function StatusNotice({ details }: { details: DocumentDetails }) {
  const navigation = useNavigation<RootNavigation>();
  const { dateFormat } = useCompany();
  const today = useToday();
  const { document } = details;
  const laterVersion = getLaterVersion(details);

  if (laterVersion) {
    return (
      <Banner
        tone="warning"
        title="Do not work to this version"
        message={`It is superseded. The latest is version ${laterVersion.version}.`}
        action={{
          label: 'Open the latest version',
          onPress: () => navigation.replace('DocumentOverview', { documentId: laterVersion.id }),
        }}
      />
    );
  }
  if (document.status === 'Superseded') {
    return (
      <Banner
        tone="warning"
        title="Do not work to this version"
        message="It was superseded by a version that has been deleted. Start a new revision to issue it again."
      />
    );
  }
  if (document.reviewDate && isReviewOverdue(document, today)) {
    return (
      <Banner
        tone="warning"
        title="Review overdue"
        message={`It was due on ${formatCalendarDate(document.reviewDate, dateFormat)}. Start a new revision to review it.`}
      />
    );
  }
  return null;
}
