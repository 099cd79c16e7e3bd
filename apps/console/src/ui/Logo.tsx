import { LOGO } from '@countersign/design';

export function Logo({ size }: { size: number }) {
  return (
    <svg viewBox={LOGO.viewBox} width={size} height={size} aria-hidden fill="none" style={{ flex: 'none' }}>
      <path
        d={LOGO.path}
        stroke="currentColor"
        strokeWidth={LOGO.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </svg>
  );
}
