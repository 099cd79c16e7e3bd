import type { Me, Role } from '@countersign/core';
import type { ComponentType } from 'react';

export const ADMINISTRATORS: readonly Role[] = ['admin'];

export interface ConsolePage {
  /** Below `/console`, such as `/`, `/users` or `/suppliers/:id`. */
  path: string;
  label: string;
  /** A path from `@mdi/js`. */
  icon: string;
  /** Its place in the side bar, in tens. A page without one is reached only by links. */
  order?: number;
  /** Any of these opens it. The server checks every call all the same. */
  roles: readonly Role[];
  /** Made with React's `lazy`, so that a page's code loads when it is first opened. */
  component: ComponentType;
}

export const mayOpen = (me: Me, { roles }: Pick<ConsolePage, 'roles'>) => roles.some((role) => me.roles.includes(role));
