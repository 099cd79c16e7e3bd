export { openTestInstallation, withCompany } from '../../../../test/support/installation';
export { SAMPLES } from '../../../../test/support/sample-files';
export { receiveCode, signIn } from '../../../../test/support/signing-in';
