import { SAMPLE_PDF } from './sampleFiles.js';

// Within the hours of the `tutor` fixture: 19:00 in Cairo.
export const WEDNESDAY_LESSON = { startAt: '2028-03-15T17:00:00Z', learnerLabel: 'Maryam' };

/** Presses `control`, and answers the file picker that it opens with `{ name, mimeType, buffer }`. */
export async function pickFile(page, control, file) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), control.click()]);
  await fileChooser.setFiles(file);
}

export function uploadCertificate(tutor) {
  return tutor.api
    .put('/me/tutor-profile/certificate')
    .attach('file', SAMPLE_PDF, 'ijazah.pdf')
    .expect(200);
}

export async function getOwnProfile(tutor) {
  return (await tutor.api.get('/me/tutor-profile').expect(200)).body.tutor;
}

export function chooseRadio(scope, name) {
  return scope.getByRole('radio', { name, exact: true }).click();
}

export function toggleCheckbox(scope, name) {
  return scope.getByRole('checkbox', { name, exact: true }).click();
}
