import { ELECTRICAL_ISOLATION_TEMPLATE } from './jobTemplates/electricalIsolation';
import { FLAT_ROOFING_TEMPLATE } from './jobTemplates/flatRoofing';
import { TRENCHING_TEMPLATE } from './jobTemplates/trenching';
import type { JobTemplate } from './types';

/** In display order, grouped by sector. */
export const JOB_TEMPLATES: JobTemplate[] = [FLAT_ROOFING_TEMPLATE, TRENCHING_TEMPLATE, ELECTRICAL_ISOLATION_TEMPLATE];
