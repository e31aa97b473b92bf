import type { LucideIcon } from 'lucide-react-native';
import Biohazard from 'lucide-react-native/icons/biohazard';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import CloudSunRain from 'lucide-react-native/icons/cloud-sun-rain';
import Construction from 'lucide-react-native/icons/construction';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Drill from 'lucide-react-native/icons/drill';
import Ear from 'lucide-react-native/icons/ear';
import Flame from 'lucide-react-native/icons/flame';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Footprints from 'lucide-react-native/icons/footprints';
import Forklift from 'lucide-react-native/icons/forklift';
import Gauge from 'lucide-react-native/icons/gauge';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Leaf from 'lucide-react-native/icons/leaf';
import Package from 'lucide-react-native/icons/package';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Shovel from 'lucide-react-native/icons/shovel';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Tent from 'lucide-react-native/icons/tent';
import Tractor from 'lucide-react-native/icons/tractor';
import Truck from 'lucide-react-native/icons/truck';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import Vibrate from 'lucide-react-native/icons/vibrate';
import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal';
import Weight from 'lucide-react-native/icons/weight';
import Wind from 'lucide-react-native/icons/wind';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';

import type { HazardCategory } from '@/domain/hazards';

import { createLineIcon } from './createLineIcon';

export const HAZARD_CATEGORY_ICONS: Record<HazardCategory, LucideIcon> = {
  height: Construction,
  roofs: House,
  accessEquipment: createLineIcon('M7 2v20 M17 2v20 M7 6h10 M7 12h10 M7 18h10'),
  excavation: Shovel,
  structures: BrickWall,
  electricity: Zap,
  plant: Truck,
  lifting: Weight,
  tools: Drill,
  manualHandling: Package,
  slips: Footprints,
  fire: Flame,
  confinedSpaces: Cylinder,
  dust: Wind,
  asbestosAndLead: ShieldAlert,
  chemicals: FlaskConical,
  biological: Biohazard,
  noise: Ear,
  vibration: Vibrate,
  storedEnergy: Gauge,
  weather: CloudSunRain,
  water: WavesHorizontal,
  public: Users,
  loneWorking: User,
  welfare: HeartPulse,
  environment: Leaf,
  facilities: SprayCan,
  warehousing: Forklift,
  workshops: Wrench,
  grounds: Tractor,
  events: Tent,
  other: CircleEllipsis,
};
