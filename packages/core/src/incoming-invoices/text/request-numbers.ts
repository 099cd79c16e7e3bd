import { requestNumber } from '../../requests/request-number';

const TYPED = /(?<![a-z])p\.?r[ ./_:#-]{0,3}(20\d\d)(?:[ ./_-]{1,3}(\d{1,7})|(\d{4,7}))(?![.,]?\d)/gi;

/** Our request numbers, however a supplier types them: `PR 2027/23` and `pr20270023` are both `PR-2027-0023`. */
export function requestNumbersIn(text: string): string[] {
  const found = Array.from(text.matchAll(TYPED), ([, year, apart, joined]) =>
    requestNumber(Number(year), Number(apart ?? joined)),
  );
  return [...new Set(found)];
}
