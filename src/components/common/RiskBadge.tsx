import { formatRiskRating, getRiskBand } from '@/domain/risk';

import { Badge } from './Badge';

export function RiskBadge({ rating }: { rating: number | null }) {
  return <Badge label={formatRiskRating(rating)} tone={rating === null ? 'neutral' : getRiskBand(rating)} />;
}
