import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { parseISO } from 'date-fns/parseISO';
import { phone } from './native/phone';
import { company, launchAs, openRequest, signIn, signOut } from './support/app';
import { field, pickDay, see, sheetsClosed, tap, type } from './support/interactions';
import { writeRequest } from './support/new-request';

async function handOver(person, request) {
  await signOut();
  await signIn(person);
  await see('Waiting for me');
  await openRequest(request);
}

async function decide(action, question) {
  await tap(action);
  await see(question);
  await tap(action);
  await sheetsClosed();
}

/** The open request's timeline must stand at this stage. */
const isAtStage = (stage) =>
  waitFor(() => expect(screen.queryByLabelText('Timeline')).toHaveTextContent(`${stage}Now`, { exact: false }));

test('one purchase goes through all seven stages on the screens', async () => {
  const [clerk, manager] = await Promise.all([
    company.hire('Noor Clerk', ['requester', 'buyer', 'finance']),
    company.hire('Maya Manager', ['pre_approver', 'final_approver'], { approvalLimit: '5000' }),
  ]);

  await launchAs(clerk);
  await writeRequest('Bench vices');
  await tap('Submit');
  await isAtStage('Pre-approval');
  const [request] = (await clerk.requests.list()).items;

  await handOver(manager, request);
  await decide('Pre-approve', 'Pre-approve this request?');
  await isAtStage('Offer');

  await handOver(clerk, request);
  await tap('Add offer');
  await tap('Supplier');
  await tap(/Birch Supplies/);
  await type('Amount', '720.50');
  await type('Lead time', '7');
  const validity = await pickDay('Valid until', company.day(10));
  expect(validity.minimumDate).toEqual(parseISO(company.day()));
  await tap('Save offer');
  await see('Timeline');

  await handOver(manager, request);
  await tap('Select offer');
  await tap(/Birch Supplies/, 'radio');
  await tap('Select offer');
  await isAtStage('Final approval');
  await decide('Final approve', 'Approve this purchase?');
  await isAtStage('Delivery');

  await handOver(clerk, request);
  await tap('Record delivery');
  await type('Delivery-note number', 'DN-7');
  await tap('Take photo');
  await tap('Take the photo');
  await see(/^Photo .*\.jpg$/);
  await tap('Save delivery');
  await isAtStage('Finance');

  await tap('Record invoice');
  await type('Invoice number', 'B-1001');
  await type('Invoice amount', '720.50');
  await pickDay('Due date', company.day(14));
  await tap('Save invoice');
  await tap('Record payment');
  await tap('Save payment');
  await tap('Confirm payment');
  await tap('Back');
  await isAtStage('Evaluation');

  await tap('Evaluate');
  for (const [criterion, score] of Object.entries({ Quality: 5, 'Delivery time': 4, Price: 3, Communication: 4 })) {
    const stars = await field(criterion);
    fireEvent.press(within(stars).getByRole('radio', { name: `${score} stars` }));
  }
  await see('4.0');
  await tap('Save and close request');
  await see('Closed');

  expect(phone.savedImages).toEqual([{ width: 1500, height: 2000, format: 'jpeg' }]);
  expect(await clerk.requests.get(request.id)).toMatchObject({
    stage: 'done',
    neededBy: company.day(20),
    estimatedTotal: '750.00',
    offers: [{ amount: '720.50', validUntil: company.day(10), status: 'selected' }],
    deliveries: [{ noteNumber: 'DN-7', status: 'complete' }],
    files: [{ mimeType: 'image/jpeg' }],
    finance: { status: 'paid', dueDate: company.day(14) },
    evaluation: { average: '4.0' },
  });
});
