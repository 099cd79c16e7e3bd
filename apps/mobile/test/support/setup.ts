import { format } from 'node:util';
import { configure } from '@testing-library/react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { resetPhone } from '../native/phone';

configure({ asyncUtilTimeout: 30_000 });

// React notes a stack for each element that it makes, and Jest would have those 100 calls deep.
Error.stackTraceLimit = 10;

let complaints = [];

beforeEach(async () => {
  // A real server answers when it will, not inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  complaints = [];
  for (const level of ['error', 'warn', 'log']) {
    jest.spyOn(console, level).mockImplementation((...parts) => complaints.push(format(...parts)));
  }
  setupAllComponents();
  registerCSS(host.css, { inlineRem: 16 });
  await resetPhone();
});

afterEach(() => expect(complaints).toEqual([]));
