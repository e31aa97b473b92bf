import type { HazardCategory } from '@/domain/hazards';
import { ACCESS_EQUIPMENT_HAZARDS } from './hazards/accessEquipment';
import { ELECTRICITY_HAZARDS } from './hazards/electricity';
import { EXCAVATION_HAZARDS } from './hazards/excavation';
import { FIRE_HAZARDS } from './hazards/fire';
import { HEIGHT_HAZARDS } from './hazards/height';
import { MANUAL_HANDLING_HAZARDS } from './hazards/manualHandling';
import { ROOFS_HAZARDS } from './hazards/roofs';
import { WEATHER_HAZARDS } from './hazards/weather';
import type { BuiltInHazard } from './types';

export const BUILT_IN_HAZARDS: Partial<Record<Exclude<HazardCategory, 'other'>, BuiltInHazard[]>> = {
  height: HEIGHT_HAZARDS,
  roofs: ROOFS_HAZARDS,
  accessEquipment: ACCESS_EQUIPMENT_HAZARDS,
  excavation: EXCAVATION_HAZARDS,
  electricity: ELECTRICITY_HAZARDS,
  manualHandling: MANUAL_HANDLING_HAZARDS,
  fire: FIRE_HAZARDS,
  weather: WEATHER_HAZARDS,
};
