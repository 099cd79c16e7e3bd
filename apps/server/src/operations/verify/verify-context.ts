import type { Progress } from '../../platform/progress';
import type { Services } from '../../purchases/services';

export interface VerifyContext extends Pick<Services, 'db' | 'fileStore' | 'secretKey'> {
  /** `place` is what people would look up: a request's number, a person, a file. */
  report: (place: string, fault: string) => void;
  progress: Progress;
}
