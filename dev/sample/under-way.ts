import { CONVEYORS, NEEDS, ONE_OFFS } from './needs';
import { MAYA, NOOR } from './people';
import type { Ending, Twists } from './plot';

type Plan = [daysAgo: number, ending: Ending, title: string, twists?: Twists & { by?: string }];

// prettier-ignore
const PLANS: Plan[] = [
  [31, 'paid', 'Packaging film', { by: MAYA.name }],
  [29, 'paid', 'Calibration service', { cheapest: 'Messwerk Jena' }],
  [28.5, 'discount taken', 'Soldering stations'],
  [28, 'paid by card', 'Handbook of tolerances'],
  [27, 'part paid', 'Network switches'],
  [24, 'overrun', 'Safety boots'],
  [23.5, 'direct debit', 'Backup storage'],
  [23, 'on hold', 'Desk screens'],
  [22.5, 'discount offered', 'Storage bins'],
  [22, 'delivered', 'Standing desks for support'],
  [19, 'part delivered', 'Trade fair stand, Hanover', { leadTimeDays: 21 }],
  // Late.
  [18, 'ordered', 'Oscilloscopes for the test lab', { cheapest: 'Lumen Labs', leadTimeDays: 7 }],
  [15, 'ordered', 'Conveyor, first section', { cheapest: 'Norvik Handling', leadTimeDays: 21, by: 'Owen Pryce' }],
  [13, 'ordered', 'Pallet racking for bay 3', { leadTimeDays: 21, by: MAYA.name }],
  [11, 'selected', 'Laptops for the design team', {
    dearerWins: true,
    talk: ['Why eight docks for six laptops?', 'Two are for the meeting rooms.'],
  }],
  [9, 'half signed', 'Climate chamber', {
    cheapest: 'Corvane Scientific',
    talk: ['Does it fit through the lab door?', 'Yes, with 6 cm to spare. Facilities measured it.'],
  }],
  // With the first section, it is above Maya's limit.
  [8.5, 'selected', 'Conveyor, second section', { cheapest: 'Norvik Handling', by: 'Owen Pryce' }],
  [8, 'approved', 'CAD licences', { leadTimeDays: 14 }],
  [7.8, 'invoiced early', 'Network switches', { leadTimeDays: 21 }],
  // For the next financial year.
  [7.5, 'selected', 'Remote support licences', { neededInDays: 120 }],
  [7, 'offered', 'Label printers', { by: 'Owen Pryce' }],
  [6.5, 'offered', 'Antistatic benches'],
  [6, 'rejected', 'Chairs for the meeting rooms'],
  [5, 'returned', 'Product photography'],
  [4, 'invited', 'Forklift service', { by: NOOR.name }],
  [3.5, 'pre-approved', 'Resin for the 3D printer'],
  [3, 'submitted', 'Prototype housings', { talk: ['Could we print these ourselves?', 'Not for drop tests: they must be aluminium.'] }],
  [2, 'submitted', 'First-aid kits'],
  // Over budget.
  [1.5, 'submitted', 'Product brochures'],
  // A duplicate.
  [1, 'submitted', 'Label printers', { by: NOOR.name }],
  [0.2, 'submitted', 'Headsets'],
];

/** The latest purchases. Between them they wait at every stage, and a few raise warnings. */
export const UNDER_WAY = PLANS.map(([daysAgo, ending, title, twists]) => {
  const need = [...NEEDS, ...CONVEYORS, ...ONE_OFFS].find((each) => each.title === title);
  if (!need) throw new RangeError(`No need is called ${title}`);
  return { daysAgo, ending, need, ...twists };
});

/** In days from today. */
export const ABSENCES = [
  { absent: 'Kenji Mori', deputy: 'Amara Okafor', first: -14, last: -5 },
  { absent: 'Claire Dubois', deputy: MAYA.name, first: -3, last: 10 },
];
