import type { DateFormat } from './dates';
import type { DocumentType } from './documents';
import { joinText, splitLines } from './text';

export const PAPER_SIZES = ['A4', 'Letter'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

interface RegionProfile {
  label: string;
  emergencyNumber: string;
  defaults: { paperSize: PaperSize; dateFormat: DateFormat; defaultType: DocumentType };
}

export const REGIONS = {
  UK: {
    label: 'United Kingdom',
    emergencyNumber: '999',
    defaults: { paperSize: 'A4', dateFormat: 'd MMM yyyy', defaultType: 'RAMS' },
  },
  US: {
    label: 'United States',
    emergencyNumber: '911',
    defaults: { paperSize: 'Letter', dateFormat: 'MMM d, yyyy', defaultType: 'JHA' },
  },
  AU: {
    label: 'Australia',
    emergencyNumber: '000',
    defaults: { paperSize: 'A4', dateFormat: 'd MMM yyyy', defaultType: 'SWMS' },
  },
  Other: {
    label: 'Other',
    emergencyNumber: '',
    defaults: { paperSize: 'A4', dateFormat: 'd MMM yyyy', defaultType: 'JSA' },
  },
} as const satisfies Record<string, RegionProfile>;
export type Region = keyof typeof REGIONS;

export interface Company {
  name: string;
  /** Relative to the data directory. */
  logoPath: string | null;
  address: string;
  phone: string;
  email: string;
  regNo: string;
  refPrefix: string;
  region: Region;
  defaultType: DocumentType;
  dateFormat: DateFormat;
  paperSize: PaperSize;
  /** The PDF's accent, as `#RRGGBB`. */
  accentColor: string;
}

const REGIONS_BY_CODE: Record<string, Region> = { GB: 'UK', US: 'US', AU: 'AU' };

/** `regionCode` is the device's ISO 3166-1 alpha-2 region. */
export function createDefaultCompany(regionCode: string | null): Company {
  const region = REGIONS_BY_CODE[regionCode ?? ''] ?? 'Other';
  return {
    name: '',
    logoPath: null,
    address: '',
    phone: '',
    email: '',
    regNo: '',
    refPrefix: 'DOC',
    region,
    accentColor: '#1F4E79',
    ...REGIONS[region].defaults,
  };
}

export function formatContactLine({ address, phone, email }: Pick<Company, 'address' | 'phone' | 'email'>): string {
  return joinText([splitLines(address).join(', '), phone, email]);
}
