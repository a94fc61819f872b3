import { screen } from '@testing-library/react-native';

import { buildProfile } from '@test/factories/profile';
import { PHOTO } from '@test/fakeCapture';
import { mockServer } from '@test/mockServer';
import { fillField, pressButton, renderScreen } from '@test/renderApp';

const SUBMIT_CHECK = 'POST /me/identity-check';

const CHECK = {
  id: 'check-1',
  status: 'pending',
  legalName: 'Samuel Rivera',
  dateOfBirth: '1990-03-04',
  address: '1 Example Street, New York',
  rejectionReason: null,
  submittedAt: '2027-03-10T12:00:00Z',
  decidedAt: null,
};

function acceptCheck() {
  mockServer.setResponse('GET /me', buildProfile({ kycStatus: 'pending' }));
  return CHECK;
}

async function submitForm() {
  const app = await renderScreen('IdentityCheck');
  await fillField('Legal name', CHECK.legalName);
  await fillField('Birth month', '3');
  await fillField('Birth day', '4');
  await fillField('Birth year', '1990');
  await fillField('Home address', CHECK.address);
  await pressButton(/Add a photo/);
  await pressButton(/Choose from library/);
  await screen.findByText('Change photo');
  await pressButton('Send for review');
  return app;
}

async function takePhoto() {
  const app = await renderScreen('IdentityCheck');
  await pressButton(/Add a photo/);
  await pressButton(/Take a photo/);
  await pressButton('Take photo');
  return app;
}

beforeEach(() => {
  mockServer.setResponse('GET /me', buildProfile({ kycStatus: 'none' }));
  mockServer.setResponse('GET /me/identity-check', CHECK);
  mockServer.setResponse(SUBMIT_CHECK, acceptCheck);
});

test('names each missing answer', async () => {
  await renderScreen('IdentityCheck');

  await pressButton('Send for review');

  expect(await screen.findByText('Enter your full legal name.')).toBeVisible();
  expect(screen.getByText(/Enter a real date of birth/)).toBeVisible();
  expect(screen.getByText('Enter your home address.')).toBeVisible();
  expect(screen.getByText('Add a photo of your ID.')).toBeVisible();
});

test('deletes the photo from the device once it is sent', async () => {
  const { services } = await submitForm();
  await screen.findByText('We’re checking your ID');

  expect(services.documents.deleteFile).toHaveBeenCalledWith(PHOTO.uri);
});

test('deletes a photo that is retaken', async () => {
  const { services } = await takePhoto();

  await pressButton('Retake');

  expect(services.documents.deleteFile).toHaveBeenCalledWith(PHOTO.uri);
});

test('keeps a photo that is accepted', async () => {
  const { services } = await takePhoto();

  await pressButton('Use photo');

  expect(await screen.findByText('Change photo')).toBeVisible();
  expect(services.documents.deleteFile).not.toHaveBeenCalled();
});

test('keeps the answers and the photo for Retry', async () => {
  mockServer.setUnreachable(SUBMIT_CHECK);
  const { services } = await submitForm();
  await screen.findByText('No connection');
  expect(services.documents.deleteFile).not.toHaveBeenCalled();

  mockServer.setResponse(SUBMIT_CHECK, acceptCheck);
  await pressButton('Retry');

  expect(await screen.findByText('We’re checking your ID')).toBeVisible();
});

test('shows the reason for a refusal', async () => {
  mockServer.setError(SUBMIT_CHECK, 422, 'underage_applicant');

  await submitForm();

  expect(await screen.findByText('You need to be 18 or older.')).toBeVisible();
});

test('prefills a resubmission below the reason for the rejection', async () => {
  const kycReason = 'Your ID has expired.';
  mockServer.setResponse('GET /me', buildProfile({ kycStatus: 'rejected', kycReason }));

  await renderScreen('IdentityCheck');

  expect(await screen.findByText(kycReason)).toBeVisible();
  expect(screen.getByLabelText('Legal name')).toHaveDisplayValue(CHECK.legalName);
  expect(screen.getByText('Born on March 4, 1990')).toBeVisible();
  expect(screen.getByLabelText('Home address')).toHaveDisplayValue(CHECK.address);
});

test('asks before discarding typed answers', async () => {
  await renderScreen('IdentityCheck');
  await fillField('Legal name', CHECK.legalName);

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.queryByText('Identity check')).toBeNull();
});
