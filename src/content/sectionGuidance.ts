import type { SectionKey } from '@/domain/sections';

interface SectionGuidance {
  guidance: string;
  placeholder: string;
  /** Complete lines that the author inserts with a tap. */
  suggestions: string[];
}

export const SECTION_GUIDANCE: Record<SectionKey, SectionGuidance> = {
  management: {
    guidance: 'Say who is in charge on site and how the work is checked.',
    placeholder: 'e.g. The supervisor briefs the crew at 7:30 each day',
    suggestions: [
      'The supervisor is on site whenever work is under way.',
      'The crew is briefed on this document before starting.',
      'Anyone may stop the work if they think it is unsafe.',
      'Work stops and this document is reviewed if the method or conditions change.',
      'Trainees work under direct supervision.',
    ],
  },
  preStart: {
    guidance: 'List what must be in place before work begins.',
    placeholder: 'e.g. Sign in at the gatehouse and collect the roof key',
    suggestions: [
      'Everyone signs in and completes the site induction.',
      'The supervisor checks training cards and licences.',
      'Asbestos records and service drawings are checked for the work area.',
      'The supervisor walks the area to confirm that it matches this document.',
      'Other trades and occupants are told about the work.',
    ],
  },
  methodology: {
    guidance: 'List the steps in order, then describe the overall approach.',
    placeholder: 'e.g. Work runs from the north end, one bay at a time',
    suggestions: [
      'The steps are carried out in the order listed.',
      'The supervisor checks each stage before the next begins.',
      'Barriers and signs go up before any other work.',
      'The area is cleared and secured at the end of each shift.',
    ],
  },
  permits: {
    guidance: 'Name each permit or approval and who issues it.',
    placeholder: 'e.g. Hot work permit, issued daily by the site manager',
    suggestions: [
      'A hot work permit is obtained before any flame or spark is made.',
      'A permit to dig is obtained before breaking ground.',
      'Isolations are recorded on a permit before work starts.',
      'An entry permit is obtained before anyone enters a confined space.',
      'Permits are kept at the work area and closed at the end of the shift.',
    ],
  },
  access: {
    guidance: 'Explain how people and deliveries get in, and how others are kept out.',
    placeholder: 'e.g. Deliveries use the east gate after 9:00',
    suggestions: [
      'The work area is closed off with barriers and signs.',
      'People on foot keep to the marked walkways.',
      'Deliveries are booked in and met at the gate.',
      'Fire exits and emergency vehicle routes stay clear.',
      'Gates, ladders and plant are locked when the site is unattended.',
    ],
  },
  tools: {
    guidance: 'List the tools and plant, and the checks they need.',
    placeholder: 'e.g. Cordless drill, cut-off saw with water feed, podium steps',
    suggestions: [
      'Users check tools, guards and leads before each use.',
      'Damaged equipment is tagged and taken out of use.',
      'Only trained, authorised people operate plant.',
      'Inspection and test records are kept on site.',
      'Cutting and sanding tools have dust extraction or a water feed.',
    ],
  },
  materials: {
    guidance: 'List the materials and how they are delivered, moved and stored.',
    placeholder: 'e.g. 40 plasterboards, moved by trolley and stored flat',
    suggestions: [
      'Materials are stored on level ground, clear of walkways.',
      'Heavy items are moved by trolley, hoist or forklift.',
      'Light and sheet materials are secured against wind.',
      'Only one shift’s materials are kept at the work area.',
    ],
  },
  environmental: {
    guidance: 'Say how you will deal with waste, spills, dust and noise.',
    placeholder: 'e.g. Cover the yard drain before mixing mortar',
    suggestions: [
      'Waste is sorted and removed by an authorised carrier.',
      'Nearby drains are covered and a spill kit is kept at the work area.',
      'Dust is damped down or extracted at source.',
      'Noisy work is kept to the hours agreed with the client.',
      'Engines are switched off when idle.',
    ],
  },
  emergency: {
    guidance: 'Say what the crew does in an emergency on this site.',
    placeholder: 'e.g. Sound the air horn and meet the ambulance at the east gate',
    suggestions: [
      'On hearing the alarm, stop work and go to the assembly point.',
      'The supervisor counts everyone and reports anyone missing.',
      'A first aid kit and a charged phone are kept at the work area.',
      'One person calls the emergency services and meets them at the entrance.',
      'Injuries and near misses are reported to the supervisor at once.',
    ],
  },
  inspections: {
    guidance: 'Say what is inspected, when and by whom.',
    placeholder: 'e.g. The supervisor checks the edge protection each morning',
    suggestions: [
      'The supervisor inspects the work area before each shift.',
      'Operators record a daily check of their plant.',
      'Access equipment is inspected before first use and after any alteration.',
      'Temporary works are inspected again after severe weather.',
      'Defects are recorded and put right before work continues.',
    ],
  },
  testing: {
    guidance: 'List the tests that prove the work, and who witnesses them.',
    placeholder: 'e.g. Water test of new pipework, witnessed by the client',
    suggestions: [
      'Work is tested before it is covered up.',
      'Test instruments have a current calibration record.',
      'People who are not involved are kept out of the test area.',
      'Results are recorded and given to the client.',
    ],
  },
  completion: {
    guidance: 'Describe how the area is left and what is handed over.',
    placeholder: 'e.g. Walk round with the site manager and return the keys',
    suggestions: [
      'Tools, waste and spare materials are removed.',
      'Guards, covers and fire detection are put back in service.',
      'Permits are closed and keys returned.',
      'The finished work is inspected with the client.',
      'Certificates and manuals are handed over.',
    ],
  },
  substances: {
    guidance: 'Cover the products you bring and any dust or fume the work creates.',
    placeholder: 'e.g. Solvent primer is applied outdoors, away from flames',
    suggestions: [
      'Products stay in their labelled containers, closed when not in use.',
      'Users are briefed on each product’s hazards and first aid.',
      'Flammable products are stored in a locked, ventilated cabinet.',
      'Wearers of tight-fitting respirators are fit tested and clean-shaven.',
      'Hands are washed before eating, drinking or smoking.',
    ],
  },
};
