import { DISTRICT_3 } from './company';
import { uploadPhoto } from './photos';
import { at } from './server';

export const answers = {
  fullName: 'Đặng Thị Huệ',
  dob: '1996-04-12',
  phone: '0912345678',
  district: DISTRICT_3,
  qualification: 'nursing_degree',
  experienceYears: 2,
  skills: ['newborn_bath', 'postpartum_care'],
  statement: 'Tôi đã làm hai năm ở khoa sơ sinh.',
  honestyConfirmed: true,
};

/** A valid request for each status, in the order of the steps. */
export const transitions = {
  interview_scheduled: {
    status: 'interview_scheduled',
    interviewMode: 'video',
    interviewAt: at('2027-01-08 09:00'),
    interviewLocation: 'https://meet.example/hue',
  },
  interviewed: { status: 'interviewed' },
  trained: { status: 'trained' },
  contracted: { status: 'contracted', contractDate: '2027-01-05', kits: ['bathing'] },
  rejected: { status: 'rejected', rejectReason: 'Ảnh bằng cấp chưa rõ' },
};

export function move({ coordinator }, application, body) {
  return coordinator.attempt('moveApplication', { params: { id: application.id }, body });
}

/** A new applicant who has applied, and whom the office has taken as far as `status`. */
export async function addApplication(company, { status = 'submitted', ...fields } = {}) {
  const applicant = await company.addApplicant();
  const body = { ...answers, degreeImageUrl: await uploadPhoto(applicant), ...fields };
  let application = await applicant.call('submitApplication', { body });
  for (const step of status === 'rejected' ? [transitions.rejected] : Object.values(transitions)) {
    if (application.status === status) break;
    application = (await move(company, application, step)).body;
  }
  return { applicant, application };
}
