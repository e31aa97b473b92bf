import type { LucideIcon } from 'lucide-react-native';
import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import ImageIcon from 'lucide-react-native/icons/image';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Plug from 'lucide-react-native/icons/plug';

import { getKeys } from '@/domain/collections';
import { ATTACHMENT_CATEGORY_LABELS, type AttachmentCategory } from '@/domain/files';

export const ATTACHMENT_CATEGORY_DETAILS: Record<AttachmentCategory, { icon: LucideIcon; description: string }> = {
  PAT: { icon: Plug, description: 'Portable equipment tests' },
  COSHH: { icon: FlaskConical, description: 'Chemical risk assessments' },
  SDS: { icon: FileWarning, description: 'From each product’s supplier' },
  Image: { icon: ImageIcon, description: 'Site photos and sketches' },
  Other: { icon: Paperclip, description: 'Permits, plans and drawings' },
};

export const ATTACHMENT_CATEGORY_OPTIONS = getKeys(ATTACHMENT_CATEGORY_LABELS).map((category) => ({
  value: category,
  label: ATTACHMENT_CATEGORY_LABELS[category],
  ...ATTACHMENT_CATEGORY_DETAILS[category],
}));
