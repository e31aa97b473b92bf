import { getKeys } from './collections';
import { joinText } from './text';

/** The 18 kinds of high-risk construction work in Australia's model WHS Regulation 291, plus "Other". */
export const HIGH_RISK_WORK_LABELS = {
  fall: 'Risk of falling more than 2 m',
  telecomTower: 'Work on a telecommunication tower',
  demolition: 'Demolition of a load-bearing element',
  asbestos: 'Likely disturbance of asbestos',
  temporarySupport: 'Structural alteration needing temporary support',
  confinedSpace: 'In or near a confined space',
  trench: 'In or near a shaft or trench deeper than 1.5 m, or a tunnel',
  explosives: 'Use of explosives',
  gasMains: 'On or near pressurised gas mains',
  chemicalLines: 'On or near chemical, fuel or refrigerant lines',
  electrical: 'On or near energised electrical installations',
  atmosphere: 'Contaminated or flammable atmosphere',
  precastConcrete: 'Tilt-up or precast concrete',
  trafficCorridor: 'On or next to a traffic corridor in use',
  mobilePlant: 'Moving powered mobile plant',
  temperature: 'Artificial extremes of temperature',
  drowning: 'In or near liquid with a risk of drowning',
  diving: 'Diving work',
  other: 'Other',
} as const;
export type HighRiskWorkKey = keyof typeof HIGH_RISK_WORK_LABELS;

interface HighRiskWorkFields {
  highRiskWork: HighRiskWorkKey[];
  highRiskWorkOther: string;
}

/** "Other" has its description only while it is ticked. */
export function getHighRiskWorkLabel(workKey: HighRiskWorkKey, fields: HighRiskWorkFields): string {
  const hasDescription = workKey === 'other' && fields.highRiskWork.includes(workKey);
  return joinText([HIGH_RISK_WORK_LABELS[workKey], hasDescription && fields.highRiskWorkOther], ': ');
}

/** Returns one line for each ticked kind, in the order of the checklist. */
export function describeHighRiskWork(fields: HighRiskWorkFields): string {
  return getKeys(HIGH_RISK_WORK_LABELS)
    .filter((workKey) => fields.highRiskWork.includes(workKey))
    .map((workKey) => getHighRiskWorkLabel(workKey, fields))
    .join('\n');
}
