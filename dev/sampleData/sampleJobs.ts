import type { SampleJob } from './SampleJob';

export const UK_RAMS: SampleJob = {
  templateId: 'flat-roofing',
  job: {
    type: 'RAMS',
    title: 'Flat roof repair',
    projectName: 'Mill Lane Primary',
    siteAddress: 'Mill Lane, Leeds',
    client: 'Example Academy Trust',
  },
  crewNames: ['Dana Okafor', 'Tomasz Kowal', 'Lee Marsh'],
  fields: {
    scope: 'Strip and replace 40 m² of felt above the east classrooms while the school is closed.',
    principalContractor: 'Example Build Ltd',
    emergencyNumber: '999',
    firstAider: 'Lee Marsh',
    assemblyPoint: 'Main gate on Mill Lane',
    nearestHospital: 'Example General, A&E',
    rescuePlan: 'Give first aid on the roof. Meet the ambulance at the main gate and lead the crew up the tower stair.',
    customPpe: ['Heat-resistant gauntlets'],
  },
  scores: {
    'height.falling-objects': [3, 4, 1, 4],
    'weather.wind': [3, 4, 1, 4],
    'accessEquipment.ladder': [3, 4, 1, 4],
    'height.open-edge': [4, 5, 1, 5],
    'roofs.fragile-surface': [4, 4, 1, 4],
    'manualHandling.heavy-loads': [3, 3, 2, 2],
    'fire.gas-cylinders': [2, 5, 1, 5],
    'roofs.torch-on': [4, 5, 1, 5],
  },
  actions: {
    'height.open-edge': 'Obtain the scaffold handover certificate.',
    'roofs.torch-on': 'Agree permit times with the client.',
  },
  substances: [
    {
      product: 'Bitumen primer',
      usage: 'Rolled onto the deck before the new membrane.',
      ghsClasses: ['flammable', 'irritant', 'environmental'],
      exposureRoutes: ['inhalation', 'skin', 'eyes'],
      controls:
        'Keep tins closed and away from flame. Let the primer dry before lighting a torch. Wear nitrile gloves.',
      firstAid: 'Move to fresh air. Wash skin with soap and water. Rinse eyes with clean water and get medical advice.',
    },
  ],
  attachments: [
    ['PAT', 'Transformer and leads test record'],
    ['COSHH', 'Bitumen primer assessment'],
    ['SDS', 'Bitumen primer SDS'],
    ['Image', 'East classrooms with edge protection'],
  ],
};

/** Unscored, as OSHA's own examples are. */
export const US_JHA: SampleJob = {
  templateId: 'trenching',
  job: {
    type: 'JHA',
    title: 'Drainage trench, north yard',
    projectName: 'Harbor Point',
    siteAddress: '200 Example Avenue, Baltimore, MD',
    client: 'Example Logistics Inc.',
  },
  crewNames: ['Marcus Bell', 'José Ortega'],
  fields: {
    scope: 'Dig 90 ft of trench, 6 ft deep, across the north yard and lay a 12 in storm drain.',
    principalContractor: 'Example Builders LLC',
    emergencyNumber: '911',
    firstAider: 'Marcus Bell',
    assemblyPoint: 'Guard house, north gate',
    nearestHospital: 'Example Medical Center ER',
    rescuePlan: 'After a cave-in, stop the excavator, call 911 and keep everyone out of the trench.',
  },
  actions: { 'excavation.buried-gas': 'Confirm the utility locate ticket before digging.' },
  notApplicableSections: ['substances'],
};

export const AUSTRALIAN_SWMS: SampleJob = {
  templateId: 'electrical-isolation',
  job: {
    type: 'SWMS',
    title: 'Switchboard replacement',
    projectName: 'Canal Street depot',
    siteAddress: '14 Canal Street, Newcastle NSW',
    client: 'Example Freight Pty Ltd',
  },
  crewNames: ['Ana Baptista', 'Minh Nguyễn'],
  fields: {
    scope: 'Isolate and replace the workshop distribution board, then test and restore the supply.',
    principalContractor: 'Example Projects Pty Ltd',
    emergencyNumber: '000',
    firstAider: 'Ana Baptista',
    assemblyPoint: 'Visitor car park',
    nearestHospital: 'Example District Hospital',
    rescuePlan: 'Isolate at the main switch before touching a casualty. The rescue kit stays beside the board.',
    complianceOwner: 'Ana Baptista',
    complianceMethod: 'Checks locks and tags before each step, and stops work if a control is missing.',
    controlReviewOwner: 'Sam Rivera',
    controlReviewMethod: 'Walks the job at the start of each shift, and after any change or incident.',
    workersConsulted: 'Ana Baptista, Minh Nguyễn',
  },
  scores: {
    'electricity.backfeed': [3, 5, 1, 5],
    'electricity.portable-equipment': [2, 4, 1, 4],
    'accessEquipment.stepladder': [3, 3, 1, 3],
    'electricity.live-conductors': [4, 5, 1, 5],
    'electricity.arc-flash': [3, 5, 1, 4],
    'electricity.live-testing': [3, 5, 1, 5],
    'electricity.hidden-services': [3, 4, 1, 4],
    'asbestosAndLead.asbestos-unknown': [2, 5, 1, 4],
  },
  actions: { 'asbestosAndLead.asbestos-unknown': 'Check the asbestos register for the backing panel.' },
  notApplicableSections: ['substances', 'environmental'],
  attachments: [['PAT', 'Test and tag register']],
};

export const UNFINISHED_JSA: SampleJob = {
  templateId: 'gutter-cleaning',
  job: {
    type: 'JSA',
    title: 'Gutter clearance',
    projectName: 'Riverside Court',
    siteAddress: 'Riverside Road, York',
    client: 'Example Housing',
  },
  crewNames: [],
  isUnfinished: true,
};
