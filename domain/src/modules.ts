/**
 * The platform's modules. The app's page, the server's validation and the vendor's report all read
 * this list. `icon` is a Material Design icon name, and `tint` a tile colour of the app's theme.
 * `description` explains the work in a barge company, never a feature of the desktop product.
 */
export const MODULE_CATALOG = [
  {
    id: 'barge_management',
    name: 'Barge management',
    summary: 'Day-to-day barge operations',
    description:
      'Barge management is knowing which barges are loaded, empty or being cleaned, and where each is due next. Dispatchers and fleet managers use that to match barges to cargo and to the boats that will move them.',
    availability: 'desktop',
    icon: 'view-grid',
    tint: 'blue',
  },
  {
    id: 'billing',
    name: 'Billing',
    summary: 'Charging customers for work',
    description:
      'Billing turns towing, shifting and days in the fleet into invoices, with demurrage when a customer holds a barge too long. The accounts office does it from the boats’ logs and each customer’s rates.',
    availability: 'desktop',
    icon: 'receipt-text',
    tint: 'teal',
  },
  {
    id: 'compliance',
    name: 'Compliance',
    summary: 'Inspections, drills and certificates',
    description:
      'Compliance is showing that boats and crews meet Coast Guard and environmental rules, such as Subchapter M for towing vessels. Captains log drills and checks on board, and a safety manager ashore keeps certificates and audits current.',
    availability: 'desktop',
    icon: 'shield-check',
    tint: 'indigo',
  },
  {
    id: 'creator',
    name: 'Creator',
    summary: 'Ask the vendor what it covers',
    description:
      'This is the vendor’s own name, not a job on the river. Request contact, and the vendor will explain what Creator does.',
    availability: 'desktop',
    icon: 'pencil-ruler',
    tint: 'purple',
  },
  {
    id: 'crewing',
    name: 'Crewing',
    summary: 'The people who work the boats',
    description:
      'Crewing is putting a full, qualified crew on every boat for every hitch. A crew coordinator or port captain plans rotations and crew changes, and watches for licenses and medicals that are running out.',
    availability: 'desktop',
    icon: 'account-hard-hat',
    tint: 'blue',
  },
  {
    id: 'data_judge',
    name: 'Data judge',
    summary: 'Ask the vendor what it covers',
    description:
      'This is the vendor’s own name, not a job on the river. Request contact, and the vendor will explain what Data judge does.',
    availability: 'desktop',
    icon: 'scale-balance',
    tint: 'slate',
  },
  {
    id: 'maintenance',
    name: 'Maintenance',
    summary: 'Upkeep and repairs',
    description:
      'Maintenance keeps engines, winches and hulls fit for work, from oil changes to dry dock. Engineers and deckhands do the routine jobs on board, and a port engineer plans repairs, parts and shipyard time.',
    availability: 'desktop',
    icon: 'wrench',
    tint: 'teal',
  },
  {
    id: 'stevedoring',
    name: 'Stevedoring',
    summary: 'Loading and unloading cargo',
    description:
      'Stevedoring is moving cargo such as grain, coal or steel between a barge and a dock or ship. Crane operators and dock crews do it under a terminal foreman, who watches the tonnage and the barge’s draft.',
    availability: 'desktop',
    icon: 'crane',
    tint: 'indigo',
  },
  {
    id: 'surveys',
    name: 'Surveys',
    summary: 'Checking barge condition and cargo weight',
    description:
      'A survey records a barge’s condition when it goes on or off charter or is damaged, or works out its cargo’s weight from its draft. A marine surveyor does it, and owners, customers and insurers rely on the report.',
    availability: 'desktop',
    icon: 'clipboard-text',
    tint: 'purple',
  },
  {
    id: 'ais_tracking',
    name: 'AIS tracking',
    summary: 'Where every barge and vessel is',
    description:
      'Towboats broadcast their positions by AIS radio, but most barges carry no transmitter. Crews record each pickup and drop here, so dispatchers see a barge travel with its boat and stay where it was left.',
    availability: 'app',
    icon: 'radar',
    tint: 'navy',
  },
] as const;

export type PlatformModule = (typeof MODULE_CATALOG)[number];
export type ModuleId = PlatformModule['id'];

export function getModule(moduleId: ModuleId): PlatformModule {
  const platformModule = MODULE_CATALOG.find(({ id }) => id === moduleId);
  if (!platformModule) throw new Error(`MODULE_CATALOG has no entry with id "${moduleId}"`);
  return platformModule;
}

export function listModules(availability: PlatformModule['availability']): PlatformModule[] {
  return MODULE_CATALOG.filter(platformModule => platformModule.availability === availability);
}
