import type { LucideIcon } from 'lucide-react-native';
import AirVent from 'lucide-react-native/icons/air-vent';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Building from 'lucide-react-native/icons/building';
import Cable from 'lucide-react-native/icons/cable';
import Car from 'lucide-react-native/icons/car';
import Cog from 'lucide-react-native/icons/cog';
import Cylinder from 'lucide-react-native/icons/cylinder';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Drill from 'lucide-react-native/icons/drill';
import Droplets from 'lucide-react-native/icons/droplets';
import Fence from 'lucide-react-native/icons/fence';
import Flame from 'lucide-react-native/icons/flame';
import Forklift from 'lucide-react-native/icons/forklift';
import Frame from 'lucide-react-native/icons/frame';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import Hammer from 'lucide-react-native/icons/hammer';
import Heater from 'lucide-react-native/icons/heater';
import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import PaintRoller from 'lucide-react-native/icons/paint-roller';
import Pickaxe from 'lucide-react-native/icons/pickaxe';
import Ruler from 'lucide-react-native/icons/ruler';
import Shovel from 'lucide-react-native/icons/shovel';
import SolarPanel from 'lucide-react-native/icons/solar-panel';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Tent from 'lucide-react-native/icons/tent';
import Tractor from 'lucide-react-native/icons/tractor';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import Weight from 'lucide-react-native/icons/weight';
import Zap from 'lucide-react-native/icons/zap';

const BUILT_IN_TEMPLATE_ICONS: Record<string, LucideIcon> = {
  'flat-roofing': Building,
  'pitched-roofing': House,
  scaffolding: Fence,
  'solar-installation': SolarPanel,
  'mewp-work': ArrowUpFromLine,
  trenching: Shovel,
  'concrete-pour': Layers,
  'road-repair': TrafficCone,
  paving: LayoutGrid,
  'manhole-entry': Cylinder,
  bricklaying: BrickWall,
  'steel-erection': Frame,
  'soft-strip': Pickaxe,
  'structural-opening': DoorOpen,
  'crane-lift': Weight,
  'electrical-isolation': Zap,
  'hot-work': Flame,
  plumbing: Droplets,
  'boiler-replacement': Heater,
  'air-conditioning': AirVent,
  'data-cabling': Cable,
  painting: PaintRoller,
  drylining: Drill,
  carpentry: Hammer,
  'floor-laying': Ruler,
  'window-replacement': Grid2x2,
  'commercial-cleaning': SprayCan,
  'gutter-cleaning': Sparkles,
  'machine-maintenance': Cog,
  'forklift-unloading': Forklift,
  'vehicle-servicing': Car,
  'tree-work': TreeDeciduous,
  'grounds-maintenance': Tractor,
  'event-build': Tent,
};

/** Every saved template has the bookmark icon. */
export function getTemplateIcon(templateId: string): LucideIcon {
  return BUILT_IN_TEMPLATE_ICONS[templateId] ?? Bookmark;
}
