import { Banner } from '@/components/common/Banner';
import type { MissingFile } from '@/domain/backup';
import { formatCount } from '@/domain/text';

const MAX_NAME_COUNT = 5;

interface MissingFilesBannerProps {
  missingFiles: MissingFile[];
}

export function MissingFilesBanner({ missingFiles }: MissingFilesBannerProps) {
  if (missingFiles.length === 0) return null;
  const lines = missingFiles.slice(0, MAX_NAME_COUNT).map(({ name }) => `• ${name}`);
  const otherCount = missingFiles.length - lines.length;
  if (otherCount > 0) lines.push(`• ${otherCount} more, listed in the backup’s manifest.json`);
  return (
    <Banner
      tone="warning"
      title={`${formatCount(missingFiles.length, 'file is', 'files are')} not in this backup`}
      message={['Missing from the phone at the time of export:', ...lines].join('\n')}
    />
  );
}
