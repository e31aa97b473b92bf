import type { HazardCategory } from '@/domain/hazards';
import { ACCESS_EQUIPMENT_HAZARDS } from './hazards/accessEquipment';
import { ASBESTOS_AND_LEAD_HAZARDS } from './hazards/asbestosAndLead';
import { BIOLOGICAL_HAZARDS } from './hazards/biological';
import { CHEMICALS_HAZARDS } from './hazards/chemicals';
import { CONFINED_SPACES_HAZARDS } from './hazards/confinedSpaces';
import { DUST_HAZARDS } from './hazards/dust';
import { ELECTRICITY_HAZARDS } from './hazards/electricity';
import { ENVIRONMENT_HAZARDS } from './hazards/environment';
import { EVENTS_HAZARDS } from './hazards/events';
import { EXCAVATION_HAZARDS } from './hazards/excavation';
import { FACILITIES_HAZARDS } from './hazards/facilities';
import { FIRE_HAZARDS } from './hazards/fire';
import { GROUNDS_HAZARDS } from './hazards/grounds';
import { HEIGHT_HAZARDS } from './hazards/height';
import { LIFTING_HAZARDS } from './hazards/lifting';
import { LONE_WORKING_HAZARDS } from './hazards/loneWorking';
import { MANUAL_HANDLING_HAZARDS } from './hazards/manualHandling';
import { NOISE_HAZARDS } from './hazards/noise';
import { PLANT_HAZARDS } from './hazards/plant';
import { PUBLIC_HAZARDS } from './hazards/public';
import { ROOFS_HAZARDS } from './hazards/roofs';
import { SLIPS_HAZARDS } from './hazards/slips';
import { STORED_ENERGY_HAZARDS } from './hazards/storedEnergy';
import { STRUCTURES_HAZARDS } from './hazards/structures';
import { TOOLS_HAZARDS } from './hazards/tools';
import { VIBRATION_HAZARDS } from './hazards/vibration';
import { WAREHOUSING_HAZARDS } from './hazards/warehousing';
import { WATER_HAZARDS } from './hazards/water';
import { WEATHER_HAZARDS } from './hazards/weather';
import { WELFARE_HAZARDS } from './hazards/welfare';
import { WORKSHOPS_HAZARDS } from './hazards/workshops';
import type { BuiltInHazard } from './types';

export const BUILT_IN_HAZARDS: Record<Exclude<HazardCategory, 'other'>, BuiltInHazard[]> = {
  height: HEIGHT_HAZARDS,
  roofs: ROOFS_HAZARDS,
  accessEquipment: ACCESS_EQUIPMENT_HAZARDS,
  excavation: EXCAVATION_HAZARDS,
  structures: STRUCTURES_HAZARDS,
  electricity: ELECTRICITY_HAZARDS,
  plant: PLANT_HAZARDS,
  lifting: LIFTING_HAZARDS,
  tools: TOOLS_HAZARDS,
  manualHandling: MANUAL_HANDLING_HAZARDS,
  slips: SLIPS_HAZARDS,
  fire: FIRE_HAZARDS,
  confinedSpaces: CONFINED_SPACES_HAZARDS,
  dust: DUST_HAZARDS,
  asbestosAndLead: ASBESTOS_AND_LEAD_HAZARDS,
  chemicals: CHEMICALS_HAZARDS,
  biological: BIOLOGICAL_HAZARDS,
  noise: NOISE_HAZARDS,
  vibration: VIBRATION_HAZARDS,
  storedEnergy: STORED_ENERGY_HAZARDS,
  weather: WEATHER_HAZARDS,
  water: WATER_HAZARDS,
  public: PUBLIC_HAZARDS,
  loneWorking: LONE_WORKING_HAZARDS,
  welfare: WELFARE_HAZARDS,
  environment: ENVIRONMENT_HAZARDS,
  facilities: FACILITIES_HAZARDS,
  warehousing: WAREHOUSING_HAZARDS,
  workshops: WORKSHOPS_HAZARDS,
  grounds: GROUNDS_HAZARDS,
  events: EVENTS_HAZARDS,
};
