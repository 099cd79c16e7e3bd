/** `path` comes from `@mdi/js`. An icon is decoration: the words beside it, or its button's label, say what it means. */
export function Icon({ path, size = 18, colour = 'currentColor' }: { path: string; size?: number; colour?: string }) {
  return (
    <svg viewBox="0 0 24 24" width={size} height={size} aria-hidden style={{ flex: 'none', display: 'block' }}>
      <path d={path} fill={colour} />
    </svg>
  );
}
