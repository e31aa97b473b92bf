import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { getUserMessage } from '@/domain/errors';

import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  title?: string;
}

export function ErrorState({ error, onRetry, title = 'This could not be loaded' }: ErrorStateProps) {
  useAnnouncement(title);
  return (
    <EmptyState
      icon={TriangleAlert}
      title={title}
      message={getUserMessage(error)}
      action={{ label: 'Try again', icon: RotateCw, onPress: onRetry }}
    />
  );
}
