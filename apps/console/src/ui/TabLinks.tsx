import { Link } from 'react-router';
import classes from './TabLinks.module.css';

interface Props {
  label: string;
  tabs: { to: string; label: string; current: boolean }[];
}

/** Tabs that are links, so that each has an address of its own. */
export function TabLinks({ label, tabs }: Props) {
  return (
    <nav className={classes.tabs} aria-label={label}>
      {tabs.map((tab) => (
        <Link key={tab.label} to={tab.to} aria-current={tab.current && 'page'}>
          {tab.label}
        </Link>
      ))}
    </nav>
  );
}
