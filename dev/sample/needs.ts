import { addDays, type Day, type LineInput } from '@countersign/core';
import type { Category, CostCentreCode } from './company';

export interface Need {
  title: string;
  costCentre: CostCentreCode;
  category: Category;
  justification: string;
  lines: LineInput[];
}

/** The needs that are yearly contracts, each with its days of notice. */
const NOTICE_DAYS: Partial<Record<string, number>> = { 'CAD licences': 90, 'Remote support licences': 60 };

export function renewalTerms({ title }: Need, today: Day) {
  const noticeDays = NOTICE_DAYS[title];
  return noticeDays === undefined ? {} : { renewsOn: addDays(today, 365), noticeDays };
}

type Line = [quantity: number, unit: string, description: string, price: number];

const need = (
  costCentre: CostCentreCode,
  category: Category,
  title: string,
  justification: string,
  ...lines: Line[]
): Need => ({
  title,
  costCentre,
  category,
  justification,
  lines: lines.map(([quantity, unit, description, price]) => ({
    description,
    unit,
    quantity: String(quantity),
    estUnitPrice: String(price),
  })),
});

// prettier-ignore
export const NEEDS = [
  need('CC-210', 'IT hardware', 'Laptops for the design team', 'Our laptops are five years old and cannot run the new CAD release.',
    [6, 'pcs', '16-inch laptop, 32 GB', 1500], [8, 'pcs', 'USB-C dock', 125]),
  need('CC-110', 'Warehouse', 'Pallet racking for bay 3', 'Finished goods are standing in the aisle.',
    [8, 'pcs', 'Upright frame, 4.5 m', 390], [48, 'pcs', 'Beam, 2.7 m', 65]),
  need('CC-220', 'Lab equipment', 'Oscilloscopes for the test lab', 'Three engineers share one instrument, which delays every release.',
    [2, 'pcs', 'Oscilloscope, 500 MHz', 4100], [6, 'pcs', 'Passive probe', 125]),
  need('CC-310', 'Print and events', 'Trade fair stand, Hanover', 'A third of last year’s leads came from this fair.',
    [36, 'm²', 'Stand, built and removed', 450], [1, 'set', 'Printed wall panels', 2300]),
  need('CC-410', 'Furniture', 'Standing desks for support', 'Recommended in the workplace assessment.',
    [6, 'pcs', 'Sit-stand desk, 160 cm', 640], [6, 'pcs', 'Monitor arm', 90]),
  need('CC-110', 'Safety', 'Safety boots', 'The yearly replacement for the warehouse and assembly.',
    [24, 'pairs', 'Safety boots, S3', 78]),
  need('CC-120', 'IT hardware', 'Network switches', 'The present ones no longer get security updates.',
    [4, 'pcs', '48-port switch, PoE', 1180], [60, 'pcs', 'Patch cable, 2 m', 3.4]),
  need('CC-220', 'Lab equipment', 'Calibration service', 'Our certificates run out at the end of next month.',
    [14, 'pcs', 'Multimeter calibration', 145], [3, 'pcs', 'Signal generator calibration', 620]),
  need('CC-110', 'Warehouse', 'Packaging film', 'Stock lasts another five weeks.',
    [240, 'rolls', 'Stretch film, 500 mm', 11.5], [120, 'rolls', 'Paper tape', 3]),
  need('CC-210', 'Software', 'CAD licences', 'Two designers join next month.',
    [2, 'seats', 'CAD, one year', 2650]),
  need('CC-310', 'Print and events', 'Product brochures', 'The old ones show a range that we no longer sell.',
    [3000, 'pcs', 'Brochure, 16 pages', 0.685], [500, 'pcs', 'Presentation folder', 1.2]),
  need('CC-110', 'Tooling', 'Torque screwdrivers', 'The customer audit asked for recorded torque on every housing.',
    [10, 'pcs', 'Torque screwdriver, digital', 265], [10, 'sets', 'Bits', 24]),
  need('CC-410', 'IT hardware', 'Headsets', 'Callers hear the whole room.',
    [12, 'pcs', 'Noise-cancelling headset', 139]),
  need('CC-220', 'Lab equipment', 'Climate chamber', 'Outside testing costs more each year than the chamber would.',
    [1, 'pcs', 'Climate chamber, 340 l', 18000], [1, 'job', 'Installation and training', 1900]),
  need('CC-120', 'Safety', 'First-aid kits', 'The contents have passed their date.',
    [7, 'pcs', 'First-aid kit, wall-mounted', 60]),
  need('CC-210', 'Tooling', 'Prototype housings', 'For the drop tests of the handheld meter.',
    [20, 'pcs', 'Housing, milled aluminium', 118], [20, 'pcs', 'Gasket', 6.25]),
  need('CC-110', 'Warehouse', 'Forklift service', 'Both trucks are due their statutory inspection.',
    [2, 'jobs', 'Inspection and service', 1450], [4, 'pcs', 'Solid tyre', 175]),
  need('CC-310', 'Print and events', 'Product photography', 'The web shop has no pictures of the new sensors.',
    [2, 'days', 'Studio and photographer', 1250], [40, 'pcs', 'Retouched picture', 22]),
  need('CC-120', 'Furniture', 'Chairs for the meeting rooms', 'Five are broken and the rest are not far behind.',
    [16, 'pcs', 'Conference chair', 215]),
  need('CC-110', 'IT hardware', 'Label printers', 'The carrier’s new labels need a higher resolution.',
    [2, 'pcs', 'Thermal printer, 300 dpi', 410], [10, 'rolls', 'Shipping labels', 12]),
  need('CC-220', 'Safety', 'Antistatic benches', 'Two boards were lost to discharge last quarter.',
    [12.5, 'm', 'Antistatic matting', 48], [10, 'pcs', 'Wrist strap with tester', 31]),
  need('CC-410', 'Software', 'Remote support licences', 'Lets us solve most faults without a visit.',
    [5, 'seats', 'Remote support, one year', 420]),
  need('CC-210', 'Tooling', 'Resin for the 3D printer', 'We print most fit checks ourselves now.',
    [18, 'l', 'Tough resin', 149]),
];

