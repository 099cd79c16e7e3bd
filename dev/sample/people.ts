import type { Role } from '@countersign/core';

export interface SamplePerson {
  name: string;
  email: string;
  department: string;
  roles: Role[];
  approvalLimit: string | null;
}

function person(
  name: string,
  department: string,
  roles: Role[] = [],
  approvalLimit: string | null = '0',
): SamplePerson {
  const email = `${name.replace(/ .*/, '').toLowerCase()}@halden.example`;
  return { name, email, department, roles: ['requester', ...roles], approvalLimit };
}

export const ADMINISTRATOR = person('Iris Calder', 'IT', ['admin']);

/** Between them these two hold every role that a purchase needs. */
export const NOOR = person('Noor Haddad', 'Operations', ['buyer', 'finance']);
export const MAYA = person('Maya Lindqvist', 'Operations', ['pre_approver', 'final_approver'], '25000');

export const PIET = person('Piet Jansen', 'Warehouse', ['receiver']);

const AUDITOR: SamplePerson = { ...person('Ulla Brandt', 'External audit'), roles: ['auditor'] };

export const PEOPLE = [
  NOOR,
  MAYA,
  person('Owen Pryce', 'Operations'),
  person('Amara Okafor', 'Product design', ['pre_approver']),
  person('Jonas Weber', 'Product design'),
  person('Kenji Mori', 'Test lab', ['pre_approver']),
  person('Lena Fischer', 'Test lab'),
  person('Claire Dubois', 'Marketing', ['pre_approver']),
  person('Sofia Marín', 'Marketing'),
  person('Emre Yıldız', 'Support'),
  person('Ravi Nair', 'Purchasing', ['buyer']),
  PIET,
  person('Greta Sørensen', 'Finance', ['finance']),
  person('Henrik Dahl', 'Management', ['final_approver'], '10000'),
  person('Tomas Varga', 'Management', ['final_approver'], null),
  ADMINISTRATOR,
  AUDITOR,
];
