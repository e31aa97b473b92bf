import type { LucideIcon } from 'lucide-react-native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import DoorOpen from 'lucide-react-native/icons/door-open';
import FileCheck from 'lucide-react-native/icons/file-check';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Gauge from 'lucide-react-native/icons/gauge';
import Handshake from 'lucide-react-native/icons/handshake';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Leaf from 'lucide-react-native/icons/leaf';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Package from 'lucide-react-native/icons/package';
import Siren from 'lucide-react-native/icons/siren';
import Wrench from 'lucide-react-native/icons/wrench';

import type { SectionKey } from '@/domain/sections';

export const SECTION_ICONS: Record<SectionKey, LucideIcon> = {
  management: HardHat,
  preStart: ListChecks,
  methodology: ListOrdered,
  permits: FileCheck,
  access: DoorOpen,
  tools: Wrench,
  materials: Package,
  environmental: Leaf,
  emergency: Siren,
  inspections: ClipboardCheck,
  testing: Gauge,
  completion: Handshake,
  substances: FlaskConical,
};
