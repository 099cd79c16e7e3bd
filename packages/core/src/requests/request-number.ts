export function requestNumber(year: number, serial: number): string {
  return `PR-${year}-${String(serial).padStart(4, '0')}`;
}
