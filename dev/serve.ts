import { OperatorError } from '../apps/server/src/platform/operator-error';
import { startSampleServer } from './sample-server';
import { welcome } from './welcome';

try {
  const { publicUrl } = await startSampleServer({
    address: { PORT: process.env.PORT },
    reset: process.argv.includes('--reset'),
  });
  console.log(welcome(publicUrl));
} catch (failure) {
  console.error(failure instanceof OperatorError ? failure.message : failure);
  process.exit(1);
}
