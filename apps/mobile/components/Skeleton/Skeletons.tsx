import { Skeleton, SkeletonCards, SkeletonShapes, type SkeletonShape } from './SkeletonShapes';

const REQUEST_ROW: SkeletonShape[] = [
  [0, 4, '30%', 12],
  ['72%', 0, '28%', 20],
  [0, 28, '68%', 14],
  [0, 52, '40%', 12],
  ['78%', 52, '22%', 12],
];

const ICON_ROW: SkeletonShape[] = [
  [0, 0, 40, 40],
  [52, 4, '55%', 14],
  [52, 26, '35%', 11],
];

const COUNTS: SkeletonShape[] = [
  [0, 10, '35%', 16],
  [0, 38, '100%', 88],
  [0, 138, '48%', 60],
  ['52%', 138, '48%', 60],
  [0, 210, '85%', 32],
  [0, 262, '45%', 16],
];

const DETAIL: SkeletonShape[] = [
  [0, 0, 110, 24],
  [118, 0, 84, 24],
  [0, 36, '75%', 20],
  [0, 64, '55%', 12],
  [0, 88, '45%', 28],
  [0, 132, '100%', 60],
  ...[220, 276, 332].flatMap((top): SkeletonShape[] => [
    [4, top, 24, 24],
    [40, top, '40%', 14],
    [40, top + 22, '60%', 11],
  ]),
];

const FIELDS = [0, 82, 164, 246].flatMap((top): SkeletonShape[] => [
  [4, top + 2, '25%', 12],
  [0, top + 22, '100%', 48],
]);

export function RequestListSkeleton() {
  return (
    <Skeleton>
      <SkeletonCards count={4} shapes={REQUEST_ROW} />
    </Skeleton>
  );
}

export function HomeSkeleton() {
  return (
    <Skeleton>
      <SkeletonShapes shapes={COUNTS} />
      <SkeletonCards count={2} shapes={REQUEST_ROW} />
    </Skeleton>
  );
}

export function RequestDetailSkeleton() {
  return (
    <Skeleton>
      <SkeletonShapes shapes={DETAIL} />
    </Skeleton>
  );
}

export function FormSkeleton() {
  return (
    <Skeleton>
      <SkeletonShapes shapes={FIELDS} />
    </Skeleton>
  );
}

/** For files, notifications, sessions, people and suppliers. */
export function RowsSkeleton() {
  return (
    <Skeleton>
      <SkeletonCards count={4} shapes={ICON_ROW} />
    </Skeleton>
  );
}
