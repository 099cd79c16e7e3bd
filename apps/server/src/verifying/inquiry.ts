import type { Progress } from '../platform/progress';
import type { Services } from '../services';

export interface Inquiry extends Pick<Services, 'db' | 'fileStore' | 'secretKey'> {
  /** `place` is what people would look up: a request's number, a person, a file. */
  report: (place: string, fault: string) => void;
  progress: Progress;
}