/** Needed only once, in two parts. */
// prettier-ignore
export const CONVEYORS = [
  need('CC-110', 'Warehouse', 'Conveyor, first section', 'Parcels are carried by hand from packing to the scales.',
    [12, 'm', 'Driven roller conveyor', 1050], [1, 'job', 'Installation', 1400]),
  need('CC-110', 'Warehouse', 'Conveyor, second section', 'Takes the line on from the scales to the loading dock.',
    [11, 'm', 'Driven roller conveyor', 1050], [1, 'pcs', 'Curve, 90°', 2100]),
];

/** Product design needs it, and charges it to Marketing. */
// prettier-ignore
export const CONFIGURATOR = need('CC-310', 'Software', 'Product configurator', 'Customers could put their own instrument together on the web shop.',
  [12, 'months', 'Configurator, hosted', 900]);

// prettier-ignore
export const GUARD_RAILS = need('CC-110', 'Safety', 'Guard rails for the loading dock', 'People and forklifts share the same lane.',
  [18, 'm', 'Guard rail, bolted', 135]);

/** Each is needed once, in the stories of orders.ts. */
// prettier-ignore
export const QUOTED_BY_LINE = {
  handTools: need('CC-210', 'Tooling', 'Hand tools for the model shop', 'The two new benches have no tools of their own.',
    [6, 'pcs', 'Side cutters', 25], [6, 'sets', 'Hex keys', 20], [4, 'pcs', 'Digital calliper, 150 mm', 95],
    [4, 'sets', 'Needle files', 45], [10, 'pcs', 'Deburring tool', 12], [4, 'pcs', 'Bench vice, 100 mm', 65]),
  labWear: need('CC-220', 'Safety', 'Protective wear for the lab', 'The new cleaning agent calls for better protection.',
    [20, 'pcs', 'Lab coat', 32], [30, 'pcs', 'Goggles', 8], [60, 'boxes', 'Nitrile gloves', 11], [3, 'pcs', 'Eye wash station', 140]),
  acousticPanels: need('CC-410', 'Furniture', 'Acoustic panels', 'Six people take calls in one room.',
    [12, 'pcs', 'Wall panel, 120 × 60 cm', 90], [6, 'pcs', 'Desk divider', 125]),
  cartons: need('CC-110', 'Warehouse', 'Shipping cartons', 'The new meter does not fit the cartons that we have.',
    [2000, 'pcs', 'Carton, double wall', 0.9], [500, 'pcs', 'Foam insert', 1.5]),
  backupPower: need('CC-120', 'IT hardware', 'Backup power for the server room', 'The last power cut took the file server down.',
    [2, 'pcs', 'UPS, 1500 VA', 650], [4, 'pcs', 'Battery pack', 240]),
  monitors: need('CC-410', 'IT hardware', 'Second monitors', 'Agents need the ticket and the manual side by side.',
    [8, 'pcs', '27-inch monitor', 270], [8, 'pcs', 'DisplayPort cable', 12]),
};

/** Each is bought once, to show one of the ways of settling an invoice. */
// prettier-ignore
export const ONE_OFFS = [
  need('CC-110', 'Tooling', 'Soldering stations', 'Two no longer hold their temperature.',
    [4, 'pcs', 'Soldering station, 90 W', 310]),
  need('CC-210', 'Print and events', 'Handbook of tolerances', 'Our copy describes the withdrawn standard.',
    [1, 'pcs', 'Handbook, current edition', 40]),
  need('CC-120', 'Software', 'Backup storage', 'The off-site copy has outgrown its plan.',
    [1, 'year', 'Storage, 10 TB', 840]),
  need('CC-410', 'Furniture', 'Desk screens', 'The support desks stand close together.',
    [8, 'pcs', 'Desk screen, 160 cm', 145]),
  need('CC-110', 'Warehouse', 'Storage bins', 'Small parts are still kept in cartons.',
    [200, 'pcs', 'Stacking bin, 300 mm', 7.5]),
];
