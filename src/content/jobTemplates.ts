import { AIR_CONDITIONING_TEMPLATE } from './jobTemplates/airConditioning';
import { BOILER_REPLACEMENT_TEMPLATE } from './jobTemplates/boilerReplacement';
import { BRICKLAYING_TEMPLATE } from './jobTemplates/bricklaying';
import { CARPENTRY_TEMPLATE } from './jobTemplates/carpentry';
import { COMMERCIAL_CLEANING_TEMPLATE } from './jobTemplates/commercialCleaning';
import { CONCRETE_POUR_TEMPLATE } from './jobTemplates/concretePour';
import { CRANE_LIFT_TEMPLATE } from './jobTemplates/craneLift';
import { DATA_CABLING_TEMPLATE } from './jobTemplates/dataCabling';
import { DRYLINING_TEMPLATE } from './jobTemplates/drylining';
import { ELECTRICAL_ISOLATION_TEMPLATE } from './jobTemplates/electricalIsolation';
import { EVENT_BUILD_TEMPLATE } from './jobTemplates/eventBuild';
import { FLAT_ROOFING_TEMPLATE } from './jobTemplates/flatRoofing';
import { FLOOR_LAYING_TEMPLATE } from './jobTemplates/floorLaying';
import { FORKLIFT_UNLOADING_TEMPLATE } from './jobTemplates/forkliftUnloading';
import { GROUNDS_MAINTENANCE_TEMPLATE } from './jobTemplates/groundsMaintenance';
import { GUTTER_CLEANING_TEMPLATE } from './jobTemplates/gutterCleaning';
import { HOT_WORK_TEMPLATE } from './jobTemplates/hotWork';
import { MACHINE_MAINTENANCE_TEMPLATE } from './jobTemplates/machineMaintenance';
import { MANHOLE_ENTRY_TEMPLATE } from './jobTemplates/manholeEntry';
import { MEWP_WORK_TEMPLATE } from './jobTemplates/mewpWork';
import { PAINTING_TEMPLATE } from './jobTemplates/painting';
import { PAVING_TEMPLATE } from './jobTemplates/paving';
import { PITCHED_ROOFING_TEMPLATE } from './jobTemplates/pitchedRoofing';
import { PLUMBING_TEMPLATE } from './jobTemplates/plumbing';
import { ROAD_REPAIR_TEMPLATE } from './jobTemplates/roadRepair';
import { SCAFFOLDING_TEMPLATE } from './jobTemplates/scaffolding';
import { SOFT_STRIP_TEMPLATE } from './jobTemplates/softStrip';
import { SOLAR_INSTALLATION_TEMPLATE } from './jobTemplates/solarInstallation';
import { STEEL_ERECTION_TEMPLATE } from './jobTemplates/steelErection';
import { STRUCTURAL_OPENING_TEMPLATE } from './jobTemplates/structuralOpening';
import { TREE_WORK_TEMPLATE } from './jobTemplates/treeWork';
import { TRENCHING_TEMPLATE } from './jobTemplates/trenching';
import { VEHICLE_SERVICING_TEMPLATE } from './jobTemplates/vehicleServicing';
import { WINDOW_REPLACEMENT_TEMPLATE } from './jobTemplates/windowReplacement';
import type { JobTemplate } from './types';

/** In display order, grouped by sector. */
export const JOB_TEMPLATES: JobTemplate[] = [
  FLAT_ROOFING_TEMPLATE,
  PITCHED_ROOFING_TEMPLATE,
  SCAFFOLDING_TEMPLATE,
  SOLAR_INSTALLATION_TEMPLATE,
  MEWP_WORK_TEMPLATE,
  TRENCHING_TEMPLATE,
  CONCRETE_POUR_TEMPLATE,
  ROAD_REPAIR_TEMPLATE,
  PAVING_TEMPLATE,
  MANHOLE_ENTRY_TEMPLATE,
  BRICKLAYING_TEMPLATE,
  STEEL_ERECTION_TEMPLATE,
  SOFT_STRIP_TEMPLATE,
  STRUCTURAL_OPENING_TEMPLATE,
  CRANE_LIFT_TEMPLATE,
  ELECTRICAL_ISOLATION_TEMPLATE,
  HOT_WORK_TEMPLATE,
  PLUMBING_TEMPLATE,
  BOILER_REPLACEMENT_TEMPLATE,
  AIR_CONDITIONING_TEMPLATE,
  DATA_CABLING_TEMPLATE,
  PAINTING_TEMPLATE,
  DRYLINING_TEMPLATE,
  CARPENTRY_TEMPLATE,
  FLOOR_LAYING_TEMPLATE,
  WINDOW_REPLACEMENT_TEMPLATE,
  COMMERCIAL_CLEANING_TEMPLATE,
  GUTTER_CLEANING_TEMPLATE,
  MACHINE_MAINTENANCE_TEMPLATE,
  FORKLIFT_UNLOADING_TEMPLATE,
  VEHICLE_SERVICING_TEMPLATE,
  TREE_WORK_TEMPLATE,
  GROUNDS_MAINTENANCE_TEMPLATE,
  EVENT_BUILD_TEMPLATE,
];
